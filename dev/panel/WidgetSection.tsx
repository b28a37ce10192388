import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { getTodoUrl } from '../../src/domain/launch';
import type { WidgetContent } from '../../src/domain/widgetSnapshot';
import { QUICK_ADD_URL } from '../../test/fakes/controls/createLaunchControls';
import type { SimulatorProps } from '../simulator/createSimulator';
import './widgets.css';

interface WidgetProps {
  content: WidgetContent | null;
  openLink: (url: string) => void;
}

const ROW_COUNTS = { small: 1, medium: 3 };

function getEmptyText(content: WidgetContent | null): string {
  return content ? 'Nothing due' : 'Open Jotbell';
}

function HomeWidget({
  size,
  content,
  openLink,
}: WidgetProps & { size: 'small' | 'medium' }) {
  const { items = [], overdueCount = 0 } = content ?? {};
  return (
    <div className={`widget widget-${size}`} data-testid={`${size}-widget`}>
      <div className="widget-header">
        <strong>Up next</strong>
        {overdueCount > 0 && <mark>{overdueCount} overdue</mark>}
        <button aria-label="+" onClick={() => openLink(QUICK_ADD_URL)}>
          <Plus size={18} />
        </button>
      </div>
      {items.slice(0, ROW_COUNTS[size]).map(item => (
        <button
          key={item.id}
          className="widget-row"
          data-overdue={item.isOverdue}
          data-testid="widget-row"
          onClick={() => openLink(getTodoUrl(item.id))}
        >
          <span>{item.text}</span> <small>{item.timeLabel}</small>
        </button>
      ))}
      {items.length === 0 && <p>{getEmptyText(content)}</p>}
    </div>
  );
}

function LockWidget({ content, openLink }: WidgetProps) {
  const { items: [item] = [], overdueCount = 0 } = content ?? {};
  return (
    <button
      className="widget-lock"
      data-testid="lock-widget"
      onClick={() => openLink(item ? getTodoUrl(item.id) : QUICK_ADD_URL)}
    >
      <small>
        <Bell size={12} /> {item?.timeLabel ?? 'Jotbell'}
      </small>
      <span>{item?.text ?? getEmptyText(content)}</span>
      {overdueCount > 0 && <small>{overdueCount} overdue</small>}
    </button>
  );
}

/** Draws the widgets from the published snapshot and the clock alone. */
export function WidgetSection({ simulator: { phone } }: SimulatorProps) {
  const props: WidgetProps = {
    content: phone.getWidgetContent(),
    openLink: url => phone.openLink(url, 'widget'),
  };
  return (
    <section className="widgets" aria-label="Widgets">
      <HomeWidget size="medium" {...props} />
      <HomeWidget size="small" {...props} />
      <LockWidget {...props} />
    </section>
  );
}

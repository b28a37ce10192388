import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Badge } from './Badge';
import { LinkRow, Row } from './Row';

interface StatusRowProps {
  icon: LucideIcon;
  title: string;
  /** What is wrong, or null when nothing is. */
  problem: string | null;
  okLabel?: string;
  fixLabel: string;
  onFix: () => void;
}

/** A permission or system setting that Jotbell depends on, with its fix. */
export function StatusRow({
  icon,
  title,
  problem,
  okLabel = 'Allowed',
  fixLabel,
  onFix,
}: StatusRowProps) {
  return problem === null ? (
    <Row icon={icon} title={title}>
      <Badge tone="accent" icon={Check} text={okLabel} />
    </Row>
  ) : (
    <LinkRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={problem}
      actionLabel={fixLabel}
      onPress={onFix}
    />
  );
}

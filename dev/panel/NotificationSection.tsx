import logoUrl from '../../src/assets/logo.svg';
import type { SimulatorProps } from '../simulator/createSimulator';
import { LocalTime, Section } from './controls';

const ACTIONS = [
  { type: 'got-it', label: 'Got it' },
  { type: 'snooze-10', label: 'Remind in 10 minutes' },
] as const;

export function NotificationSection({ simulator: { phone } }: SimulatorProps) {
  const { deliveredReminders, pendingReminders } = phone.state;
  return (
    <Section title={`Notifications · ${pendingReminders.length} pending`}>
      {deliveredReminders.map(({ id, title, body }) => (
        <div
          key={id}
          className="notification"
          data-testid="delivered-notification"
        >
          <button
            className="notification-body"
            onClick={() => phone.tapNotificationBody(id)}
          >
            <img src={logoUrl} alt="" />
            <span>
              <strong>{title}</strong> <small>{body}</small>
            </span>
          </button>
          <div className="panel-buttons">
            {ACTIONS.map(({ type, label }) => (
              <button
                key={type}
                onClick={() => void phone.tapNotificationAction(id, type)}
              >
                {label}
              </button>
            ))}
          </div>
        </div>
      ))}
      <ul className="panel-list" aria-label="Pending reminders" tabIndex={0}>
        {pendingReminders.map(({ id, title, dueAt }) => (
          <li key={id} data-testid="pending-reminder">
            <span>{title}</span>
            <LocalTime epochMs={dueAt} state={phone.state} />
          </li>
        ))}
      </ul>
    </Section>
  );
}

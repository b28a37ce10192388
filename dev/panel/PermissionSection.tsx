import type { SimulatorProps } from '../simulator/createSimulator';
import { Checkbox, Section, Select } from './controls';

const ANSWERS = ['granted', 'denied'] as const;
const STATUSES = [...ANSWERS, 'undetermined'] as const;

const PERMISSIONS = [
  {
    kind: 'notifications',
    label: 'Notification permission',
    options: STATUSES,
  },
  { kind: 'calendar', label: 'Calendar permission', options: STATUSES },
  { kind: 'exactAlarms', label: 'Exact alarm permission', options: ANSWERS },
] as const;

const RESTRICTIONS = [
  { key: 'isAlertBlocked', label: 'Alerts blocked' },
  { key: 'isBackgroundRestricted', label: 'Background restricted' },
] as const;

/** Each change foregrounds the app, as a return from the system settings does. */
export function PermissionSection({ simulator: { phone } }: SimulatorProps) {
  const { platform, permissions, promptAnswer, restrictions } = phone.state;
  return (
    <Section title="Permissions">
      {PERMISSIONS.filter(
        ({ kind }) => kind !== 'exactAlarms' || platform === 'android',
      ).map(({ kind, label, options }) => (
        <Select
          key={kind}
          label={label}
          value={permissions[kind]}
          options={options}
          onChange={status => {
            phone.setPermission(kind, status);
            phone.foregroundApp();
          }}
        />
      ))}
      <Select
        label="Answer to prompts"
        value={promptAnswer}
        options={ANSWERS}
        onChange={phone.setPromptAnswer}
      />
      {RESTRICTIONS.map(({ key, label }) => (
        <Checkbox
          key={key}
          label={label}
          isChecked={restrictions[key]}
          onChange={isChecked => {
            phone.setRestrictions({ [key]: isChecked });
            phone.foregroundApp();
          }}
        />
      ))}
    </Section>
  );
}

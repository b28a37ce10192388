import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import { usePermission } from '../hooks/usePermission';
import type { PermissionKind } from '../services/PermissionService';
import { Row } from './Row';
import { StatusRow } from './StatusRow';

const PERMISSION_TEXTS = {
  notifications: {
    icon: Bell,
    title: 'Notifications',
    problem: "Off. Jotbell can't remind you.",
    fixLabel: 'Turn on',
  },
  exactAlarms: {
    icon: AlarmClock,
    title: 'Exact alarms',
    problem: 'Off. Reminders may be late.',
    fixLabel: 'Allow',
  },
  calendar: {
    icon: Calendar,
    title: 'Calendar access',
    problem: 'Off. No events are written.',
    fixLabel: 'Allow',
  },
};

interface PermissionRowProps {
  kind: PermissionKind;
  /** Replaces the direct request, to explain the permission first. */
  onFix?: () => void;
}

export function PermissionRow({ kind, onFix }: PermissionRowProps) {
  const { status, isMissing, requestAccess } = usePermission(kind);
  const { icon, title, problem, fixLabel } = PERMISSION_TEXTS[kind];
  if (status === undefined) {
    return <Row icon={icon} title={title} subtitle="Checking…" />;
  }
  return (
    <StatusRow
      icon={icon}
      title={title}
      problem={isMissing ? problem : null}
      fixLabel={fixLabel}
      onFix={onFix ?? requestAccess}
    />
  );
}

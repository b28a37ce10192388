import type { LinkTarget } from '../services/LinkOpener';
import type { WidgetKind } from '../services/ShortcutInstaller';
import type { Picture } from './Picture';

export type GuideAction =
  | { kind: 'openLink'; label: string; target: LinkTarget }
  | { kind: 'openTimeTree'; label: string }
  | { kind: 'chooseCalendar'; label: string }
  | { kind: 'addTile'; label: string }
  | { kind: 'addWidget'; label: string; widgetKind: WidgetKind };

export interface GuideStep {
  /** Asterisks enclose the names of controls, which are shown in bold. */
  instruction: string;
  detail?: string;
  picture: Picture;
  action?: GuideAction;
  /** Shows the switch for Android's second launcher icon. */
  hasQuickAddIconSwitch?: boolean;
}

export interface SystemVersion {
  /** Comparable with `DeviceService.systemVersion`. */
  value: number;
  name: string;
}

export interface Guide {
  title: string;
  summary: string;
  /** Absent when every version that runs the app has the feature. */
  minVersion?: SystemVersion;
  /** Which phones have the feature, or what it cannot do. */
  note?: { title: string; message: string };
  steps: GuideStep[];
  /** Stays visible below the steps. */
  action?: GuideAction;
}

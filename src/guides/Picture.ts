export type AppIconName =
  | 'accessibility'
  | 'actionButton'
  | 'advanced'
  | 'battery'
  | 'calendar'
  | 'camera'
  | 'clock'
  | 'display'
  | 'flashlight'
  | 'jotbell'
  | 'mail'
  | 'quickAdd'
  | 'settings'
  | 'siri'
  | 'speak'
  | 'widgets';

export interface PictureRow {
  label: string;
  detail?: string;
  icon?: AppIconName;
  /** Without it, an iOS row ends in a chevron. */
  control?: 'switch' | 'choice' | 'checkbox' | 'gear';
  /** The control is on, and the row is highlighted. */
  isTarget?: boolean;
}

export interface PictureField {
  label: string;
  value: string;
  isRemovable?: boolean;
  isTarget?: boolean;
}

/** A system screen to draw. `scene` selects its state and the highlighted element. */
export type Picture =
  | { kind: 'list'; title: string; rows: PictureRow[] }
  | { kind: 'webForm'; title: string; fields: PictureField[]; button: string }
  | { kind: 'actionButtonChooser' }
  | { kind: 'shortcutEditor'; scene: 'search' | 'done' }
  | { kind: 'hardware'; scene: 'actionButton' | 'sideButton' | 'back' }
  | { kind: 'controlCenter'; scene: 'edit' | 'addControl' | 'control' }
  | { kind: 'quickSettings'; scene: 'edit' | 'drag' | 'tile' }
  | { kind: 'gallery'; scene: 'control' | 'listWidget' | 'nextWidget' }
  | {
      kind: 'lockScreen';
      scene: 'hold' | 'customize' | 'widgetArea' | 'widget' | 'widgetPage';
    }
  | { kind: 'lockButtons'; scene: 'replace' | 'button' }
  | { kind: 'homeScreen'; scene: 'hold' | 'widget' | 'quickAdd' | 'speak' }
  | {
      kind: 'homeMenu';
      anchor: 'edit' | 'app' | 'wallpaper';
      rows: PictureRow[];
    }
  | { kind: 'voice'; speech?: string; reply?: string }
  | { kind: 'month'; scene: 'filter' | 'event' };

export type PictureProps<Kind extends Picture['kind']> = Extract<
  Picture,
  { kind: Kind }
>;

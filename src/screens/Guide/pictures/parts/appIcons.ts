import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Flashlight from 'lucide-react-native/icons/flashlight';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { AppIconName } from '../../../../guides/Picture';

const BLUE = '#1C84F5';
const GRAY = '#85878F';
const ORANGE = '#F59416';
const RED = '#F2484B';

/** The color of the launcher icon, which does not follow the accent setting. */
export const BRAND_COLOR = '#047857';

export const APP_ICONS: Record<
  Exclude<AppIconName, 'jotbell'>,
  { glyph: LucideIcon; color: string }
> = {
  accessibility: { glyph: PersonStanding, color: BLUE },
  actionButton: { glyph: Smartphone, color: BLUE },
  advanced: { glyph: Settings, color: ORANGE },
  battery: { glyph: BatteryFull, color: '#34C759' },
  calendar: { glyph: Calendar, color: RED },
  camera: { glyph: Camera, color: GRAY },
  clock: { glyph: Clock, color: ORANGE },
  display: { glyph: Sun, color: BLUE },
  flashlight: { glyph: Flashlight, color: GRAY },
  mail: { glyph: Mail, color: BLUE },
  quickAdd: { glyph: Plus, color: BRAND_COLOR },
  settings: { glyph: Settings, color: GRAY },
  siri: { glyph: Mic, color: '#A054E8' },
  speak: { glyph: Mic, color: BRAND_COLOR },
  widgets: { glyph: LayoutGrid, color: GRAY },
};

import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { LinkRow, Row, SwitchRow } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePhone } from '../../hooks/usePhone';
import { useSettings } from '../../hooks/useSettings';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { AccentPicker } from './AccentPicker';
import { CalendarGroup } from './CalendarGroup';
import { DataGroup } from './DataGroup';
import { PermissionsGroup } from './PermissionsGroup';
import { SettingChoiceRow } from './SettingChoiceRow';
import { styles } from './SettingsScreen.styles';

const PRIVACY_NOTE =
  "Jotbell has no account, ads or network connection, and your phone's cloud backup leaves it out. " +
  "Events in a synced calendar, and what you dictate, are handled by your phone's own services.";

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const { device } = usePhone();
  const { settings, changeSettings } = useSettings();

  return (
    <ScrollScreen
      isTab
      header={
        <ScreenHeader
          title="Settings"
          subtitle="Your to-dos stay on this phone."
        />
      }
    >
      <PermissionsGroup />
      <Group label="Reminders">
        <LinkRow
          icon={Stethoscope}
          title="Reminder check"
          subtitle="Will my next reminder ring?"
          onPress={() => navigation.navigate('ReminderCheck')}
        />
        <SettingChoiceRow
          icon={BellRing}
          setting="defaultRealertIntervalMinutes"
        />
        <SwitchRow
          icon={Sparkles}
          title="Times in the text"
          subtitle="“Call mum tomorrow 5pm”"
          isOn={settings.isTimePhraseEnabled}
          onChange={isTimePhraseEnabled =>
            changeSettings({ isTimePhraseEnabled })
          }
        />
      </Group>
      <CalendarGroup />
      <Group label="Appearance">
        <SettingChoiceRow icon={Moon} setting="theme" />
        <Row icon={Palette} title="Color">
          <AccentPicker
            accent={settings.accent}
            onChange={accent => changeSettings({ accent })}
          />
        </Row>
      </Group>
      <DataGroup />
      <Group label="Privacy">
        <Row
          icon={ShieldCheck}
          title="Your data stays on this phone"
          subtitle={PRIVACY_NOTE}
        />
      </Group>
      <AppText variant="metadata" color="textMuted" style={styles.version}>
        {`Jotbell ${device.appVersion}`}
      </AppText>
    </ScrollScreen>
  );
}

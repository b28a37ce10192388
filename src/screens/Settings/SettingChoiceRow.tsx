import type { LucideIcon } from 'lucide-react-native';
import { LinkRow } from '../../components/Row';
import { useSettings } from '../../hooks/useSettings';
import type { ChoiceSetting } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SETTING_CHOICES } from '../SettingChoice/settingChoices';

interface SettingChoiceRowProps {
  icon: LucideIcon;
  setting: ChoiceSetting;
}

export function SettingChoiceRow({ icon, setting }: SettingChoiceRowProps) {
  const navigation = useRootNavigation();
  const { settings } = useSettings();
  const { title, options } = SETTING_CHOICES[setting];
  return (
    <LinkRow
      icon={icon}
      title={title}
      value={options.find(({ value }) => value === settings[setting])?.label}
      onPress={() => navigation.navigate('SettingChoice', { setting })}
    />
  );
}

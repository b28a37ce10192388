import { Button } from '../../components/Button';
import { RowList } from '../../components/Group';
import { ChoiceRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { SETTING_CHOICES } from './settingChoices';

export function SettingChoiceScreen({
  route,
}: RootScreenProps<'SettingChoice'>) {
  const { setting } = route.params;
  const { title, description, options } = SETTING_CHOICES[setting];
  const { settings, changeSettings } = useSettings();
  const { close, closeAndRun } = useCloseScreen();
  return (
    <Sheet
      title={title}
      subtitle={description}
      footer={<Button label="Cancel" variant="tinted" onPress={close} />}
      onDismiss={close}
    >
      <RowList>
        {options.map(({ value, label }) => (
          <ChoiceRow
            key={label}
            title={label}
            isSelected={value === settings[setting]}
            onPress={() =>
              closeAndRun(() => changeSettings({ [setting]: value }))
            }
          />
        ))}
      </RowList>
    </Sheet>
  );
}

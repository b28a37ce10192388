import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { GroupLabel } from '../../components/Group';
import { Sheet } from '../../components/Sheet';
import { CalendarField } from '../../components/TodoForm/CalendarField';
import { DueTimeField } from '../../components/TodoForm/DueTimeField';
import { FormFrame } from '../../components/TodoForm/FormFrame';
import { SaveFailureNotice } from '../../components/TodoForm/SaveFailureNotice';
import { RealertOptions } from '../../components/TodoForm/RealertOptions';
import { RepeatOptions } from '../../components/TodoForm/RepeatOptions';
import { TodoTextField } from '../../components/TodoForm/TodoTextField';
import { formatRepeat } from '../../domain/formatRepeat';
import { isValidText } from '../../domain/todoText';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles } from './QuickAddScreen.styles';
import { TimePhraseChip } from './TimePhraseChip';
import { useQuickAdd } from './useQuickAdd';

/** Leaves room for the length counter above the keyboard of a small phone. */
const MAX_TEXT_HEIGHT = 116;

export function QuickAddScreen({ route }: RootScreenProps<'QuickAdd'>) {
  const styles = useStyles();
  const {
    form,
    exit,
    text,
    textFieldKey,
    phrase,
    fields,
    dismissPhrase,
    keepTypedRepeat,
    save,
  } = useQuickAdd(route.params);
  const { dueAtMs, repeatRule, realertIntervalMinutes } = fields;
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { close } = useCloseScreen();

  const optionsButton = (
    <Chip
      label="Repeat and alerts"
      content={Repeat}
      isSelected={areOptionsOpen || repeatRule !== null}
      isExpanded={areOptionsOpen}
      onPress={() => {
        Keyboard.dismiss();
        setAreOptionsOpen(!areOptionsOpen);
      }}
    />
  );

  const footer = (
    <>
      <SaveFailureNotice form={form} />
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="tinted"
          onPress={close}
          style={styles.cancelButton}
        />
        <Button
          label="Save"
          onPress={save}
          isDisabled={!isValidText(text)}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <FormFrame exit={exit}>
      <Sheet title="Quick Add" isTitleHidden footer={footer} onDismiss={close}>
        <TodoTextField
          key={textFieldKey}
          text={text}
          onChangeText={newText => form.changeFields({ text: newText })}
          shouldFocus
          maxHeight={MAX_TEXT_HEIGHT}
        />
        {phrase && <TimePhraseChip phrase={phrase} onDismiss={dismissPhrase} />}
        <DueTimeField
          form={form}
          dueAtMs={dueAtMs}
          details={[
            repeatRule && formatRepeat(repeatRule),
            realertIntervalMinutes !== null && 'Alerts until done',
          ]}
          accessory={optionsButton}
          onTimeChosen={keepTypedRepeat}
        />
        {areOptionsOpen && (
          <View style={styles.options}>
            <View>
              <GroupLabel>Repeat</GroupLabel>
              <RepeatOptions
                rule={repeatRule}
                dueAtMs={dueAtMs}
                onChange={rule => form.changeFields({ repeatRule: rule })}
              />
            </View>
            <View>
              <GroupLabel>Alert again until done</GroupLabel>
              <RealertOptions
                intervalMinutes={realertIntervalMinutes}
                onChange={minutes =>
                  form.changeFields({ realertIntervalMinutes: minutes })
                }
              />
            </View>
          </View>
        )}
        <CalendarField
          isOn={fields.writeToCalendar}
          onChange={writeToCalendar => form.changeFields({ writeToCalendar })}
        />
      </Sheet>
    </FormFrame>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { CalendarField } from '../../components/TodoForm/CalendarField';
import { DueTimeField } from '../../components/TodoForm/DueTimeField';
import { FormFrame } from '../../components/TodoForm/FormFrame';
import { SaveFailureNotice } from '../../components/TodoForm/SaveFailureNotice';
import { RealertOptions } from '../../components/TodoForm/RealertOptions';
import { RepeatOptions } from '../../components/TodoForm/RepeatOptions';
import { TodoTextField } from '../../components/TodoForm/TodoTextField';
import { formatRealertInterval, formatRepeat } from '../../domain/formatRepeat';
import type { Todo } from '../../domain/todo';
import { isValidText } from '../../domain/todoText';
import { formatCount } from '../../utils/formatCount';
import { styles } from './EditForm.styles';
import { useEditForm } from './useEditForm';

/** Keeps the end of a long text above the keyboard. */
const MAX_TEXT_HEIGHT = 200;

type ExpandableRowProps = Pick<
  ComponentProps<typeof LinkRow>,
  'icon' | 'title' | 'value'
> & {
  children: ReactNode;
};

function ExpandableRow({ children, ...rowProps }: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <LinkRow
        {...rowProps}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.panel}>{children}</View>}
    </View>
  );
}

export function EditForm({ todo, header }: { todo: Todo; header: ReactNode }) {
  const { form, exit, fields, save, toggleStatus, deleteTodo } =
    useEditForm(todo);
  const { dueAtMs, repeatRule, realertIntervalMinutes } = fields;
  const isDone = todo.status === 'done';
  const isTextInvalid = !isValidText(fields.text);

  const footer = (
    <>
      <SaveFailureNotice form={form} />
      <Button label="Save" onPress={save} isDisabled={isTextInvalid} />
    </>
  );

  return (
    <FormFrame exit={exit}>
      <ScrollScreen header={header} footer={footer}>
        <Group>
          <View style={styles.textField}>
            <TodoTextField
              text={fields.text}
              maxHeight={MAX_TEXT_HEIGHT}
              onChangeText={text => form.changeFields({ text })}
            />
          </View>
        </Group>
        <Group label="When">
          <View style={styles.panel}>
            <DueTimeField
              form={form}
              dueAtMs={dueAtMs}
              isDone={isDone}
              details={[
                todo.snoozeCount > 0 &&
                  `Snoozed ${formatCount(todo.snoozeCount, 'time')}`,
              ]}
            />
          </View>
        </Group>
        <Group>
          {!isDone && (
            <ExpandableRow
              icon={Repeat}
              title="Repeat"
              value={repeatRule ? formatRepeat(repeatRule) : 'Never'}
            >
              <RepeatOptions
                rule={repeatRule}
                dueAtMs={dueAtMs}
                onChange={rule => form.changeFields({ repeatRule: rule })}
              />
            </ExpandableRow>
          )}
          {!isDone && (
            <ExpandableRow
              icon={BellRing}
              title="Alert again"
              value={formatRealertInterval(realertIntervalMinutes)}
            >
              <RealertOptions
                intervalMinutes={realertIntervalMinutes}
                onChange={minutes =>
                  form.changeFields({ realertIntervalMinutes: minutes })
                }
              />
            </ExpandableRow>
          )}
          <CalendarField
            isOn={fields.writeToCalendar}
            onChange={writeToCalendar => form.changeFields({ writeToCalendar })}
          />
        </Group>
        <View style={styles.actions}>
          <Button
            label={isDone ? 'Reopen' : 'Mark done'}
            icon={isDone ? RotateCcw : Check}
            variant="tinted"
            onPress={toggleStatus}
            isDisabled={isTextInvalid}
            style={styles.action}
          />
          <Button
            label="Delete"
            icon={Trash}
            variant="dangerOutline"
            onPress={deleteTodo}
            style={styles.action}
          />
        </View>
      </ScrollScreen>
    </FormFrame>
  );
}

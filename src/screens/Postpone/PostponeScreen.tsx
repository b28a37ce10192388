import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../components/Button';
import { RowList } from '../../components/Group';
import { LinkRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import {
  getPresetDueAtMs,
  listPostponePresets,
  PRESET_LABELS,
  type Preset,
} from '../../domain/dueTimes';
import {
  formatClockTime,
  formatDate,
  getDayOffset,
} from '../../domain/formatTime';
import { countDueBefore } from '../../domain/todoLists';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppSelector } from '../../hooks/useStore';
import { useTime } from '../../hooks/useTime';
import { useTodoActions } from '../../hooks/useTodoActions';
import type { RootScreenProps } from '../../navigation/routes';
import { selectTodo, selectTodoLists } from '../../store/selectors';
import { formatCount } from '../../utils/formatCount';

const PRESET_ICONS: Record<Preset, LucideIcon> = {
  in15Minutes: Timer,
  in1Hour: Clock,
  thisEvening: Sunset,
  tomorrow: Sunrise,
};

export function PostponeScreen({
  navigation,
  route,
}: RootScreenProps<'Postpone'>) {
  const { todoId } = route.params;
  const time = useTime();
  const { postponeTodos } = useTodoActions();
  const subtitle = useAppSelector(state =>
    todoId === null
      ? formatCount(
          countDueBefore(selectTodoLists(state).open, time.nowMs),
          'overdue to-do',
        )
      : selectTodo(state, todoId)?.text,
  );
  const { close, closeAndRun } = useCloseScreen();

  function formatPresetTime(preset: Preset): string {
    const dueAtMs = getPresetDueAtMs(preset, time);
    const weekday =
      getDayOffset(dueAtMs, time) === 0
        ? ''
        : formatDate(dueAtMs, time, 'ddd ');
    return weekday + formatClockTime(dueAtMs, time);
  }

  return (
    <Sheet
      title={todoId === null ? 'Move all' : 'Postpone'}
      subtitle={subtitle}
      footer={<Button label="Cancel" variant="tinted" onPress={close} />}
      onDismiss={close}
    >
      <RowList>
        {listPostponePresets(time).map(preset => (
          <LinkRow
            key={preset}
            icon={PRESET_ICONS[preset]}
            title={PRESET_LABELS[preset]}
            value={formatPresetTime(preset)}
            onPress={() => closeAndRun(() => postponeTodos(todoId, preset))}
          />
        ))}
        {todoId !== null && (
          <LinkRow
            icon={Calendar}
            title="Another time"
            onPress={() =>
              closeAndRun(() => navigation.navigate('Edit', { todoId }))
            }
          />
        )}
      </RowList>
    </Sheet>
  );
}

import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  formatDate,
  formatDueTime,
  formatRelativeTime,
} from '../../domain/formatTime';
import type { TimeContext } from '../../domain/localTime';
import { summarizeDay, type DaySummary } from '../../domain/sections';
import { useAppSelector } from '../../hooks/useStore';
import { useTime } from '../../hooks/useTime';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { selectTodoLists } from '../../store/selectors';
import { useStyles } from './ListHeader.styles';
import { ProgressRing } from './ProgressRing';

function describeNext({ next, overdueCount }: DaySummary, time: TimeContext) {
  if (!next) {
    return {
      label: overdueCount > 0 ? `${overdueCount} overdue` : 'Next',
      text: 'Nothing coming up',
    };
  }
  const { todo, dueAtMs } = next;
  return {
    label: `Next · ${formatRelativeTime(dueAtMs, time.nowMs) ?? formatDueTime(dueAtMs, time)}`,
    text: todo.text,
  };
}

function SummaryCard() {
  const styles = useStyles();
  const time = useTime();
  const summary = summarizeDay(useAppSelector(selectTodoLists), time);
  const { label, text } = describeNext(summary, time);
  return (
    <View testID="day-summary" style={styles.card}>
      <View accessible style={styles.texts}>
        <AppText variant="label" color="accentStrong">
          {label}
        </AppText>
        <AppText variant="row" numberOfLines={2}>
          {text}
        </AppText>
      </View>
      {summary.totalTodayCount > 0 && (
        <ProgressRing
          doneCount={summary.doneTodayCount}
          totalCount={summary.totalTodayCount}
        />
      )}
    </View>
  );
}

export function ListHeader({ hasTodos }: { hasTodos: boolean }) {
  const navigation = useRootNavigation();
  const time = useTime();
  return (
    <ScreenHeader
      title="To-dos"
      overline={formatDate(time.nowMs, time, 'dddd, MMMM D')}
      accessory={
        hasTodos && (
          <IconButton
            icon={Search}
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
        )
      }
    >
      {hasTodos && <SummaryCard />}
    </ScreenHeader>
  );
}

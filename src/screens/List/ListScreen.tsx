import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { LoadFailureMessage } from '../../components/LoadFailureMessage';
import { Logo } from '../../components/Logo';
import { Screen, ScrollScreen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { TodoList } from '../../components/TodoList/TodoList';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppSelector } from '../../hooks/useStore';
import { IN_APP_LAUNCH } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useRowNavigation } from '../../navigation/useRowNavigation';
import {
  selectLoadStatus,
  selectTodoCount,
  selectTodoLists,
} from '../../store/selectors';
import { TAB_BAR_CLEARANCE } from '../../theme/metrics';
import { ListBanners } from './ListBanners';
import { ListHeader } from './ListHeader';
import { useStyles } from './ListScreen.styles';

const PLACEHOLDER_OPACITIES = [0.9, 0.6, 0.4, 0.2];

/** Lets the last row scroll clear of a toast. */
const TOAST_CLEARANCE = 64;

function LoadingRows() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading to-dos"
      style={styles.placeholders}
    >
      {PLACEHOLDER_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.placeholder, { opacity }]} />
      ))}
    </View>
  );
}

function EmptyMessage() {
  const isShortScreen = useIsShortScreen();
  const navigation = useRootNavigation();
  return (
    <StatusMessage
      illustration={<Logo size={isShortScreen ? 72 : 148} />}
      title="No to-dos yet"
      message="Jot it down, pick a time, and forget about it until the bell."
    >
      <Button
        label="Add"
        icon={Plus}
        onPress={() => navigation.navigate('QuickAdd', IN_APP_LAUNCH)}
      />
    </StatusMessage>
  );
}

function PopulatedList() {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const rowNavigation = useRowNavigation();
  const lists = useAppSelector(selectTodoLists);
  const [isDoneCollapsed, setIsDoneCollapsed] = useState(true);

  const header = (
    <View style={styles.header}>
      <ListHeader hasTodos />
      <ListBanners />
      {lists.open.length === 0 && (
        <View style={styles.allDone}>
          <StatusMessage
            illustration={<IconTile icon={CircleCheck} isLarge />}
            title="All done"
            message="Nothing left to remember. Enjoy it."
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen>
      <TodoList
        {...rowNavigation}
        lists={lists}
        header={header}
        bottomPadding={insets.bottom + TAB_BAR_CLEARANCE + TOAST_CLEARANCE}
        controls={{
          overdue: {
            action: {
              label: 'Move all',
              onPress: () => navigation.navigate('Postpone', { todoId: null }),
            },
          },
          done: {
            collapse: {
              isCollapsed: isDoneCollapsed,
              onToggle: () => setIsDoneCollapsed(!isDoneCollapsed),
            },
            action: isDoneCollapsed
              ? undefined
              : {
                  label: 'Clear done',
                  onPress: () => navigation.navigate('ClearDone'),
                },
          },
        }}
      />
    </Screen>
  );
}

export function ListScreen() {
  const loadStatus = useAppSelector(selectLoadStatus);
  const hasTodos = useAppSelector(state => selectTodoCount(state) > 0);

  if (loadStatus === 'loaded' && hasTodos) {
    return <PopulatedList />;
  }
  const header = (
    <>
      <ListHeader hasTodos={false} />
      {loadStatus === 'loaded' && <ListBanners />}
    </>
  );
  return (
    <ScrollScreen isTab header={header}>
      {loadStatus === 'loading' && <LoadingRows />}
      {loadStatus === 'loaded' && <EmptyMessage />}
      <LoadFailureMessage />
    </ScrollScreen>
  );
}

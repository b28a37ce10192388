import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppTextInput } from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { Screen } from '../../components/Screen';
import { HeaderSurface } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { TodoList } from '../../components/TodoList/TodoList';
import { createSearchIndex, searchTodos } from '../../domain/search';
import type { TodoLists } from '../../domain/todoLists';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppSelector } from '../../hooks/useStore';
import { useRowNavigation } from '../../navigation/useRowNavigation';
import { selectTodoLists } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';
import { useStyles } from './SearchScreen.styles';

function useSearchResults(query: string): TodoLists {
  const { open, done } = useAppSelector(selectTodoLists);
  const openIndex = useMemo(() => createSearchIndex(open), [open]);
  const doneIndex = useMemo(() => createSearchIndex(done), [done]);
  return useMemo(
    () => ({
      open: searchTodos(openIndex, query),
      done: searchTodos(doneIndex, query),
    }),
    [openIndex, doneIndex, query],
  );
}

function SearchResultsView({ query }: { query: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rowNavigation = useRowNavigation();
  const results = useSearchResults(query);

  if (results.open.length + results.done.length > 0) {
    return (
      <TodoList
        {...rowNavigation}
        lists={results}
        bottomPadding={insets.bottom + SPACING.md}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {query === '' ? (
        <StatusMessage
          illustration={<IconTile icon={Search} isLarge />}
          title="Find a to-do"
          message="Search everything that's open or done."
        />
      ) : (
        <StatusMessage
          illustration={<IconTile icon={SearchX} isLarge />}
          title="No results"
          message="No to-do has those words. Try fewer, or check the spelling."
        />
      )}
    </ScrollView>
  );
}

const SearchResults = memo(SearchResultsView);

export function SearchScreen() {
  const { close } = useCloseScreen();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <KeyboardAvoider>
      <Screen>
        <HeaderSurface>
          <View style={styles.bar}>
            <IconButton icon={ChevronLeft} label="Back" onPress={close} />
            <View style={styles.field}>
              <Icon icon={Search} color="textMuted" size={18} />
              <AppTextInput
                role="searchbox"
                aria-label="Search to-dos"
                placeholder="Search"
                onChangeText={setQuery}
                autoFocus
                autoCorrect={false}
                autoCapitalize="none"
                clearButtonMode="while-editing"
                enterKeyHint="search"
                style={styles.input}
              />
            </View>
          </View>
        </HeaderSurface>
        <View style={styles.results}>
          <SearchResults query={deferredQuery} />
        </View>
      </Screen>
    </KeyboardAvoider>
  );
}

import {
  CommonActions,
  StackActions,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { LaunchTarget } from '../domain/launch';
import { showToast } from '../components/toast';
import { isOverlayRoute, type RootStackParamList } from './routes';

const LINK_PROBLEMS = {
  malformed: "The link's text is damaged.",
  tooLong: 'Its text is far too long for a to-do.',
};

function getRoute(target: Exclude<LaunchTarget, { screen: 'list' }>) {
  return target.screen === 'edit'
    ? { name: 'Edit', params: { todoId: target.todoId } }
    : {
        name: 'QuickAdd',
        params: { source: target.source, prefillText: target.prefillText },
      };
}

/** Puts a cold launch's screen in the first render. */
export function getInitialState(
  target: LaunchTarget | null,
): InitialState | undefined {
  return target && target.screen !== 'list'
    ? { routes: [{ name: 'Home' }, getRoute(target)] }
    : undefined;
}

function isEditingTodo(
  navigation: NavigationContainerRef<RootStackParamList>,
  todoId: string,
): boolean {
  const route = navigation.getCurrentRoute();
  return route?.name === 'Edit' && route.params?.todoId === todoId;
}

/** Opens `target` above the current screen, so that closing it restores that screen. */
export function openLaunchTarget(
  navigation: NavigationContainerRef<RootStackParamList>,
  target: LaunchTarget,
): void {
  const routes = navigation.getRootState()?.routes ?? [];

  if (target.screen === 'list') {
    // An open form keeps its draft.
    if (!routes.some(({ name }) => name === 'QuickAdd' || name === 'Edit')) {
      navigation.dispatch(StackActions.popTo('Home', { screen: 'List' }));
    }
    if (target.problem) {
      showToast({
        title: "Couldn't open that link",
        detail: LINK_PROBLEMS[target.problem],
        isError: true,
      });
    }
    return;
  }
  const { name, params } = getRoute(target);
  if (target.screen === 'quickAdd') {
    // `navigate` reuses a Quick Add that is already on top.
    navigation.dispatch(CommonActions.navigate(name, params));
  } else if (!isEditingTodo(navigation, target.todoId)) {
    const isAboveOverlay = routes.some(isOverlayRoute);
    navigation.dispatch(StackActions.push(name, { ...params, isAboveOverlay }));
  }
}

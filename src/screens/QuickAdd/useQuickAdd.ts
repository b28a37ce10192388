import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getDefaultDueAtMs } from '../../domain/dueTimes';
import type { ShortcutLaunch } from '../../domain/launch';
import { isTodo } from '../../domain/todo';
import { showToast } from '../../components/toast';
import { useFormExit } from '../../hooks/useFormExit';
import { usePhone } from '../../hooks/usePhone';
import { useSavedMessage } from '../../hooks/useSavedMessage';
import { useSettings } from '../../hooks/useSettings';
import { useAppDispatch } from '../../hooks/useStore';
import { useTime } from '../../hooks/useTime';
import { useTimePhrase } from '../../hooks/useTimePhrase';
import { useTodoForm } from '../../hooks/useTodoForm';
import { refreshStaleClock } from '../../store/clockThunks';
import { finishQuickAdd } from '../../store/quickAddThunks';
import { launchTargetChanged } from '../../store/systemSlice';
import {
  addTodo,
  applyDefaults,
  type NewTodoFields,
} from '../../store/todoThunks';
import { useLaterLaunch } from './useLaterLaunch';

export function useQuickAdd(launch: ShortcutLaunch) {
  const dispatch = useAppDispatch();
  const { clock } = usePhone();
  const time = useTime();
  const { settings } = useSettings();
  const getSavedMessage = useSavedMessage();
  const [initialText] = useState(launch.prefillText ?? '');
  const form = useTodoForm({ text: initialText });
  const { text = '' } = form.changes;
  const exit = useFormExit(form, ![initialText, ''].includes(text.trim()));
  const textFieldKey = useLaterLaunch(launch, form);

  const [dismissedWords, setDismissedWords] = useState<string | null>(null);
  const isTimeChosen = form.changes.dueAtMs !== undefined;
  const foundPhrase = useTimePhrase(
    text,
    settings.isTimePhraseEnabled && !isTimeChosen,
  );
  const phrase =
    foundPhrase?.matchedText === dismissedWords ? null : foundPhrase;

  function getFields(nowMs: number): NewTodoFields {
    // The default follows the clock, except under an open picker.
    const defaultDueAtMs =
      form.pickerInitialDueAtMs ?? getDefaultDueAtMs(nowMs);
    return {
      dueAtMs: phrase?.dueAtMs ?? defaultDueAtMs,
      repeatRule: phrase?.repeatRule ?? null,
      ...form.changes,
      text: phrase?.remainingText ?? text,
    };
  }

  const savedRef = useRef<{ message: string; launch: ShortcutLaunch }>(null);

  async function saveTodo(): Promise<void> {
    const [change] = await dispatch(
      addTodo(getFields(clock.getCurrentEpochMs())),
    );
    if (isTodo(change?.after)) {
      const message = getSavedMessage(change.after);
      savedRef.current = { message, launch };
      showToast({ title: message, detail: change.after.text });
    }
    exit.closeForm();
  }

  // Unmounting covers Save, Cancel and the system's back action alike.
  const finish = useEffectEvent(() => {
    const saved = savedRef.current;
    if (saved && saved.launch !== launch) {
      // This launch arrived during the save, so it gets a form of its own.
      dispatch(launchTargetChanged({ screen: 'quickAdd', ...launch }));
    } else {
      void dispatch(finishQuickAdd(launch.source, saved?.message ?? null));
    }
  });
  useEffect(() => {
    dispatch(refreshStaleClock());
    return () => finish();
  }, [dispatch]);

  // A chosen time replaces the typed time, but not the typed repeat.
  function keepTypedRepeat(): void {
    if (phrase?.repeatRule && form.changes.repeatRule === undefined) {
      form.changeFields({ repeatRule: phrase.repeatRule });
    }
  }

  return {
    form,
    keepTypedRepeat,
    exit,
    text,
    textFieldKey,
    phrase,
    fields: applyDefaults(getFields(time.nowMs), settings),
    dismissPhrase: () => setDismissedWords(phrase?.matchedText ?? null),
    save: () => form.submit(saveTodo),
  };
}

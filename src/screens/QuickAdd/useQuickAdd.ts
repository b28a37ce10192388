import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getDefaultDueAtMs } from '../../domain/dueTimes';
import type { ShortcutLaunch } from '../../domain/launch';
import { isTodo } from '../../domain/todo';
import { showToast } from '../../hooks/toast';
import { useFormExit } from '../../hooks/useFormExit';
import { usePhone } from '../../hooks/usePhone';
import { useSavedMessage } from '../../hooks/useSavedMessage';
import { useSettings } from '../../hooks/useSettings';
import { useAppDispatch } from '../../hooks/useStore';
import { useTime } from '../../hooks/useTime';
import { useTimePhrase } from '../../hooks/useTimePhrase';
import { useTodoForm } from '../../hooks/useTodoForm';
import { refreshClock } from '../../store/clockThunks';
import { finishQuickAdd } from '../../store/quickAddThunks';
import {
  addTodo,
  applyDefaults,
  type NewTodoFields,
} from '../../store/todoThunks';

export function useQuickAdd({ source, prefillText }: ShortcutLaunch) {
  const dispatch = useAppDispatch();
  const { clock } = usePhone();
  const time = useTime();
  const { settings } = useSettings();
  const getSavedMessage = useSavedMessage();
  const form = useTodoForm({ text: prefillText ?? '' });
  const { text = '' } = form.changes;
  const exit = useFormExit(text.trim() !== '');

  // A later launch keeps the draft, and adds its own text on a new line.
  const [insertedPrefill, setInsertedPrefill] = useState(prefillText);
  if (prefillText !== null && prefillText !== insertedPrefill) {
    setInsertedPrefill(prefillText);
    form.changeFields({ text: `${text}\n${prefillText}`.trim() });
  }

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

  const savedMessageRef = useRef<string | null>(null);

  async function saveTodo(): Promise<void> {
    const [change] = await dispatch(
      addTodo(getFields(clock.getCurrentEpochMs())),
    );
    if (isTodo(change?.after)) {
      savedMessageRef.current = getSavedMessage(change.after);
      showToast({ title: savedMessageRef.current, detail: change.after.text });
    }
    exit.closeForm();
  }

  // Unmounting covers Save, Cancel and the system's back action alike.
  const finish = useEffectEvent(() => {
    void dispatch(finishQuickAdd(source, savedMessageRef.current));
  });
  useEffect(() => {
    dispatch(refreshClock());
    return () => finish();
  }, [dispatch]);

  return {
    form,
    exit,
    text,
    insertedPrefill,
    phrase,
    fields: applyDefaults(getFields(time.nowMs), settings),
    dismissPhrase: () => setDismissedWords(phrase?.matchedText ?? null),
    save: () => form.submit(saveTodo),
  };
}

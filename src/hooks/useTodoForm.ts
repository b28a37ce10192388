import { useRef, useState } from 'react';
import { getPresetDueAtMs, type Preset } from '../domain/dueTimes';
import type { TodoFields } from '../domain/todoChanges';
import { readTime } from '../store/clockThunks';
import { usePhone } from './usePhone';

export type TodoForm = ReturnType<typeof useTodoForm>;

/** The state of Quick Add and Edit. `changes` holds only what the user has set. */
export function useTodoForm(initialChanges: Partial<TodoFields> = {}) {
  const { clock } = usePhone();
  const [changes, setChanges] = useState(initialChanges);
  const [selectedPreset, setSelectedPreset] = useState<Preset | null>(null);
  const [pickerInitialDueAtMs, setPickerInitialDueAtMs] = useState<
    number | null
  >(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSavingRef = useRef(false);

  function changeFields(fields: Partial<TodoFields>): void {
    setChanges(previous => ({ ...previous, ...fields }));
  }

  return {
    changes,
    selectedPreset,
    hasSaveFailed,
    /** The time that the picker opened on. Null while it is closed. */
    pickerInitialDueAtMs,
    isSaving: () => isSavingRef.current,
    changeFields,
    openPicker: (dueAtMs: number) => setPickerInitialDueAtMs(dueAtMs),
    closePicker: () => setPickerInitialDueAtMs(null),
    choosePreset: (preset: Preset) => {
      setPickerInitialDueAtMs(null);
      setSelectedPreset(preset);
      changeFields({ dueAtMs: getPresetDueAtMs(preset, readTime(clock)) });
    },
    chooseTime: (dueAtMs: number) => {
      setSelectedPreset(null);
      changeFields({ dueAtMs });
    },
    /** Runs `save`, which closes the form. Further calls are ignored unless it fails. */
    submit: (save: () => Promise<void>) => {
      if (isSavingRef.current) {
        return;
      }
      isSavingRef.current = true;
      setHasSaveFailed(false);
      save().catch(error => {
        console.warn('Saving the to-do failed', error);
        isSavingRef.current = false;
        setHasSaveFailed(true);
      });
    },
  };
}

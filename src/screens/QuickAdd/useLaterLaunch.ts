import { useState } from 'react';
import type { ShortcutLaunch } from '../../domain/launch';
import type { TodoForm } from '../../hooks/useTodoForm';

/**
 * A launch while Quick Add is open keeps the draft, and adds its own text on a
 * new line. Returns a number that changes whenever it has replaced the text.
 */
export function useLaterLaunch(launch: ShortcutLaunch, form: TodoForm): number {
  const [handledLaunch, setHandledLaunch] = useState(launch);
  const [insertionCount, setInsertionCount] = useState(0);

  if (launch !== handledLaunch) {
    setHandledLaunch(launch);
    const { text = '' } = form.changes;
    if (launch.prefillText !== null && !text.includes(launch.prefillText)) {
      form.changeFields({ text: `${text}\n${launch.prefillText}`.trim() });
      setInsertionCount(insertionCount + 1);
    }
  }
  return insertionCount;
}

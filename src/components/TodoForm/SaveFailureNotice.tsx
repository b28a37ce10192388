import type { TodoForm } from '../../hooks/useTodoForm';
import { Notice } from '../Notice';

/** Drawn in the form, because a native modal on iOS hides a toast. */
export function SaveFailureNotice({ form }: { form: TodoForm }) {
  return (
    form.hasSaveFailed && (
      <Notice
        tone="danger"
        message="Couldn't save. Your text is still here, so please try again."
      />
    )
  );
}

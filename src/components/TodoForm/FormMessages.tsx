import Trash from 'lucide-react-native/icons/trash';
import type { useFormExit } from '../../hooks/useFormExit';
import type { TodoForm } from '../../hooks/useTodoForm';
import { Notice } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

// The form draws these itself, because a native modal on iOS hides a root toast or dialog.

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

export function DiscardDialog({
  exit,
}: {
  exit: ReturnType<typeof useFormExit>;
}) {
  return (
    exit.isConfirming && (
      <Dialog
        icon={Trash}
        tone="danger"
        title="Discard your text?"
        message="What you typed hasn't been saved."
        onDismiss={exit.keepEditing}
      >
        <Button label="Discard" variant="danger" onPress={exit.closeForm} />
        <Button
          label="Keep editing"
          variant="tinted"
          onPress={exit.keepEditing}
        />
      </Dialog>
    )
  );
}

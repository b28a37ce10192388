import type { useFormExit } from '../../hooks/useFormExit';
import { DeletionDialog } from '../DeletionDialog';

export function DiscardDialog({
  exit,
}: {
  exit: ReturnType<typeof useFormExit>;
}) {
  return (
    exit.isConfirming && (
      <DeletionDialog
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={exit.closeForm}
        onCancel={exit.keepEditing}
      />
    )
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface DeletionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: DeletionDialogProps) {
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title={title}
      message={message}
      onDismiss={onCancel}
    >
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="tinted" onPress={onCancel} />
    </Dialog>
  );
}

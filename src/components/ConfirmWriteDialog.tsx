import type {UseMutationResult} from '@tanstack/react-query';
import {Dialog} from './Dialog';
import type {IconName} from './Icon';
import {ErrorNotice} from './Notice';

interface ConfirmWriteDialogProps<Result> {
  isVisible: boolean;
  icon: IconName;
  title: string;
  body: string;
  confirmLabel: string;
  write: UseMutationResult<Result, Error, void>;
  onClose: () => void;
}

/** Asks before a destructive write. It closes on success and stays open to show a failure. */
export function ConfirmWriteDialog<Result>({
  confirmLabel,
  write,
  onClose,
  ...props
}: ConfirmWriteDialogProps<Result>) {
  function closeDialog(): void {
    write.reset();
    onClose();
  }

  return (
    <Dialog
      tone="error"
      action={{
        label: confirmLabel,
        isLoading: write.isPending,
        onPress: () => write.mutate(undefined, {onSuccess: onClose}),
      }}
      onClose={closeDialog}
      {...props}>
      <ErrorNotice error={write.error} />
    </Dialog>
  );
}

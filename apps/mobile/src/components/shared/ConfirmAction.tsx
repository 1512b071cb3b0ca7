import type { ReactElement } from 'react';
import { useAction } from '@/hooks/useAction';
import { Dialog } from './Dialog';

interface ConfirmActionProps {
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a destructive request, and stays open with the reason if it fails. */
export function ConfirmAction({ action, onClose, ...words }: ConfirmActionProps): ReactElement {
  const { busy, error, run } = useAction();
  return (
    <Dialog
      {...words}
      destructive
      busy={busy}
      error={error}
      onConfirm={() => run(() => action().then(onClose))}
      onCancel={onClose}
    />
  );
}

import type { ReactElement } from 'react';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { requestConfirmation } from '../../services/confirmation';
import type { WriteRequest } from '../../services/writeQueue/writeRequests';
import Button from '../ui/Button';

type Props = {
  label: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  write: WriteRequest;
  successMessage: string;
  onRemoved(): void;
};

/** Removes the price or rate that a sheet edits, after confirmation. */
export default function RemoveButton({
  label,
  confirmation,
  write,
  successMessage,
  onRemoved,
}: Props): ReactElement {
  const submitWrite = useSubmitWrite();
  const { run, isRunning } = useAction(async () => {
    await requestConfirmation({ ...confirmation, isDestructive: true });
    await submitWrite(write, successMessage);
    onRemoved();
  });
  return (
    <Button
      label={label}
      icon="trash-outline"
      variant="dangerText"
      isCompact
      isLoading={isRunning}
      onPress={run}
    />
  );
}

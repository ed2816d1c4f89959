import { ENTRY_TYPE_LABELS, type FinancialEntry } from '@kosmark/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../../shared/hooks';
import { Button, useConfirmation, useErrorToast } from '../../../shared/ui';
import { describeEntry, listNegativeTotalWarnings } from '../application/entryEffects';
import { deleteEntry } from '../infrastructure/financeApi';

interface DeleteEntryButtonProps {
  entry: FinancialEntry;
  otherEntries: FinancialEntry[];
  onDeleted: () => void;
}

export function DeleteEntryButton({
  entry,
  otherEntries,
  onDeleted,
}: DeleteEntryButtonProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();
  const deletion = useApiMutation({
    sendRequest: api => deleteEntry(api, entry.id),
    change: { entity: 'financial_entry', id: entry.id, projectId: entry.projectId },
    onSuccess: onDeleted,
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${ENTRY_TYPE_LABELS[entry.type].toLowerCase()} ${entry.refNo}?`,
      message: [
        `${describeEntry(entry)}, will no longer count. The audit log keeps a copy.`,
        ...listNegativeTotalWarnings(otherEntries),
      ].join('\n\n'),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.runAction();
    }
  }

  return (
    <Button
      variant="outline-danger"
      icon={Trash}
      label="Delete entry"
      isBusy={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

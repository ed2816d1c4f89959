import { formatDateTime, type AuditEntry, type UserReference } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { DetailRow, Divider, ScrollBody, Sheet } from '../../../shared/ui';
import { listFieldChanges } from '../application/auditFields';
import { describeAuditEntry } from '../application/describeAuditEntry';
import { FieldChangeRow } from './FieldChangeRow';

interface AuditEntrySheetProps {
  entry: AuditEntry;
  users: UserReference[];
  onClose: () => void;
}

export function AuditEntrySheet({ entry, users, onClose }: AuditEntrySheetProps): ReactElement {
  const changes = listFieldChanges(entry, users);
  const isEdit = entry.previousValues !== null && entry.newValues !== null;
  return (
    <Sheet title={describeAuditEntry(entry)} onClose={onClose}>
      <ScrollBody>
        <DetailRow label="When" value={formatDateTime(entry.at)} />
        <DetailRow label="Device" value={entry.device ?? 'Not recorded'} />
        {changes.length > 0 && <Divider />}
        {changes.map(change =>
          isEdit ? (
            <FieldChangeRow key={change.label} change={change} />
          ) : (
            <DetailRow
              key={change.label}
              label={change.label}
              value={change.newText || change.previousText}
            />
          ),
        )}
      </ScrollBody>
    </Sheet>
  );
}

import { hasErrorCode } from '@kosmark/domain';
import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { pickChangedFields } from '../application/pickChangedFields';
import type { ApiCollection } from '../infrastructure';
import { useApiMutation } from './useApiMutation';
import type { AsyncAction } from './useAsyncAction';

type Fields = Record<string, unknown>;

interface RecordMutationOptions<StoredRecord> {
  collection: ApiCollection<StoredRecord>;
  /** The project that the record belongs to. */
  projectId?: string;
  /** The record as it was when the form opened. Undefined creates one. */
  editedRecord: StoredRecord | undefined;
  /** The live list of the collection. */
  records: StoredRecord[];
  onSuccess: (record: StoredRecord, submittedFields: Fields) => void;
  onError?: (error: unknown) => void;
}

export interface RecordMutation<StoredRecord> extends AsyncAction<Fields> {
  recordId: string;
  /** What an earlier submit stored although its response was lost. The next submit edits it. */
  conflictingRecord: StoredRecord | undefined;
}

/** Creates or edits the record of a form. Every submit uses the same id, so a retry cannot duplicate. */
export function useRecordMutation<StoredRecord extends Fields & { id: string }>(
  options: RecordMutationOptions<StoredRecord>,
): RecordMutation<StoredRecord> {
  const { collection, projectId, editedRecord, records } = options;
  const { entity, url, recordSchema } = collection;
  const [id] = useState(() => editedRecord?.id ?? createId());
  const [hasConflict, setHasConflict] = useState(false);
  const conflictingRecord = hasConflict ? records.find(record => record.id === id) : undefined;
  const storedRecord = editedRecord ?? conflictingRecord;

  const mutation = useApiMutation({
    sendRequest: (api, fields: Fields) =>
      storedRecord
        ? api.patch(`${url}/${id}`, recordSchema, pickChangedFields(storedRecord, fields))
        : api.post(url, recordSchema, { ...fields, id, projectId }),
    change: { entity, id, projectId },
    onSuccess: options.onSuccess,
    onError: error =>
      hasErrorCode(error, 'id_conflict') ? setHasConflict(true) : options.onError?.(error),
  });

  return { ...mutation, recordId: id, conflictingRecord };
}

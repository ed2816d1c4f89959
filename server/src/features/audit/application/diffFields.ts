import type { AuditValues } from '@kosmark/domain';
import { isEqual, pick } from 'es-toolkit';

interface FieldDiff {
  previousValues: AuditValues;
  newValues: AuditValues;
}

/** Returns the fields of `changes` that differ from `record`, or null when none does. */
export function diffFields(record: AuditValues, changes: AuditValues): FieldDiff | null {
  const changedFields = Object.keys(changes).filter(
    field => !isEqual(record[field], changes[field]),
  );
  if (changedFields.length === 0) {
    return null;
  }
  return { previousValues: pick(record, changedFields), newValues: pick(changes, changedFields) };
}

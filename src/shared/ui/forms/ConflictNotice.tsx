import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { ReactElement } from 'react';
import { Notice } from '../feedback/Notice';

/** `description` summarises the `conflictingRecord` of `useRecordMutation`. */
export function ConflictNotice({ description }: { description: string }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={CopyCheck}
      title="Your first attempt was saved"
      message={`${description}. Save again to replace it with the details in this form.`}
    />
  );
}

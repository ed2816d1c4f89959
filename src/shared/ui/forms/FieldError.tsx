import type { ReactElement } from 'react';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../primitives/Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" size="label" weight="medium" color="danger">
      {message}
    </Text>
  );
}

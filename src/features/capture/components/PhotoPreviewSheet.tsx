import { formatCoordinates, formatDateTime } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Sheet, Text } from '../../../shared/ui';
import { OutboxPhoto, type OutboxAttachment } from '../../outbox';

function describeProvenance({ capturedAt, position }: OutboxAttachment): string {
  if (!capturedAt) {
    return 'From the gallery, so it has no time or position of its own.';
  }
  const location = position ? `at ${formatCoordinates(position)}` : 'without a position';
  return `Taken ${formatDateTime(capturedAt)} ${location}.`;
}

interface PhotoPreviewSheetProps {
  projectId: string;
  photo: OutboxAttachment;
  title: string;
  onClose: () => void;
}

export function PhotoPreviewSheet({
  projectId,
  photo,
  ...sheetProps
}: PhotoPreviewSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ScrollView contentContainerClassName="gap-3 px-4">
        <OutboxPhoto
          projectId={projectId}
          photo={photo}
          resizeMode="contain"
          className="aspect-square w-full"
        />
        <Text size="detail" color="secondary">
          {describeProvenance(photo)}
        </Text>
      </ScrollView>
    </Sheet>
  );
}

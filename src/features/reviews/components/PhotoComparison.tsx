import { formatDateParts, getCalendarDate, type ProgressUpdate } from '@kosmark/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../shared/hooks';
import { Icon, Text } from '../../../shared/ui';
import { listPhotos, PhotoGrid, PhotoTile } from '../../updates';
import { createLatestApprovalsQuery } from '../infrastructure/reviewApi';

const PLACEHOLDER_TEXTS = {
  loading: 'Loading the earlier photo',
  error: 'Could not load the earlier photo',
  ready: 'No approved photo to compare with',
};

function PreviousPhoto({ update }: { update: ProgressUpdate }): ReactElement {
  const { data: approvals, status } = useApiQuery(createLatestApprovalsQuery(update.projectId));
  const previousUpdate = approvals?.find(({ id }) => id !== update.id);
  const photo = previousUpdate && listPhotos(previousUpdate)[0];
  if (!photo) {
    return (
      <View className="flex-1 items-center justify-center gap-2 rounded-xl bg-muted">
        <Icon icon={ImageIcon} size={24} />
        <Text size="label" color="secondary" className="px-4 text-center">
          {PLACEHOLDER_TEXTS[status]}
        </Text>
      </View>
    );
  }
  const { day, month } = formatDateParts(getCalendarDate(previousUpdate.effectiveAt));
  const caption = `${day} ${month} · ${previousUpdate.physicalPct}%`;
  return (
    <PhotoTile
      update={previousUpdate}
      photo={photo}
      accessibilityLabel={`Last approved photo, ${caption}`}
      caption={caption}
      className="aspect-square"
    />
  );
}

/** The last approved photo beside the first new one, then every new photo. */
export function PhotoComparison({ update }: { update: ProgressUpdate }): ReactElement | null {
  const photos = listPhotos(update);
  const [firstPhoto] = photos;
  if (!firstPhoto) {
    return null;
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1.5">
        <PreviousPhoto update={update} />
        <PhotoTile
          update={update}
          photo={firstPhoto}
          accessibilityLabel="New photo"
          caption={`Now · 1 of ${photos.length}`}
          className="aspect-square"
        />
      </View>
      {photos.length > 1 && <PhotoGrid update={update} columnCount={4} />}
    </View>
  );
}

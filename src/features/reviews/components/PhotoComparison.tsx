import {
  formatDateParts,
  getCalendarDate,
  type Attachment,
  type ProgressUpdate,
} from '@kosmark/domain';
import { compact, countBy } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../shared/hooks';
import { Button, Icon, Text } from '../../../shared/ui';
import { listPhotos, PhotoGrid, PhotoTile } from '../../updates';
import { createLatestApprovalsQuery } from '../infrastructure/reviewsApi';

const PLACEHOLDER_TEXTS = {
  loading: 'Loading the earlier photo',
  error: 'Could not load the earlier photo',
  ready: 'No approved photo to compare with',
};

function PreviousPhoto({ update }: { update: ProgressUpdate }): ReactElement {
  const {
    data: approvals,
    status,
    refetchData,
  } = useApiQuery(createLatestApprovalsQuery(update.projectId));
  const previousUpdate = approvals?.find(({ id }) => id !== update.id);
  const photo = previousUpdate && listPhotos(previousUpdate)[0];
  if (!photo) {
    return (
      <View className="flex-1 items-center justify-center gap-2 rounded-xl bg-muted">
        <Icon icon={Images} size={24} />
        <Text size="label" color="secondary" className="px-4 text-center">
          {PLACEHOLDER_TEXTS[status]}
        </Text>
        {status === 'error' && (
          <Button
            variant="link"
            label="Retry"
            accessibilityLabel="Retry loading the earlier photo"
            className="-my-3"
            onPress={refetchData}
          />
        )}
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

function PhotoSourceSummary({ photos }: { photos: Attachment[] }): ReactElement {
  const { camera, gallery, unknown } = countBy(photos, photo => photo.source ?? 'unknown');
  const summary = compact([
    camera && `${camera} taken with the camera`,
    gallery && `${gallery} from the gallery`,
    unknown && `${unknown} of unknown source`,
  ]).join(' · ');
  const color = camera === photos.length ? 'secondary' : 'warning';
  return (
    <View className="flex-row items-center gap-1.5 pt-0.5">
      <Icon icon={camera ? Camera : Images} size={15} color={color} />
      <Text size="label" color={color} className="flex-1">
        {summary}
      </Text>
    </View>
  );
}

/** The last approved photo beside the first new one, then the new photos and their sources. */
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
      {photos.length > 1 && <PhotoGrid update={update} columnCount={4} isSingleRow />}
      <PhotoSourceSummary photos={photos} />
    </View>
  );
}

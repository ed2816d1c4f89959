import type { ProgressUpdate } from '@kosmark/domain';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';
import { listPhotos } from '../application/photos';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  update: ProgressUpdate;
  columnCount: number;
  /** The last tile counts the photos that do not fit. */
  isSingleRow?: boolean;
}

export function PhotoGrid({
  update,
  columnCount,
  isSingleRow = false,
}: PhotoGridProps): ReactElement | null {
  const photos = listPhotos(update);
  if (photos.length === 0) {
    return null;
  }
  const rowCount = isSingleRow ? 1 : Math.ceil(photos.length / columnCount);
  const cellCount = rowCount * columnCount;
  const hiddenCount = photos.length - cellCount;

  function renderCell(index: number): ReactElement {
    const photo = photos[index];
    if (!photo) {
      return <View key={index} className="pointer-events-none flex-1" />;
    }
    return (
      <PhotoTile
        key={photo.id}
        update={update}
        photo={photo}
        accessibilityLabel={`Photo ${index + 1} of ${photos.length}`}
        className={columnCount === 1 ? 'aspect-[3/2]' : 'aspect-[6/5]'}
      >
        {index === cellCount - 1 && hiddenCount > 0 && (
          <View className="absolute inset-0 items-center justify-center rounded-xl bg-slate-900/60">
            <Text size="title" weight="bold" color="on-primary" maxFontSizeMultiplier={1.5}>
              +{hiddenCount}
            </Text>
          </View>
        )}
      </PhotoTile>
    );
  }

  return (
    <View pointerEvents="box-none" className="gap-1.5">
      {chunk(range(cellCount), columnCount).map((indices, rowIndex) => (
        <View key={rowIndex} pointerEvents="box-none" className="flex-row gap-1.5">
          {indices.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

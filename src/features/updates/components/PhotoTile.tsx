import type { Attachment, ProgressUpdate } from '@kosmark/domain';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit/array';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Text, Thumbnail } from '../../../shared/ui';
import { getSourceWarning } from '../application/photos';

function PhotoBadge({ text, className }: { text: string; className: string }): ReactElement {
  return (
    <View className={clsx('absolute left-0 max-w-full bg-slate-900/80', className)}>
      <Text
        size="caption"
        weight="medium"
        color="on-primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
    </View>
  );
}

interface PhotoTileProps {
  update: ProgressUpdate;
  photo: Attachment;
  accessibilityLabel: string;
  caption?: string;
  /** Gives the aspect ratio. The width is an equal share of the row. */
  className: string;
}

/** A thumbnail that opens the photo viewer. `children` is drawn over it. */
export function PhotoTile({
  update,
  photo,
  accessibilityLabel,
  caption,
  className,
  children,
}: PropsWithChildren<PhotoTileProps>): ReactElement {
  const navigation = useAppNavigation();
  const sourceWarning = getSourceWarning(photo);
  const viewerParams = { projectId: update.projectId, updateId: update.id, attachmentId: photo.id };
  return (
    <Pressable
      role="button"
      aria-label={compact([accessibilityLabel, sourceWarning]).join(', ')}
      onPress={() => navigation.navigate('PhotoViewer', viewerParams)}
      className="flex-1 active:opacity-70"
    >
      <Thumbnail photo={photo} className={clsx('w-full', className)} />
      {children}
      {sourceWarning ? (
        <PhotoBadge text={sourceWarning} className="top-0 rounded-br-lg rounded-tl-xl px-1.5" />
      ) : null}
      {caption ? (
        <PhotoBadge text={caption} className="bottom-0 rounded-bl-xl rounded-tr-lg px-2 py-0.5" />
      ) : null}
    </Pressable>
  );
}

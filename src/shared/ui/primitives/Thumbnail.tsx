import { clsx } from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMediaFile } from '../../hooks';
import type { RemoteFile } from '../../infrastructure';
import { Icon } from './Icon';

/** The thumbnail of an uploaded photo. `className` gives its size. */
export function Thumbnail({
  photo,
  className,
}: {
  photo: RemoteFile;
  className: string;
}): ReactElement {
  const { localFile, hasFailed } = useMediaFile(photo, 'thumbnail');
  return (
    <View
      className={clsx('items-center justify-center overflow-hidden rounded-xl bg-muted', className)}
    >
      {localFile && <Image source={{ uri: localFile.uri }} style={StyleSheet.absoluteFill} />}
      {hasFailed && <Icon icon={ImageOff} />}
    </View>
  );
}

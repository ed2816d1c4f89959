import { useQuery } from '@tanstack/react-query';
import { DEVICE_ADAPTERS, MediaCache, type MediaVariant, type RemoteFile } from '../infrastructure';
import { useService } from './useService';

interface MediaFile {
  /** Undefined until the file is on the phone. */
  localFile: { path: string; uri: string } | undefined;
  hasFailed: boolean;
  retryDownload: () => void;
}

/** Gives the local copy of an attachment, downloading it if necessary. */
export function useMediaFile(file: RemoteFile, variant: MediaVariant): MediaFile {
  const mediaCache = useService(MediaCache);
  const { fileSystem } = useService(DEVICE_ADAPTERS);
  const {
    data: path,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['media', file.remoteKey, variant],
    queryFn: () => mediaCache.getFilePath(file, variant),
    // The file can be evicted at any time, so its path is neither stored nor kept while unused.
    persister: undefined,
    gcTime: 0,
  });
  return {
    localFile: path ? { path, uri: fileSystem.getFileUri(path) } : undefined,
    hasFailed: isError,
    retryDownload: () => void refetch(),
  };
}

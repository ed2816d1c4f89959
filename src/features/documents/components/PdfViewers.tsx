import { MIME_BY_ATTACHMENT_KIND } from '@kosmark/domain';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMediaFile, useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS, type RemoteFile } from '../../../shared/infrastructure';
import {
  EmptyState,
  ErrorState,
  IconButton,
  ScrollBody,
  SkeletonList,
  StackScreen,
  Text,
  useShareFile,
} from '../../../shared/ui';
import { PageSkeleton } from './PageSkeleton';

export function LocalPdfViewer({
  fileName,
  path,
}: {
  fileName: string;
  path: string;
}): ReactElement {
  const { PdfView, fileSystem } = useService(DEVICE_ADAPTERS);
  const sharing = useShareFile();
  const [pageLabel, setPageLabel] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const shareFile = (): Promise<void> =>
    sharing.runAction({ path, fileName, mime: MIME_BY_ATTACHMENT_KIND.document });

  return (
    <StackScreen
      title={fileName}
      headerRight={<IconButton icon={Share} label="Share" onPress={shareFile} />}
    >
      {hasFailed ? (
        <ScrollBody>
          <EmptyState
            icon={FileX}
            tone="danger"
            title="This PDF cannot be shown here"
            message="It may be damaged or protected by a password."
            action={{ label: 'Open in another app', icon: Share, onPress: shareFile }}
          />
        </ScrollBody>
      ) : (
        <>
          <View className="flex-1 bg-muted">
            <PdfView
              uri={fileSystem.getFileUri(path)}
              onPageChange={(pageNumber, pageCount) =>
                setPageLabel(`Page ${pageNumber} of ${pageCount}`)
              }
              onError={() => setHasFailed(true)}
            />
          </View>
          <Text size="label" weight="medium" color="secondary" className="min-h-9 py-2 text-center">
            {pageLabel}
          </Text>
        </>
      )}
    </StackScreen>
  );
}

export function RemotePdfViewer({
  fileName,
  remoteFile,
}: {
  fileName: string;
  remoteFile: RemoteFile;
}): ReactElement {
  const { localFile, hasFailed, retryDownload } = useMediaFile(remoteFile, 'original');
  if (localFile) {
    return <LocalPdfViewer fileName={fileName} path={localFile.path} />;
  }
  return (
    <StackScreen title={fileName}>
      <ScrollBody>
        {hasFailed ? (
          <ErrorState subject="this document" onRetry={retryDownload} />
        ) : (
          <SkeletonList item={<PageSkeleton />} count={1} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

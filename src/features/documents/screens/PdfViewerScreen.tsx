import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { ProjectGuard } from '../../projects';
import { LocalPdfViewer, RemotePdfViewer } from '../components/PdfViewers';

export function PdfViewerScreen({ route: { params } }: ScreenProps<'PdfViewer'>): ReactElement {
  if ('localPath' in params) {
    return <LocalPdfViewer fileName={params.fileName} path={params.localPath} />;
  }
  return (
    <ProjectGuard projectId={params.remoteFile.projectId ?? ''}>
      {() => <RemotePdfViewer {...params} />}
    </ProjectGuard>
  );
}

import { MIME_BY_REPORT_FORMAT, MINUTE_MS } from '@kosmark/domain';
import { useAsyncAction, useService, type AsyncAction } from '../../../shared/hooks';
import { MediaCache } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { useShareFile } from '../../../shared/ui';
import type { ReportRequest } from '../infrastructure/reportsApi';

// The server sends nothing until the report has left its queue and is fully rendered.
const STALL_TIMEOUT_MS = 5 * MINUTE_MS;

export type ReportDestination = 'viewer' | 'share_sheet';

interface ReportDownload extends ReportRequest {
  destination: ReportDestination;
}

/** Downloads a fresh report and opens its destination, unless the user has left the screen. */
export function useReportDownload(onError?: (error: unknown) => void): AsyncAction<ReportDownload> {
  const mediaCache = useService(MediaCache);
  const navigation = useAppNavigation();
  const sharing = useShareFile();

  return useAsyncAction(async (download: ReportDownload) => {
    const { destination, fileName, format } = download;
    const path = await mediaCache.downloadReport(download, STALL_TIMEOUT_MS);
    if (!navigation.isFocused()) {
      return;
    }
    if (destination === 'viewer') {
      navigation.navigate('PdfViewer', { fileName, localPath: path });
    } else {
      // Not awaited, so the download stops being pending while the share sheet is open.
      void sharing.runAction({ path, fileName, mime: MIME_BY_REPORT_FORMAT[format] });
    }
  }, onError);
}

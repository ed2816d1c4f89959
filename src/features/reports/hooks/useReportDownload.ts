import {
  MIME_BY_REPORT_FORMAT,
  MINUTE_MS,
  PDF_SIGNATURE,
  type ReportFormat,
} from '@kosmark/domain';
import { useAsyncAction, useService, type AsyncAction } from '../../../shared/hooks';
import { ConnectionError, DEVICE_ADAPTERS, MediaCache } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { useShareFile } from '../../../shared/ui';
import type { ReportRequest } from '../infrastructure/reportsApi';

// The server sends nothing until the report has left its queue and is fully rendered.
const STALL_TIMEOUT_MS = 5 * MINUTE_MS;

const SIGNATURES_BY_FORMAT: Record<ReportFormat, string> = { pdf: PDF_SIGNATURE, xlsx: 'PK' };

export type ReportDestination = 'viewer' | 'share_sheet';

interface ReportDownload extends ReportRequest {
  destination: ReportDestination;
}

/** Downloads a fresh report and opens its destination, unless the user has left the screen. */
export function useReportDownload(onError?: (error: unknown) => void): AsyncAction<ReportDownload> {
  const mediaCache = useService(MediaCache);
  const { fileSystem } = useService(DEVICE_ADAPTERS);
  const navigation = useAppNavigation();
  const sharing = useShareFile();

  async function downloadFile({ url, format, cacheFileName }: ReportRequest): Promise<string> {
    const path = await mediaCache.downloadFile(url, cacheFileName, STALL_TIMEOUT_MS);
    // A captive portal or proxy can answer 200 with a page of its own.
    const signature = SIGNATURES_BY_FORMAT[format];
    if ((await fileSystem.readFileHeader(path, signature.length)) !== signature) {
      throw new ConnectionError(`The response from ${url} does not have the format ${format}`);
    }
    return path;
  }

  return useAsyncAction(async (download: ReportDownload) => {
    const { destination, fileName, format } = download;
    const path = await downloadFile(download);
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

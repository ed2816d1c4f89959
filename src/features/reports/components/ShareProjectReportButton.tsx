import type { Project } from '@kosmark/domain';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useIsOnline, useToday } from '../../../shared/hooks';
import { IconButton, useErrorToast, useToast } from '../../../shared/ui';
import { useReportDownload } from '../hooks/useReportDownload';
import { createProjectReportRequest } from '../infrastructure/reportsApi';

export function ShareProjectReportButton({ project }: { project: Project }): ReactElement {
  const today = useToday();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const download = useReportDownload(useErrorToast());

  async function shareReport(): Promise<void> {
    if (!isOnline) {
      showToast('You are offline. Connect to share the project report.', 'error');
      return;
    }
    await download.runAction({
      ...createProjectReportRequest(project.id, today),
      destination: 'share_sheet',
    });
  }

  return (
    <IconButton
      icon={Share}
      label="Share project report"
      isBusy={download.isPending}
      onPress={shareReport}
    />
  );
}

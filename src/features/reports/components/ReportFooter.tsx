import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../../shared/hooks';
import { Button, ErrorNotice, Notice } from '../../../shared/ui';
import type { MonthlyReportViewModel } from '../hooks/useMonthlyReport';

interface ReportFooterProps {
  report: MonthlyReportViewModel;
}

function DownloadNotice({ report }: ReportFooterProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message="You are offline. Connect to get the report."
      />
    );
  }
  if (report.pendingDestination) {
    return (
      <Notice
        tone="info"
        icon={Hourglass}
        message="Preparing the report. A large one can take a minute."
      />
    );
  }
  return <ErrorNotice error={report.error} />;
}

export function ReportFooter({ report }: ReportFooterProps): ReactElement {
  const { format, pendingDestination, downloadReport } = report;
  const isOnline = useIsOnline();
  const isPdf = format === 'pdf';
  return (
    <>
      <DownloadNotice report={report} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant={isPdf ? 'outline' : 'primary'}
          icon={Share}
          label={isPdf ? 'Share' : 'Share workbook'}
          isBusy={pendingDestination === 'share_sheet'}
          isDisabled={!isOnline || pendingDestination === 'viewer'}
          className="grow"
          onPress={() => downloadReport('share_sheet')}
        />
        {isPdf && (
          <Button
            icon={BookOpen}
            label="Open PDF"
            isBusy={pendingDestination === 'viewer'}
            isDisabled={!isOnline || pendingDestination === 'share_sheet'}
            className="grow"
            onPress={() => downloadReport('viewer')}
          />
        )}
      </View>
    </>
  );
}

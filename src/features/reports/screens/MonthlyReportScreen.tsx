import { canReadAllProjects } from '@kosmark/domain';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '../../../shared/hooks';
import { EmptyState, ScrollBody, SectionHeader, StackScreen } from '../../../shared/ui';
import { FormatPicker } from '../components/FormatPicker';
import { MonthPicker } from '../components/MonthPicker';
import { ReportFooter } from '../components/ReportFooter';
import { ReportHeading } from '../components/ReportHeading';
import { useMonthlyReport, type MonthlyReportViewModel } from '../hooks/useMonthlyReport';

function NothingToReportState(): ReactElement {
  const message = canReadAllProjects(useCurrentUser())
    ? 'The report is available once an administrator adds a project.'
    : 'The report is available once an administrator assigns a project to you.';
  return <EmptyState icon={FileChart} title="No projects to report on" message={message} />;
}

function ReportOptions({ report }: { report: MonthlyReportViewModel }): ReactElement {
  return (
    <View className="gap-3" pointerEvents={report.pendingDestination ? 'none' : 'auto'}>
      <ReportHeading month={report.month} />
      <SectionHeader title="Month" />
      <MonthPicker
        selectedMonth={report.month}
        latestMonth={report.currentMonth}
        onSelect={report.setMonth}
      />
      <SectionHeader title="Format" />
      <FormatPicker selectedFormat={report.format} onSelect={report.setFormat} />
    </View>
  );
}

export function MonthlyReportScreen(): ReactElement {
  const report = useMonthlyReport();
  return (
    <StackScreen
      title="Monthly progress report"
      footer={report.hasProjects && <ReportFooter report={report} />}
    >
      <ScrollBody>
        {report.hasProjects ? <ReportOptions report={report} /> : <NothingToReportState />}
      </ScrollBody>
    </StackScreen>
  );
}

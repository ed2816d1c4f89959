import type { ImportSummary } from '@kosmark/domain';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAsyncAction } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, EmptyState, formatCount } from '../../../shared/ui';
import { StepHeading, StepScreen } from './StepScreen';
import { SummaryList } from './SummaryList';
import { UploadFooter } from './UploadFooter';

interface PreviewStepProps {
  summary: ImportSummary;
  onImport: () => Promise<void>;
}

function ViewProjectsButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="View projects"
      onPress={() => navigation.popTo('Tabs', { screen: 'Projects' })}
    />
  );
}

export function PreviewStep({ summary, onImport }: PreviewStepProps): ReactElement {
  const request = useAsyncAction(onImport);
  const { rowCount } = summary.totals.imported;
  const importFooter = (
    <UploadFooter
      label={`Import ${formatCount(rowCount, 'project')}`}
      busyLabel="Importing…"
      request={request}
      onPress={request.runAction}
    />
  );
  const heading =
    rowCount > 0 ? (
      <StepHeading
        title="Check and import"
        message="Nothing is saved yet. Compare the total with your register."
      />
    ) : (
      <StepHeading
        title="Nothing new to import"
        message="Each row gives its reason below. Go back to change your choices."
      />
    );
  return (
    <StepScreen stepNumber={4} footer={rowCount > 0 ? importFooter : <ViewProjectsButton />}>
      <SummaryList summary={summary} heading={heading} />
    </StepScreen>
  );
}

export function ResultStep({ summary }: { summary: ImportSummary }): ReactElement {
  const { rowCount } = summary.totals.imported;
  const wording =
    rowCount > 0
      ? {
          title: `${formatCount(rowCount, 'project')} imported`,
          message: 'Next, open each officer under Users and tap Assign projects.',
        }
      : {
          title: 'Already imported',
          message: 'These projects were saved by an earlier attempt. None was added twice.',
        };
  const heading = (
    <View className="-my-7">
      <EmptyState icon={CircleCheckBig} tone="success" {...wording} />
    </View>
  );
  return (
    <StepScreen footer={<ViewProjectsButton />}>
      <SummaryList summary={summary} heading={heading} />
    </StepScreen>
  );
}

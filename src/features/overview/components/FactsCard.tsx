import {
  formatDate,
  formatRupees,
  getOriginalTerm,
  WORK_TYPE_LABELS,
  type Project,
  type RevisionKind,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { Card, DetailRow } from '../../../shared/ui';
import { formatTerm } from './formatTerm';

function formatOriginalTerm(project: Project, kind: RevisionKind): string | undefined {
  const isRevised = project.revisions.some(revision => revision.kind === kind);
  return isRevised ? `Originally ${formatTerm(kind, getOriginalTerm(project, kind))}` : undefined;
}

export function FactsCard({ project }: { project: Project }): ReactElement {
  return (
    <Card className="gap-2.5">
      <DetailRow
        label="Sanctioned cost"
        value={formatRupees(project.sanctionedCost)}
        note={formatOriginalTerm(project, 'revised_sanction')}
      />
      <DetailRow label="Start date" value={formatDate(project.startDate)} />
      <DetailRow
        label="Target date"
        value={formatDate(project.targetDate)}
        note={formatOriginalTerm(project, 'time_extension')}
      />
      <DetailRow label="Contractor" value={project.contractor ?? 'Not entered'} />
      <DetailRow label="Scheme" value={project.scheme} />
      <DetailRow label="Work type" value={WORK_TYPE_LABELS[project.workType]} />
    </Card>
  );
}

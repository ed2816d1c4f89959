import {
  DEFAULT_SITE_RADIUS_M,
  formatTypedCoordinates,
  getCoordinates,
  type CalendarDate,
  type EditProjectInput,
  type Project,
} from '@kosmark/domain';
import type { DefaultValues } from 'react-hook-form';
import { formatTypedAmount } from '../../../shared/ui';
import type { ProjectFormOutput, ProjectFormValues } from './projectForm';

export function formatMilestones(
  milestones: Project['milestones'],
): ProjectFormValues['milestones'] {
  return milestones.map(milestone => ({
    ...milestone,
    cumulativePct: String(milestone.cumulativePct),
  }));
}

export function createInitialValues(
  project: Project | undefined,
  today: CalendarDate,
): DefaultValues<ProjectFormValues> {
  const coordinates = project && getCoordinates(project);
  const termChange = { kind: 'unanswered', orderNo: '', orderDate: today, reason: '' } as const;
  return {
    code: project?.code ?? '',
    name: project?.name ?? '',
    workType: project?.workType,
    scheme: project?.scheme ?? '',
    contractor: project?.contractor ?? '',
    sanctionedCost: project ? formatTypedAmount(project.sanctionedCost) : '',
    startDate: project?.startDate ?? '',
    targetDate: project?.targetDate ?? '',
    coordinates: coordinates ? formatTypedCoordinates(coordinates) : '',
    siteRadiusM: String(project?.siteRadiusM ?? DEFAULT_SITE_RADIUS_M),
    alignmentPoints: project?.alignmentPoints ?? [],
    milestones: formatMilestones(project?.milestones ?? []),
    assignedOfficerIds: project?.assignedOfficerIds ?? [],
    timeExtension: termChange,
    revisedSanction: termChange,
  };
}

export function createProjectRequest({
  coordinates,
  timeExtension,
  revisedSanction,
  ...fields
}: ProjectFormOutput): EditProjectInput {
  return {
    ...fields,
    ...coordinates,
    timeExtension: timeExtension.kind === 'order' ? timeExtension : undefined,
    revisedSanction: revisedSanction.kind === 'order' ? revisedSanction : undefined,
  };
}

import {
  areCoordinatesPaired,
  canAdminister,
  findOrderViolation,
  findScheduleViolations,
  getCalendarDate,
  getRevisionsAfterChange,
  REVISABLE_TERMS,
  type CalendarDate,
  type EditProjectInput,
  type FlaggedProject,
  type Project,
  type Revision,
  type RuleViolation,
} from '@kosmark/domain';
import { difference, omit } from 'es-toolkit';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { assertNoViolations } from '../../../shared/errors/validation';
import { diffFields, recordAudit } from '../../audit';
import { assertOfficersAssignable, notifyAssignedOfficers } from './officerAssignments';
import { assertProjectOpen, lockReadableProject } from './projectAccess';
import { readFlaggedProject } from './readProjects';
import { saveProjectChanges } from './saveProjectChanges';

/** Throws `validation_failed` for an invalid `timeExtension` or `revisedSanction`. */
function buildRevisions(
  project: Project,
  input: EditProjectInput,
  today: CalendarDate,
): Revision[] {
  let { revisions } = project;
  for (const { kind, valueField, orderField } of REVISABLE_TERMS) {
    const change = {
      kind,
      newValue: input[valueField] ?? project[valueField],
      order: input[orderField],
    };
    const rule = findOrderViolation(project, change, today);
    assertNoViolations(input, rule ? [{ rule, path: [orderField] }] : []);
    revisions = getRevisionsAfterChange({ ...project, revisions }, change);
  }
  return revisions;
}

function findProjectViolations(project: Project): RuleViolation[] {
  // An imported project has no location, so an edit could set only one of its coordinates.
  return areCoordinatesPaired(project)
    ? findScheduleViolations(project)
    : [{ rule: 'incomplete_coordinates', path: ['lat'] }];
}

export function editProject(
  context: RequestContext,
  projectId: string,
  input: EditProjectInput,
): Promise<FlaggedProject> {
  const { actor, now } = context;
  return context.runInTransaction(async transaction => {
    const project = await lockReadableProject(transaction, actor, projectId);
    assertPermitted(canAdminister(actor), actor, 'edit a project');
    assertProjectOpen(project);

    const changes = {
      ...omit(input, ['timeExtension', 'revisedSanction']),
      revisions: buildRevisions(project, input, getCalendarDate(now)),
    };
    const editedProject = { ...project, ...changes };
    assertNoViolations(editedProject, findProjectViolations(editedProject));

    const diff = diffFields(project, changes);
    if (diff) {
      const addedOfficerIds = difference(
        editedProject.assignedOfficerIds,
        project.assignedOfficerIds,
      );
      await assertOfficersAssignable(transaction, addedOfficerIds);
      await saveProjectChanges(transaction, project, { ...changes, updatedAt: now });
      await notifyAssignedOfficers(transaction, context, projectId, addedOfficerIds);
      await recordAudit(transaction, context, {
        action: 'edit',
        entity: 'project',
        entityId: projectId,
        entityLabel: editedProject.code,
        projectId,
        ...diff,
      });
    }
    return readFlaggedProject(transaction, context, projectId);
  });
}

import {
  calculateFinancialPct,
  compareAmounts,
  DEFAULT_SITE_RADIUS_M,
  formatFinancialYear,
  getFinancialYear,
  getStartOfDay,
  getStatusForPhysicalPct,
  type CalendarDate,
  type ImportedValues,
} from '@kosmark/domain';
import { omit } from 'es-toolkit';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Caller } from '../../../Context';
import { createAuditEntry, type NewAuditEntry } from '../../audit';
import { buildNewProject, type NewProject, type StatusChange } from '../../projects';
import type { NewUpdate } from '../../updates';
import type { NewEntry, OpeningRecords } from './ImportStore';

export interface ImportOrigin extends Caller {
  fileName: string;
  asOfDate: CalendarDate;
}

export interface ImportedProject extends ImportedValues {
  id: string;
}

export function buildImportedProject(
  project: ImportedProject,
  { asOfDate, now }: ImportOrigin,
): NewProject {
  const { physicalPct, spentAmount, sanctionedCost } = project;
  const fields = {
    ...omit(project, ['rowNumber', 'spentUpToLastMarch', 'spentThisYear']),
    siteRadiusM: DEFAULT_SITE_RADIUS_M,
    alignmentPoints: [],
    milestones: [],
    assignedOfficerIds: [],
  };
  return {
    ...buildNewProject(fields, now),
    status: getStatusForPhysicalPct(physicalPct),
    physicalPct,
    spentAmount,
    financialPct: calculateFinancialPct(spentAmount, sanctionedCost),
    lastProgressAt: physicalPct > 0 ? getStartOfDay(asOfDate) : null,
  };
}

function buildUpdate(project: ImportedProject, origin: ImportOrigin): NewUpdate {
  const { actor, asOfDate, fileName, now } = origin;
  const effectiveAt = getStartOfDay(asOfDate);
  return {
    id: createTimeOrderedId(),
    projectId: project.id,
    authorId: actor.id,
    physicalPct: project.physicalPct,
    previousPhysicalPct: 0,
    remarks: `Imported from row ${project.rowNumber} of ${fileName}.`,
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    capturedAt: effectiveAt,
    receivedAt: now,
    effectiveAt,
    evidenceFlags: [],
    duplicatePhotos: [],
    attachmentIds: [],
    state: 'approved',
    returnReason: null,
    reviewerId: actor.id,
    reviewedAt: now,
    replacesUpdateId: null,
    replacedByUpdateId: null,
    commentCount: 0,
    isImported: true,
  };
}

function buildStatusChange({ projectId, physicalPct, effectiveAt }: NewUpdate): StatusChange {
  const status = getStatusForPhysicalPct(physicalPct);
  return { id: createTimeOrderedId(), projectId, status, remarks: null, effectiveAt };
}

function buildEntries(
  project: ImportedProject,
  { actor, asOfDate, now }: ImportOrigin,
): NewEntry[] {
  const year = getFinancialYear(asOfDate);
  const balances = [
    { amount: project.spentUpToLastMarch, date: `${year}-03-31`, refNo: `Up to March ${year}` },
    { amount: project.spentThisYear, date: asOfDate, refNo: `Year ${formatFinancialYear(year)}` },
  ];
  return balances
    .filter(({ amount }) => compareAmounts(amount, '0') > 0)
    .map(balance => ({
      ...balance,
      id: createTimeOrderedId(),
      projectId: project.id,
      type: 'running_bill',
      enteredBy: actor.id,
      isImported: true,
      createdAt: now,
      deletedAt: null,
    }));
}

function buildAuditEntry({ id, ...values }: ImportedProject, origin: ImportOrigin): NewAuditEntry {
  return createAuditEntry(origin, {
    action: 'import',
    entity: 'project',
    entityId: id,
    entityLabel: values.code,
    projectId: id,
    newValues: { ...values, fileName: origin.fileName, asOfDate: origin.asOfDate },
  });
}

export function buildOpeningRecords(
  projects: ImportedProject[],
  origin: ImportOrigin,
): OpeningRecords {
  const updates = projects
    .filter(project => project.physicalPct > 0)
    .map(project => buildUpdate(project, origin));
  return {
    updates,
    statusChanges: updates.map(buildStatusChange),
    entries: projects.flatMap(project => buildEntries(project, origin)),
    auditEntries: projects.map(project => buildAuditEntry(project, origin)),
  };
}

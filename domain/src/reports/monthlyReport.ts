import { groupBy } from 'es-toolkit/array';
import { getCalendarDate, type CalendarDate } from '../dates/calendar';
import type { Amount } from '../money/amount';
import { calculateFinancialPct, sumAmounts } from '../money/arithmetic';
import { calculateProjectTotals, type ProjectTotals } from '../portfolio/projectTotals';
import type { ProjectStatus } from '../projects/project';
import { getOriginalTerm, getTermOnDate } from '../projects/revisions';
import { isProjectFinished } from '../projects/status';
import {
  calculatePhysicalProgress,
  calculateSpending,
  getStatusOnDate,
  type PhysicalProgress,
  type Spending,
} from './monthEndState';
import type { ReportPeriod } from './reportPeriod';
import type { DatedRecords, MonthlyRecords, ReportProject } from './reportRecords';
import {
  listBudgetRemarks,
  listHindranceRemarks,
  listOrderRemarks,
  listStallRemarks,
} from './reportRemarks';

/** The figures of one project, one scheme or the whole report. */
export interface ReportFigures extends PhysicalProgress, Spending {
  originalCost: Amount;
  /** The sanction in force at the month's end, which is `originalCost` until it is revised. */
  revisedCost: Amount;
  /** Of `revisedCost`, without a cap. */
  financialPct: number;
}

export interface ReportRow
  extends
    ReportFigures,
    Pick<ReportProject, 'code' | 'name' | 'scheme' | 'contractor' | 'startDate'> {
  serial: number;
  officerNames: string[];
  originalTargetDate: CalendarDate;
  /** Null unless a time extension was ordered by the month's end. */
  extendedTargetDate: CalendarDate | null;
  status: ProjectStatus;
  remarks: string[];
}

export interface SchemeGroup {
  scheme: string;
  rows: ReportRow[];
  subtotal: ReportFigures;
}

export interface MonthlyReport {
  period: ReportPeriod;
  groups: SchemeGroup[];
  projectCount: number;
  total: ReportFigures;
}

type ProjectHistory = ReportProject & DatedRecords;

function joinRecords(records: MonthlyRecords): ProjectHistory[] {
  const approvals = groupBy(records.approvals, approval => approval.projectId);
  const entries = groupBy(records.entries, entry => entry.projectId);
  const statusChanges = groupBy(records.statusChanges, change => change.projectId);
  const hindrances = groupBy(records.hindrances, hindrance => hindrance.projectId);
  return records.projects.map(project => ({
    ...project,
    approvals: approvals[project.id] ?? [],
    entries: entries[project.id] ?? [],
    statusChanges: statusChanges[project.id] ?? [],
    hindrances: hindrances[project.id] ?? [],
  }));
}

/** A project can have started, or have records, long before it was entered. */
function hasExistedBy(project: ProjectHistory, date: CalendarDate): boolean {
  return (
    project.startDate <= date ||
    getCalendarDate(project.createdAt) <= date ||
    project.approvals.some(approval => getCalendarDate(approval.effectiveAt) <= date) ||
    project.entries.some(entry => entry.date <= date) ||
    project.hindrances.some(hindrance => hindrance.startDate <= date)
  );
}

function buildRow(project: ProjectHistory, serial: number, period: ReportPeriod): ReportRow {
  const { endDate } = period;
  const { code, name, scheme, contractor, startDate } = project;
  const progress = calculatePhysicalProgress(project.approvals, period);
  const spending = calculateSpending(project.entries, period);
  const statusOnDate = getStatusOnDate(
    project.statusChanges,
    progress.physicalPctThisMonth,
    endDate,
  );
  const revisedCost = getTermOnDate(project, 'revised_sanction', endDate);
  const originalTargetDate = getOriginalTerm(project, 'time_extension');
  const targetDate = getTermOnDate(project, 'time_extension', endDate);
  return {
    serial,
    code,
    name,
    scheme,
    contractor,
    officerNames: project.assignedOfficers.map(officer => officer.name),
    originalCost: getOriginalTerm(project, 'revised_sanction'),
    revisedCost,
    startDate,
    originalTargetDate,
    extendedTargetDate: targetDate === originalTargetDate ? null : targetDate,
    ...progress,
    ...spending,
    financialPct: calculateFinancialPct(spending.spentInAll, revisedCost),
    status: statusOnDate.status,
    remarks: [
      ...listStallRemarks(statusOnDate),
      ...(isProjectFinished(statusOnDate) ? [] : listHindranceRemarks(project.hindrances, endDate)),
      ...listBudgetRemarks(spending.spentInAll, revisedCost),
      ...listOrderRemarks(project.revisions, endDate),
    ],
  };
}

function calculateTotals(rows: ReportRow[], physicalField: keyof PhysicalProgress): ProjectTotals {
  return calculateProjectTotals(
    rows.map(row => ({
      sanctionedCost: row.revisedCost,
      spentAmount: row.spentInAll,
      physicalPct: row[physicalField],
    })),
  );
}

function sumFigures(rows: ReportRow[]): ReportFigures {
  const totals = calculateTotals(rows, 'physicalPctThisMonth');
  return {
    originalCost: sumAmounts(rows.map(row => row.originalCost)),
    revisedCost: totals.sanctionedCost,
    physicalPctLastMonth: calculateTotals(rows, 'physicalPctLastMonth').physicalPct,
    physicalPctThisMonth: totals.physicalPct,
    spentUpToLastMarch: sumAmounts(rows.map(row => row.spentUpToLastMarch)),
    spentThisYear: sumAmounts(rows.map(row => row.spentThisYear)),
    spentThisMonth: sumAmounts(rows.map(row => row.spentThisMonth)),
    spentInAll: totals.spentAmount,
    financialPct: totals.financialPct,
  };
}

/** `groupBy` would move a numeric scheme such as `5054` out of the order of `rows`. */
function groupRowsByScheme(rows: ReportRow[]): SchemeGroup[] {
  return [...new Set(rows.map(row => row.scheme))].map(scheme => {
    const schemeRows = rows.filter(row => row.scheme === scheme);
    return { scheme, rows: schemeRows, subtotal: sumFigures(schemeRows) };
  });
}

/** Rows are sorted by scheme and then by code, with `RD/9` before `RD/10`. */
export function buildMonthlyReport(records: MonthlyRecords, period: ReportPeriod): MonthlyReport {
  const collator = new Intl.Collator('en', { numeric: true });
  const rows = joinRecords(records)
    .filter(project => hasExistedBy(project, period.endDate))
    .sort(
      (left, right) =>
        collator.compare(left.scheme, right.scheme) || collator.compare(left.code, right.code),
    )
    .map((project, index) => buildRow(project, index + 1, period));
  return {
    period,
    groups: groupRowsByScheme(rows),
    projectCount: rows.length,
    total: sumFigures(rows),
  };
}

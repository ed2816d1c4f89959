import { buildMonthlyReport } from '../monthlyReport';
import { getReportPeriod } from '../reportPeriod';

export function buildProject(overrides = {}) {
  return {
    id: 'project',
    code: 'RD/1',
    name: 'Widening of Wai–Pachwad road',
    scheme: 'State Road Fund',
    contractor: null,
    assignedOfficers: [],
    sanctionedCost: '10000000.00',
    startDate: '2026-01-01',
    targetDate: '2026-12-31',
    revisions: [],
    createdAt: '2026-01-01T06:00:00.000Z',
    ...overrides,
  };
}

export function buildApproval(date, physicalPct, overrides = {}) {
  const effectiveAt = `${date}T06:00:00.000Z`;
  return { projectId: 'project', physicalPct, effectiveAt, isImported: false, ...overrides };
}

export function buildEntry(date, amount, overrides = {}) {
  return {
    projectId: 'project',
    date,
    amount,
    type: 'running_bill',
    isImported: false,
    ...overrides,
  };
}

export function buildStatusChange(date, status, remarks = null) {
  return { projectId: 'project', status, remarks, effectiveAt: `${date}T06:00:00.000Z` };
}

export function buildHindrance(startDate, clearedDate) {
  return { projectId: 'project', cause: 'land', startDate, clearedDate, remarks: 'Two plots.' };
}

export function buildReport(month, records = {}) {
  const defaults = {
    projects: [buildProject()],
    approvals: [],
    entries: [],
    statusChanges: [],
    hindrances: [],
  };
  return buildMonthlyReport({ ...defaults, ...records }, getReportPeriod(month));
}

export function buildFirstRow(month, records) {
  return buildReport(month, records).groups[0].rows[0];
}

import type { FlaggedProject } from '../../projects/attentionFlags';

export function buildProject(overrides: Partial<FlaggedProject> = {}): FlaggedProject {
  return {
    id: 'project',
    code: 'RD/2026/014',
    name: 'Widening of Wai–Pachwad road',
    workType: 'road',
    scheme: 'State Road Fund',
    contractor: 'Sahyadri Constructions',
    sanctionedCost: '1000.00',
    startDate: '2026-07-01',
    targetDate: '2027-04-30',
    lat: 17.9,
    lng: 73.9,
    siteRadiusM: 300,
    alignmentPoints: [],
    milestones: [],
    revisions: [],
    assignedOfficerIds: ['anil'],
    assignedOfficers: [{ id: 'anil', name: 'Anil Patil' }],
    status: 'in_progress',
    stalledAt: null,
    stallRemarks: null,
    physicalPct: 0,
    financialPct: 0,
    spentAmount: '0.00',
    lastProgressAt: null,
    pendingUpdateCount: 0,
    openHindranceCauses: [],
    attentionFlags: [],
    version: 1,
    createdAt: '2026-07-01T04:00:00.000Z',
    updatedAt: '2026-07-01T04:00:00.000Z',
    ...overrides,
  };
}

export function listIds(projects: { id: string }[]): string[] {
  return projects.map(project => project.id);
}

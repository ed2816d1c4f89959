import {
  getCalendarDate,
  type CreateFinancialEntryInput,
  type FinancialEntry,
} from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './startTestServer';
import { requireSuccess } from './TestClient';

/** A running bill of ₹30 lakh, dated today. */
export function buildEntryInput(
  project: { id: string },
  overrides: Partial<CreateFinancialEntryInput> = {},
): CreateFinancialEntryInput {
  return {
    id: randomUUID(),
    projectId: project.id,
    date: getCalendarDate(Date.now()),
    amount: '3000000',
    type: 'running_bill',
    refNo: 'RA-1',
    ...overrides,
  };
}

export function createTestEntry(
  officeUser: TestUser,
  project: { id: string },
  overrides: Partial<CreateFinancialEntryInput> = {},
): Promise<FinancialEntry> {
  return requireSuccess(
    officeUser.api.post<FinancialEntry>('/financial-entries', buildEntryInput(project, overrides)),
  );
}

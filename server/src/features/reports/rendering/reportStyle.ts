import { formatDateTime, ROLE_LABELS } from '@kosmark/domain';
import type { ReportOrigin } from '../application/ReportTask';

export const DEPARTMENT_NAME = 'Roads and Buildings Department';
export const SIGNATURE_LABELS = ['Prepared by', 'Checked by', 'Executive Engineer'];

/** Fills are pale, so that a report also reads well from a monochrome printer. */
export const COLORS = {
  text: '#0F172A',
  secondaryText: '#475569',
  border: '#B6C2D2',
  headerFill: '#E2E8F0',
  subtleFill: '#F1F5F9',
  accent: '#1D4ED8',
  accentFill: '#DBEAFE',
  financial: '#0F766E',
  danger: '#B91C1C',
};

export function formatOrigin({ requester, createdAt }: ReportOrigin): string {
  const role = ROLE_LABELS[requester.role];
  return `Generated in Kosmark on ${formatDateTime(createdAt)} by ${requester.name} (${role})`;
}

import {
  calculateLineLength,
  coordinatesSchema,
  ENTRY_TYPE_LABELS,
  EVIDENCE_FLAG_LABELS,
  evidenceFlagSchema,
  formatDate,
  formatDateTime,
  formatDistance,
  formatFileSize,
  formatRupees,
  HINDRANCE_CAUSE_LABELS,
  milestoneSchema,
  PROJECT_STATUS_LABELS,
  REVISION_KIND_LABELS,
  revisionSchema,
  ROLE_LABELS,
  WORK_TYPE_LABELS,
  type AuditEntry,
  type Revision,
  type UserReference,
} from '@kosmark/domain';
import { capitalize } from 'es-toolkit/string';
import { z } from 'zod';

export interface FieldChange {
  label: string;
  /** Empty when the field had no value. */
  previousText: string;
  newText: string;
}

interface AuditField {
  label: string;
  formatValue: (value: unknown, users: UserReference[]) => string;
}

function defineField<Value>(
  label: string,
  schema: z.ZodType<Value>,
  formatValue: (value: Value, users: UserReference[]) => string = String,
): AuditField {
  return {
    label,
    formatValue(value, users) {
      const result = schema.safeParse(value);
      return result.success ? formatValue(result.data, users) : '';
    },
  };
}

function defineListField<Item>(
  label: string,
  itemSchema: z.ZodType<Item>,
  formatItem: (item: Item, users: UserReference[]) => string,
): AuditField {
  return defineField(label, z.array(itemSchema), (items, users) =>
    items.map(item => formatItem(item, users)).join('\n'),
  );
}

function defineEnumField(label: string, valueLabels: Record<string, string>): AuditField {
  return defineField(label, z.string(), value => valueLabels[value] ?? '');
}

function formatRevision({ kind, orderNo, orderDate }: Revision): string {
  return `${REVISION_KIND_LABELS[kind]} ${orderNo}, ${formatDate(orderDate)}`;
}

/** In display order. Fields that hold only internal ids are not shown. */
const AUDIT_FIELDS: Record<string, AuditField> = {
  code: defineField('Code', z.string()),
  name: defineField('Name', z.string()),
  email: defineField('Email', z.string()),
  role: defineEnumField('Role', ROLE_LABELS),
  active: defineField('Account', z.boolean(), isActive => (isActive ? 'Enabled' : 'Disabled')),
  workType: defineEnumField('Work type', WORK_TYPE_LABELS),
  scheme: defineField('Scheme', z.string()),
  contractor: defineField('Contractor', z.string()),
  sanctionedCost: defineField('Sanctioned cost', z.string(), formatRupees),
  spentAmount: defineField('Spent', z.string(), formatRupees),
  cause: defineEnumField('Cause', HINDRANCE_CAUSE_LABELS),
  startDate: defineField('Start date', z.string(), formatDate),
  targetDate: defineField('Target date', z.string(), formatDate),
  clearedDate: defineField('Cleared on', z.string(), formatDate),
  revisions: defineField('Orders', z.array(revisionSchema), revisions =>
    revisions.map(formatRevision).reverse().join('\n'),
  ),
  milestones: defineListField(
    'Milestones',
    milestoneSchema,
    ({ name, date, cumulativePct }) => `${name}: ${cumulativePct}% by ${formatDate(date)}`,
  ),
  assignedOfficerIds: defineListField(
    'Officers',
    z.string(),
    (id, users) => users.find(user => user.id === id)?.name ?? 'An officer',
  ),
  lat: defineField('Latitude', z.number()),
  lng: defineField('Longitude', z.number()),
  siteRadiusM: defineField('Site radius', z.number(), radiusM => `${radiusM} m`),
  alignmentPoints: defineField(
    'Alignment',
    z.array(coordinatesSchema).min(2),
    points => `${points.length} points, ${formatDistance(calculateLineLength(points))}`,
  ),
  physicalPct: defineField('Physical progress', z.number(), pct => `${pct}%`),
  status: defineEnumField('Project status', PROJECT_STATUS_LABELS),
  stallRemarks: defineField('Reason for stalling', z.string()),
  overrideLowerPct: defineField(
    'Lower percentage',
    z.literal(true),
    () => 'Allowed by the reviewer',
  ),
  returnReason: defineField('Reason for returning', z.string()),
  state: defineField('Update status', z.string(), capitalize),
  remarks: defineField('Remarks', z.string()),
  capturedAt: defineField('Captured', z.string(), formatDateTime),
  distanceM: defineField('Distance from site', z.number(), formatDistance),
  evidenceFlags: defineListField('Flags', evidenceFlagSchema, flag => EVIDENCE_FLAG_LABELS[flag]),
  attachmentIds: defineField('Files', z.array(z.string()), ids => String(ids.length)),
  type: defineEnumField('Type', ENTRY_TYPE_LABELS),
  amount: defineField('Amount', z.string(), formatRupees),
  date: defineField('Date', z.string(), formatDate),
  refNo: defineField('Reference number', z.string()),
  fileName: defineField('File', z.string()),
  rowNumber: defineField('Row in the file', z.number()),
  sizeBytes: defineField('Size', z.number(), formatFileSize),
  text: defineField('Comment', z.string()),
};

/** `users` supply the names of assigned officers. */
export function listFieldChanges(
  { previousValues, newValues }: Pick<AuditEntry, 'previousValues' | 'newValues'>,
  users: UserReference[],
): FieldChange[] {
  const changedValues = { ...previousValues, ...newValues };
  return Object.entries(AUDIT_FIELDS)
    .filter(([name]) => name in changedValues)
    .map(([name, { label, formatValue }]) => ({
      label,
      previousText: formatValue(previousValues?.[name], users),
      newText: formatValue(newValues?.[name], users),
    }))
    .filter(change => change.previousText || change.newText);
}

import type {
  Coordinates,
  EntryType,
  HindranceCause,
  Milestone,
  ProjectStatus,
  Revision,
  WorkType,
} from '@kosmark/domain';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { isoTimestamp, MONEY_COLUMN_OPTIONS } from './columnTypes';

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey(),
    code: text().notNull(),
    normalizedCode: text().notNull().unique('projects_normalized_code_unique'),
    name: text().notNull(),
    workType: text().$type<WorkType>().notNull(),
    scheme: text().notNull(),
    contractor: text(),
    sanctionedCost: numeric(MONEY_COLUMN_OPTIONS).notNull(),
    startDate: date().notNull(),
    targetDate: date().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    siteRadiusM: integer().notNull(),
    alignmentPoints: jsonb().$type<Coordinates[]>().notNull(),
    milestones: jsonb().$type<Milestone[]>().notNull(),
    revisions: jsonb().$type<Revision[]>().notNull(),
    assignedOfficerIds: uuid().array().notNull(),
    status: text().$type<ProjectStatus>().notNull(),
    stalledAt: isoTimestamp(),
    stallRemarks: text(),
    physicalPct: integer().notNull(),
    financialPct: doublePrecision().notNull(),
    spentAmount: numeric(MONEY_COLUMN_OPTIONS).notNull(),
    lastProgressAt: isoTimestamp(),
    pendingUpdateCount: integer().notNull(),
    openHindranceCauses: jsonb().$type<HindranceCause[]>().notNull(),
    version: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [
    index('projects_updated_at_index').on(table.updatedAt, table.id),
    index('projects_officers_index').using('gin', table.assignedOfficerIds),
  ],
);

export const statusChanges = pgTable(
  'status_changes',
  {
    id: uuid().primaryKey(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    status: text().$type<ProjectStatus>().notNull(),
    remarks: text(),
    effectiveAt: isoTimestamp().notNull(),
  },
  table => [index('status_changes_project_index').on(table.projectId, table.effectiveAt)],
);

export const financialEntries = pgTable(
  'financial_entries',
  {
    id: uuid().primaryKey(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    date: date().notNull(),
    amount: numeric(MONEY_COLUMN_OPTIONS).notNull(),
    type: text().$type<EntryType>().notNull(),
    refNo: text().notNull(),
    enteredBy: uuid()
      .notNull()
      .references(() => users.id),
    isImported: boolean().notNull(),
    createdAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
  },
  table => [
    index('financial_entries_project_index').on(table.projectId, table.date, table.id),
    index('financial_entries_date_index').on(table.date, table.id),
  ],
);

export const hindrances = pgTable(
  'hindrances',
  {
    id: uuid().primaryKey(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    cause: text().$type<HindranceCause>().notNull(),
    startDate: date().notNull(),
    clearedDate: date(),
    remarks: text().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: isoTimestamp().notNull(),
  },
  table => [index('hindrances_project_index').on(table.projectId, table.startDate, table.id)],
);

export type {
  EntryChanges,
  EntryFilter,
  FinancialEntryStore,
  StoredEntry,
} from './application/FinancialEntryStore';
export { createPostgresFinancialEntryStore } from './infrastructure/createPostgresFinancialEntryStore';
export { registerFinanceRoutes } from './routes';

export { useFinanceTab } from './hooks/useFinanceTab';
export { prefetchFinance } from './infrastructure/financeApi';
export { FinancialEntryFormScreen } from './screens/FinancialEntryFormScreen';

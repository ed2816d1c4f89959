export { useOverviewRows } from './hooks/useOverviewRows';
export { prefetchProgressHistory } from './infrastructure/overviewApi';

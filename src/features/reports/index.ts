export { ShareProjectReportButton } from './components/ShareProjectReportButton';
export { MonthlyReportScreen } from './screens/MonthlyReportScreen';

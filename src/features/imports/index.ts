export { ImportProjectsScreen } from './screens/ImportProjectsScreen';

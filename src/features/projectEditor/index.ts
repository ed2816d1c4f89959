export { ProjectAdminActions } from './components/ProjectAdminActions';
export { ProjectEditorScreen } from './screens/ProjectEditorScreen';

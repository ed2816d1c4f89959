export { ATTENTION_FLAG_STYLES, AttentionChip } from './components/AttentionChip';
export { ProjectFilters } from './components/ProjectFilters';
export { ProjectGuard } from './components/ProjectGuard';
export { StatusChip } from './components/StatusChip';
export { WORK_TYPE_ICONS } from './components/workTypeIcons';
export { useProject, useProjects } from './hooks/useProjects';
export { ProjectListScreen } from './screens/ProjectListScreen';

export { buildNewProject } from './application/createProject';
export {
  assertProjectOpen,
  getProjectScope,
  getReadableProject,
  lockReadableProject,
} from './application/projectAccess';
export { createDuplicateCodeError } from './application/projectErrors';
export type {
  NewProject,
  ProjectScope,
  ProjectStore,
  StatusChange,
} from './application/ProjectStore';
export {
  publishProjectEvent,
  recordStatusChange,
  saveProjectChanges,
} from './application/saveProjectChanges';
export {
  createPostgresProjectStore,
  getScopeCondition,
  PROJECT_COLUMNS,
} from './infrastructure/createPostgresProjectStore';
export { registerProjectRoutes } from './routes';

export { buildNewProject } from './application/createProject';
export {
  assertProjectOpen,
  getListScope,
  getReadableProject,
  isProjectReadable,
  lockReadableProject,
  lockReadableRecord,
} from './application/projectAccess';
export { createDuplicateCodeError } from './application/projectErrors';
export type { NewProject, ProjectStore, StatusChange } from './application/ProjectStore';
export { publishProjectEvent } from './application/publishProjectEvent';
export { recordStatusChange } from './application/recordStatusChange';
export { incrementProjectVersion, saveProjectChanges } from './application/saveProjectChanges';
export {
  createPostgresProjectStore,
  PROJECT_COLUMNS,
} from './infrastructure/createPostgresProjectStore';
export { registerProjectRoutes } from './routes';

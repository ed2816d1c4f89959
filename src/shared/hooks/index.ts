export { useApiMutation } from './useApiMutation';
export {
  useApiList,
  useApiQuery,
  usePagedApiQuery,
  type ListState,
  type NextPage,
  type QueryState,
} from './useApiQuery';
export { useAsyncAction, type ActionState, type AsyncAction } from './useAsyncAction';
export { useCurrentTime } from './useCurrentTime';
export { useCurrentUser } from './useCurrentUser';
export { useIsOnline } from './useIsOnline';
export { isFreshFix, useLocationFix, watchFreshFixes } from './useLocationFix';
export { useMediaFile } from './useMediaFile';
export { isPermissionGranted, usePermission } from './usePermission';
export { useRecordMutation, type RecordMutation } from './useRecordMutation';
export { useRequestedPermission } from './useRequestedPermission';
export { ContainerContext, useService } from './useService';
export { useSync } from './useSync';
export { useToday } from './useToday';

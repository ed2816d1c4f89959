export { createUserOption } from './components/createUserOption';
export { UsersPlaceholder } from './components/UsersPlaceholder';
export { useUsers } from './hooks/useUsers';
export { AssignProjectsScreen } from './screens/AssignProjectsScreen';
export { TransferProjectsScreen } from './screens/TransferProjectsScreen';
export { UserDetailScreen } from './screens/UserDetailScreen';
export { UserFormScreen } from './screens/UserFormScreen';
export { UserListScreen } from './screens/UserListScreen';

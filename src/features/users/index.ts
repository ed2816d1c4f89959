export { createUserOption } from './components/createUserOption';
export { useUsers } from './hooks/useUsers';
export { TransferProjectsScreen } from './screens/TransferProjectsScreen';
export { UserDetailScreen } from './screens/UserDetailScreen';
export { UserFormScreen } from './screens/UserFormScreen';
export { UserListScreen } from './screens/UserListScreen';

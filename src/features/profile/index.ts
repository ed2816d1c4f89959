export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { ProfileScreen } from './screens/ProfileScreen';

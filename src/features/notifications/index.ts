export { NotificationBell } from './components/NotificationBell';
export { NotificationsScreen } from './screens/NotificationsScreen';

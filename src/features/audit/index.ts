export { AuditLogScreen } from './screens/AuditLogScreen';

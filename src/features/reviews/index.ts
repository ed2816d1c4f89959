export { usePendingUpdateCount } from './hooks/usePendingUpdateCount';
export { ReviewQueueScreen } from './screens/ReviewQueueScreen';
export { ReviewUpdateScreen } from './screens/ReviewUpdateScreen';

export { AddUpdateButton } from './components/AddUpdateButton';
export { CorrectAndResendButton } from './components/CorrectAndResendButton';
export { useInterruptedDraft } from './hooks/useInterruptedDraft';
export { useCanAddUpdate, useCanCorrectUpdate } from './hooks/useUpdatePermissions';
export { UpdateFormScreen } from './screens/UpdateFormScreen';

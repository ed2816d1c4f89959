export { AddUpdateButton } from './components/AddUpdateButton';
export { CorrectAndResendButton } from './components/CorrectAndResendButton';
export { useInterruptedDraft } from './hooks/useInterruptedDraft';
export { useCanAddUpdate } from './hooks/useCanAddUpdate';
export { UpdateFormScreen } from './screens/UpdateFormScreen';

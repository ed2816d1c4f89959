import { useAppNavigation } from '../../navigation';
import { useToast } from '../feedback/Toast';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Guards unsaved input, and returns the function that closes the form after a successful write. */
export function useFormExit(hasUnsavedInput: boolean): (toastMessage: string) => void {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { skipConfirmation } = useDiscardConfirmation(hasUnsavedInput);

  return function closeForm(toastMessage) {
    showToast(toastMessage);
    skipConfirmation();
    // The user can leave the form before a slow write completes.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

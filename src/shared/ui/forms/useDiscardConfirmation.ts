import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../../navigation';
import { useConfirmation } from '../sheets/Confirmation';

interface DiscardConfirmation {
  /** Call after saving and before navigating away. */
  skipConfirmation: () => void;
}

/** Asks before the close button, the back button or a swipe leaves a form with unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): DiscardConfirmation {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isSkippedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSkippedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return {
    skipConfirmation: () => {
      isSkippedRef.current = true;
    },
  };
}

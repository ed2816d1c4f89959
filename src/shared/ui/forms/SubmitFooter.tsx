import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useIsOnline, type ActionState } from '../../hooks';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Notice } from '../feedback/Notice';
import { useIsKeyboardVisible } from '../layout/useIsKeyboardVisible';
import { Button, type Action } from '../primitives/Button';
import { Text } from '../primitives/Text';

/** Says that a write needs a connection or, when online, why the last one failed. */
export function WriteNotice({ error }: { error: unknown }): ReactElement {
  const isOnline = useIsOnline();
  // With large text, the full sentence and the keyboard would leave no room for the field.
  const offlineMessage = useIsKeyboardVisible()
    ? 'You are offline.'
    : 'You are offline. Connect to save; what you entered stays here.';
  return isOnline ? (
    <ErrorNotice error={error} />
  ) : (
    <Notice tone="warning" icon={CloudOff} message={offlineMessage} />
  );
}

/** Says why the user may no longer make a write. */
export function RefusalNotice({ message }: { message: string }): ReactElement {
  return <Notice tone="warning" icon={Lock} message={message} />;
}

/** Points to invalid fields, because they can be scrolled out of view. */
export function FieldErrorPrompt(): ReactElement {
  return (
    <Text size="label" weight="medium" color="danger" className="text-center">
      Check the fields marked in red.
    </Text>
  );
}

interface SubmitFooterProps extends Action {
  mutation: ActionState;
  /** The `formState.errors` of the form. */
  fieldErrors?: object;
  /** Why the user may no longer make this write. It disables the button. */
  refusalMessage?: string | null;
}

/** The footer of a form that writes to the server. */
export function SubmitFooter({
  mutation,
  fieldErrors = {},
  refusalMessage,
  ...action
}: SubmitFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  if (refusalMessage) {
    return (
      <>
        <RefusalNotice message={refusalMessage} />
        <Button {...action} isDisabled />
      </>
    );
  }
  return (
    <>
      {hasFieldErrors && isOnline ? <FieldErrorPrompt /> : <WriteNotice error={mutation.error} />}
      <Button {...action} isBusy={mutation.isPending} isDisabled={!isOnline} />
    </>
  );
}

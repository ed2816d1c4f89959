import type { User } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { Button, ScrollBody, Sheet, SubmitFooter, Text } from '../../../shared/ui';
import { usePasswordReset } from '../hooks/usePasswordReset';
import { CredentialsCard } from './CredentialsCard';
import { TemporaryPasswordField } from './TemporaryPasswordField';

export function ResetPasswordSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactElement {
  const { form, mutation, issuedPassword, submitForm } = usePasswordReset(user.id);

  if (issuedPassword) {
    return (
      <Sheet
        title="Password reset"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <ScrollBody>
          <CredentialsCard email={user.email} password={issuedPassword} />
        </ScrollBody>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Reset the password of ${user.name}?`}
      onClose={onClose}
      footer={<SubmitFooter label="Set this password" mutation={mutation} onPress={submitForm} />}
    >
      <ScrollBody>
        <Text color="secondary">This unlocks the account and signs it out on every phone.</Text>
        <TemporaryPasswordField form={form} name="password" />
      </ScrollBody>
    </Sheet>
  );
}

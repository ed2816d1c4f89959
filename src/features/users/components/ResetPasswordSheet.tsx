import { resetPasswordSchema, userSchema, type User } from '@kosmark/domain';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../../shared/hooks';
import { Button, ScrollBody, Sheet, SubmitFooter, Text, useZodForm } from '../../../shared/ui';
import { generatePassword } from '../application/generatePassword';
import { CredentialsCard } from './CredentialsCard';
import { TemporaryPasswordField } from './TemporaryPasswordField';

export function ResetPasswordSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactElement {
  const [suggestedPassword] = useState(generatePassword);
  const [issuedPassword, setIssuedPassword] = useState<string | null>(null);
  const form = useZodForm(resetPasswordSchema, { password: suggestedPassword });
  const mutation = useApiMutation({
    sendRequest: (api, input: { password: string }) =>
      api.post(`/users/${user.id}/password`, userSchema, input),
    change: { entity: 'user', id: user.id },
    onSuccess: (_user, { password }) => setIssuedPassword(password),
  });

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
      footer={
        <SubmitFooter
          label="Set this password"
          mutation={mutation}
          onPress={form.handleSubmit(mutation.runAction)}
        />
      }
    >
      <ScrollBody>
        <Text color="secondary">This unlocks the account and signs it out on every phone.</Text>
        <TemporaryPasswordField form={form} name="password" />
      </ScrollBody>
    </Sheet>
  );
}

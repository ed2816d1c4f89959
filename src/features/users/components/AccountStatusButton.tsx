import { userSchema, type User } from '@kosmark/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Button,
  formatCount,
  ScrollBody,
  Sheet,
  Text,
  useErrorToast,
  useToast,
} from '../../../shared/ui';

export function AccountStatusButton({
  user,
  projectCount,
}: {
  user: User;
  projectCount: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isPending } = useApiMutation({
    sendRequest: (api, input: { isActive: boolean; shouldTransfer?: boolean }) =>
      api.patch(`/users/${user.id}`, userSchema, { active: input.isActive }),
    change: { entity: 'user', id: user.id },
    onSuccess: (_user, { isActive, shouldTransfer }) => {
      showToast(`${user.name} ${isActive ? 'can sign in again' : 'can no longer sign in'}`);
      if (shouldTransfer) {
        navigation.navigate('TransferProjects', { userId: user.id });
      }
    },
    onError: showError,
  });

  function disableAccount(shouldTransfer: boolean): Promise<void> {
    setIsConfirming(false);
    return runAction({ isActive: false, shouldTransfer });
  }

  if (!user.active) {
    return (
      <Button
        icon={UserCheck}
        label="Enable account"
        isBusy={isPending}
        onPress={() => runAction({ isActive: true })}
      />
    );
  }
  const hasProjects = projectCount > 0;
  return (
    <>
      <Button
        variant="outline-danger"
        icon={UserX}
        label="Disable account"
        isBusy={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={`Disable ${user.name}?`}
          onClose={() => setIsConfirming(false)}
          footer={
            <>
              {hasProjects && (
                <Button
                  variant="destructive"
                  label={`Disable and transfer ${formatCount(projectCount, 'project')}`}
                  onPress={() => disableAccount(true)}
                />
              )}
              <Button
                variant={hasProjects ? 'outline-danger' : 'destructive'}
                label={hasProjects ? 'Disable only' : 'Disable'}
                onPress={() => disableAccount(false)}
              />
              <Button variant="outline" label="Cancel" onPress={() => setIsConfirming(false)} />
            </>
          }
        >
          <ScrollBody>
            <Text color="secondary">
              The account is signed out at once. Its records stay, and you can enable it again.
            </Text>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}

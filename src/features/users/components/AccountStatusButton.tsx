import type { User } from '@kosmark/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { Button, formatCount, ScrollBody, Sheet, Text } from '../../../shared/ui';
import { useAccountStatus } from '../hooks/useAccountStatus';

export function AccountStatusButton({
  user,
  projectCount,
}: {
  user: User;
  projectCount: number;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isPending } = useAccountStatus(user);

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

import type { Credentials } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Overline, Text } from '../../../shared/ui';

export function CredentialsCard({ email, password }: Credentials): ReactElement {
  return (
    <>
      <Text color="secondary">
        Give the user these details now. The password is not shown again.
      </Text>
      <View className="gap-1 rounded-2xl bg-muted p-4">
        <Overline text="Email" />
        <Text selectable weight="medium" className="pb-2">
          {email}
        </Text>
        <Overline text="Password" />
        <Text selectable size="display" weight="bold">
          {password}
        </Text>
      </View>
    </>
  );
}

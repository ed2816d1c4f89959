import { ROLE_LABELS, type User } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Chip } from './Chip';
import { Text } from './Text';

export function UserHeading({ user }: { user: User }): ReactElement {
  return (
    <Card className="items-center gap-2.5">
      <Avatar isLarge name={user.name} />
      <View className="self-stretch">
        <Text role="heading" size="heading" weight="bold" className="text-center">
          {user.name}
        </Text>
        <Text size="detail" color="secondary" className="text-center">
          {user.email}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Chip tone="info" label={ROLE_LABELS[user.role]} />
        {!user.active && <Chip tone="danger" label="Disabled" />}
      </View>
    </Card>
  );
}

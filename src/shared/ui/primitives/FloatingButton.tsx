import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** For a tab screen. Its list needs `hasFloatingButton`, so that the last row stays reachable. */
export function FloatingButton({ icon, label, onPress }: Required<Action>): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-2 rounded-2xl bg-primary px-5 shadow-lg active:opacity-80"
    >
      <Icon icon={icon} color="on-primary" />
      <Text weight="semibold" color="on-primary">
        {label}
      </Text>
    </Pressable>
  );
}

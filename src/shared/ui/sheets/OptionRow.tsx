import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** What a search of the options matches. Defaults to `label`. */
  searchText?: string;
}

interface OptionRowProps extends Omit<Option<string>, 'value' | 'searchText'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  role,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-muted"
    >
      {leading}
      <View className="flex-1">
        <Text weight="medium" numberOfLines={3}>
          {label}
        </Text>
        {description ? (
          <Text size="label" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={clsx(
          'h-[22px] w-[22px] items-center justify-center',
          role === 'radio' ? 'rounded-full' : 'rounded-md',
          isSelected ? 'bg-primary' : 'border-[1.5px] border-secondary',
        )}
      >
        {isSelected && <Icon icon={Check} size={15} color="on-primary" />}
      </View>
    </Pressable>
  );
}

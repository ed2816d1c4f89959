import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import type { Action } from './Button';
import { Icon } from './Icon';

interface IconButtonProps extends Required<Action> {
  color?: ColorToken;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** `children` is drawn over the icon, for a badge. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  isBusy = false,
  isDisabled = false,
  children,
}: PropsWithChildren<IconButtonProps>): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full active:bg-muted',
        isDisabled && 'opacity-50',
      )}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} size={22} color={color} />
      )}
      {children}
    </Pressable>
  );
}

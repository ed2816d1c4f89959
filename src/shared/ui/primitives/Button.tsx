import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const FILLED_CLASSES = 'min-h-[52px] rounded-[14px] px-4 py-2';
const OUTLINED_CLASSES = 'min-h-12 rounded-[14px] border border-border bg-card px-3 py-2';

const VARIANTS = {
  primary: { className: `${FILLED_CLASSES} bg-primary`, color: 'on-primary', size: 'title' },
  destructive: {
    className: `${FILLED_CLASSES} bg-destructive`,
    color: 'on-primary',
    size: 'title',
  },
  outline: { className: OUTLINED_CLASSES, color: 'foreground', size: 'body' },
  'outline-danger': { className: OUTLINED_CLASSES, color: 'danger', size: 'body' },
  link: { className: 'min-h-12 min-w-12', color: 'info', size: 'detail' },
} as const;

export interface Action {
  label: string;
  icon?: IconComponent;
  /** May return a promise, which must not reject. */
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Set it when `label` alone does not name the object, as with `Retry` in a list. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { color, size, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text size={size} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

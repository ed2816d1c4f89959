import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const SIZE_CLASSES = {
  caption: 'text-caption',
  label: 'text-label',
  detail: 'text-detail',
  body: 'text-body',
  title: 'text-title',
  navigation: 'text-navigation',
  heading: 'text-heading',
  display: 'text-display tracking-[-0.4px]',
  hero: 'text-hero tracking-[-0.6px]',
};

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  background: 'text-background',
  'on-primary': 'text-on-primary',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  accent: 'text-accent',
};

type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

/** `className` is for layout only. A nested `Text` does not inherit size, weight or colour. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={clsx(
        'font-inter',
        SIZE_CLASSES[size],
        WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}

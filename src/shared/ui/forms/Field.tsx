import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { FieldError } from './FieldError';

interface FieldLayoutProps {
  label: string;
  /** Shown opposite the label, such as `71 / 1000`. */
  counter?: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

/** A label above `children`, and a hint or an error beneath. */
export function Field({
  label,
  counter,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldLayoutProps>): ReactElement {
  return (
    <View className="gap-1.5 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text size="detail" weight="semibold" className="shrink">
          {label}
        </Text>
        {counter ? (
          <Text size="caption" color="secondary">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text size="label" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getInputFrameClasses(hasError: boolean, isFocused = false): string {
  const validBorderClass = isFocused ? 'border-physical' : 'border-border';
  return clsx(
    'min-h-[50px] flex-row items-center gap-2.5 rounded-xl border bg-card pl-3.5',
    hasError ? 'border-danger' : validBorderClass,
  );
}

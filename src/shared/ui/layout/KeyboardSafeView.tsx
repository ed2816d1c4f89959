import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/**
 * Fills the window, and keeps `children` below the status bar and above the keyboard.
 * `children` add the bottom inset themselves; the keyboard covers it.
 */
export function KeyboardSafeView({
  className,
  children,
}: PropsWithChildren<{ className: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className={clsx('flex-1', className)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

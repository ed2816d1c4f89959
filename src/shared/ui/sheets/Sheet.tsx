import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';

interface SheetProps {
  title: string;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** For content that fills the space it is given, such as a map. */
  isFullHeight?: boolean;
  onClose: () => void;
}

/**
 * A bottom sheet, open while it is mounted. Content that can overflow needs its own scroll view.
 * iOS presents one modal at a time, so a second sheet must be a descendant of the first.
 */
export function Sheet({
  title,
  footer,
  isFullHeight = false,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeProvider colorScheme={colorScheme}>
        <KeyboardSafeView className="bg-black/50">
          <Pressable
            aria-hidden
            onPress={onClose}
            className={clsx('min-h-6', !isFullHeight && 'flex-1')}
          />
          <View
            onAccessibilityEscape={onClose}
            className={clsx('rounded-t-3xl bg-card', isFullHeight ? 'flex-1' : 'shrink')}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5 pt-2.5">
              <Text
                role="heading"
                size="heading"
                weight="bold"
                numberOfLines={3}
                maxFontSizeMultiplier={1.5}
                className="flex-1 py-2"
              >
                {title}
              </Text>
              <IconButton icon={X} label="Close" color="secondary" onPress={onClose} />
            </View>
            {children}
            <View className="gap-2 px-4 py-3">{footer}</View>
          </View>
        </KeyboardSafeView>
      </ThemeProvider>
    </Modal>
  );
}

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { KeyboardSafeView } from './KeyboardSafeView';

interface StackScreenProps {
  title: string;
  /** Shows a close button instead of the back arrow. */
  isForm?: boolean;
  headerRight?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function StackScreen({
  title,
  isForm = false,
  headerRight,
  footer,
  children,
}: PropsWithChildren<StackScreenProps>): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeView className="bg-background">
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        <IconButton
          icon={isForm ? X : ArrowLeft}
          label={isForm ? 'Close form' : 'Back'}
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          size="navigation"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {title}
        </Text>
        <View className="flex-row items-center">{headerRight}</View>
      </View>
      <View className="flex-1">{children}</View>
      <View
        className={footer ? 'border-t border-border bg-card' : 'bg-background'}
        style={{ paddingBottom: insets.bottom }}
      >
        {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardSafeView>
  );
}

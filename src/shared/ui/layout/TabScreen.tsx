import {
  createContext,
  use,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncBanner } from '../feedback/SyncBanner';
import { Text } from '../primitives/Text';

/** The Notifications and Profile buttons. They belong to features, so the navigator supplies them. */
export const TabHeaderActionsContext = createContext<ReactNode>(null);

export function TabScreen({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const headerActions = use(TabHeaderActionsContext);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center pb-3 pl-4 pr-3 pt-2">
        <View className="flex-1">
          <Text role="heading" size="display" weight="bold" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text size="label" color="secondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        </View>
        {headerActions}
      </View>
      <SyncBanner />
      {children}
    </View>
  );
}

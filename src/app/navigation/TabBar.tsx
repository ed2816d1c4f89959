import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { TabParams } from '../../shared/navigation';
import { CountBadge, Icon, Text, type IconComponent } from '../../shared/ui';
import { TAB_LIST_ROLE } from './tabListRole';

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Projects: Layers,
  Map: MapIcon,
  Summary: ChartColumn,
  Review: ClipboardCheck,
  Outbox: CloudUpload,
};

/** Replaces the default bar, whose fixed height clips large text. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      {...TAB_LIST_ROLE}
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'info' : 'secondary';
        const badgeCount = Number(descriptors[key]?.options.tabBarBadge ?? 0);
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} waiting` : name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 flex-1 items-center gap-0.5 pb-1.5 pt-2.5 active:opacity-60"
          >
            <Icon icon={TAB_ICONS[name as keyof TabParams]} size={23} color={color} />
            <Text
              size="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </Text>
            <CountBadge count={badgeCount} className="left-1/2 top-1 ml-1" />
          </Pressable>
        );
      })}
    </View>
  );
}

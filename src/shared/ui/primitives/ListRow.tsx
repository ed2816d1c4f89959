import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsTextOversized } from '../layout/useIsTextOversized';
import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 px-4 py-3';

interface ListRowProps {
  title: string;
  /** Opposite the title, or under it when both do not fit. */
  value?: string;
  subtitle?: string;
  /** Usually an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** A link or a chip, in place of the chevron. It moves under oversized text. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  value,
  subtitle,
  leading,
  onPress,
  trailing,
  hasChevron = onPress !== undefined && !trailing,
}: ListRowProps): ReactElement {
  const isTextOversized = useIsTextOversized();
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text weight="semibold" numberOfLines={3} className="shrink">
            {title}
          </Text>
          {value ? (
            <Text weight="semibold" className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text size="label" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isTextOversized && trailing ? <View className="items-start pt-1">{trailing}</View> : null}
      </View>
      {!isTextOversized && trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASSES} active:bg-muted`}>
      {content}
    </Pressable>
  );
}

import { clsx } from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import type { FieldChange } from '../application/auditFields';

/** A longer value would break inside its words in half of a 320 dp screen. */
const MAX_SIDE_BY_SIDE_LENGTH = 16;

interface FieldChangeRowProps {
  change: FieldChange;
  maxLineCount?: number;
}

/** The old and the new value of one field, side by side or one above the other. */
export function FieldChangeRow({ change, maxLineCount }: FieldChangeRowProps): ReactElement {
  const previousText = change.previousText || 'None';
  const newText = change.newText || 'None';
  const { fontScale } = useWindowDimensions();
  const isStacked =
    Math.max(previousText.length, newText.length) * fontScale > MAX_SIDE_BY_SIDE_LENGTH;
  const valueClasses = clsx('self-stretch rounded-lg px-2.5 py-1.5', !isStacked && 'flex-1');
  return (
    <View
      accessible
      aria-label={`${change.label} changed from ${previousText} to ${newText}`}
      className="gap-1"
    >
      <Text size="caption" weight="medium" color="secondary">
        {change.label}
      </Text>
      <View className={clsx('items-center', isStacked ? 'gap-0.5' : 'flex-row gap-1.5')}>
        <View className={clsx(valueClasses, 'bg-muted')}>
          <Text size="label" color="secondary" numberOfLines={maxLineCount}>
            {previousText}
          </Text>
        </View>
        <Icon icon={isStacked ? ArrowDown : ArrowRight} size={14} />
        <View className={clsx(valueClasses, 'bg-info-fill')}>
          <Text size="label" weight="medium" color="info" numberOfLines={maxLineCount}>
            {newText}
          </Text>
        </View>
      </View>
    </View>
  );
}

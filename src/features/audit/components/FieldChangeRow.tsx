import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import type { FieldChange } from '../application/auditFields';

interface FieldChangeRowProps {
  change: FieldChange;
  maxLineCount?: number;
}

/** The old and the new value of one field, side by side. */
export function FieldChangeRow({ change, maxLineCount }: FieldChangeRowProps): ReactElement {
  const previousText = change.previousText || 'None';
  const newText = change.newText || 'None';
  return (
    <View
      accessible
      aria-label={`${change.label} changed from ${previousText} to ${newText}`}
      className="gap-1"
    >
      <Text size="caption" weight="medium" color="secondary">
        {change.label}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1 self-stretch rounded-lg bg-muted px-2.5 py-1.5">
          <Text size="label" color="secondary" numberOfLines={maxLineCount}>
            {previousText}
          </Text>
        </View>
        <Icon icon={ArrowRight} size={14} />
        <View className="flex-1 self-stretch rounded-lg bg-info-fill px-2.5 py-1.5">
          <Text size="label" weight="medium" color="info" numberOfLines={maxLineCount}>
            {newText}
          </Text>
        </View>
      </View>
    </View>
  );
}

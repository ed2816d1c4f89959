import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';

/** `40% → 46%`, or `46%` alone when `previousPct` is null. */
export function ProgressChange({
  previousPct,
  pct,
}: {
  previousPct: number | null;
  pct: number;
}): ReactElement {
  return (
    <View
      accessible
      aria-label={previousPct === null ? `${pct}%` : `From ${previousPct}% to ${pct}%`}
      className="flex-row items-center gap-1.5"
    >
      {previousPct !== null && (
        <>
          <Text weight="semibold" color="secondary">
            {previousPct}%
          </Text>
          <Icon icon={ArrowRight} size={15} />
        </>
      )}
      <Text size="title" weight="bold" color={pct < (previousPct ?? 0) ? 'danger' : 'foreground'}>
        {pct}%
      </Text>
    </View>
  );
}

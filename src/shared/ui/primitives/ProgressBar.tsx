import { formatFinancialPct } from '@kosmark/domain';
import { clsx } from 'clsx';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from './Text';

const FILL_CLASSES = {
  physical: 'bg-physical',
  financial: 'bg-financial',
  danger: 'bg-destructive',
};

interface ProgressBarProps {
  pct: number;
  kind: keyof typeof FILL_CLASSES;
  isThick?: boolean;
}

/** Decorative: the figure must also appear as text. */
export function ProgressBar({ pct, kind, isThick = false }: ProgressBarProps): ReactElement {
  const fillStyle: ViewStyle = { width: `${clamp(pct, 0, 100)}%` };
  return (
    <View
      aria-hidden
      className={clsx('overflow-hidden rounded-full bg-muted', isThick ? 'h-2.5' : 'h-1.5')}
    >
      <View className={clsx('h-full rounded-full', FILL_CLASSES[kind])} style={fillStyle} />
    </View>
  );
}

function LabelledBar({
  label,
  value,
  ...barProps
}: ProgressBarProps & { label: string; value: string }): ReactElement {
  return (
    <View className="flex-1 justify-between gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <Text size="caption" color="secondary">
          {label}
        </Text>
        <Text size="label" weight="semibold">
          {value}
        </Text>
      </View>
      <ProgressBar {...barProps} />
    </View>
  );
}

export function ProgressPair({
  physicalPct,
  financialPct,
}: {
  physicalPct: number;
  financialPct: number;
}): ReactElement {
  return (
    <View className="flex-row gap-4">
      <LabelledBar label="Physical" value={`${physicalPct}%`} kind="physical" pct={physicalPct} />
      <LabelledBar
        label="Financial"
        value={formatFinancialPct(financialPct)}
        kind="financial"
        pct={financialPct}
      />
    </View>
  );
}

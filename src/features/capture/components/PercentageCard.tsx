import { findNextMilestone, formatDate, isLowerThanApproved, type Project } from '@kosmark/domain';
import Slider from '@react-native-community/slider';
import { clsx } from 'clsx';
import { clamp } from 'es-toolkit/math';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import {
  Card,
  FieldError,
  getInputFrameClasses,
  Icon,
  Notice,
  Text,
  useTheme,
} from '../../../shared/ui';
import { percentageTextSchema, type DraftForm } from '../hooks/useDraftFields';

/** Fits three digits at the default text size. */
const INPUT_WIDTH_DP = 48;

const styles = StyleSheet.create({ slider: { height: 48 } });

interface PercentageCardProps {
  form: DraftForm;
  project: Project | undefined;
}

export function PercentageCard({ form, project }: PercentageCardProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control: form.control, name: 'physicalPct' });
  const { data: physicalPct } = percentageTextSchema.safeParse(field.value);
  const sliderPct = clamp(Math.round(Number(field.value)) || 0, 0, 100);
  const milestone = project && findNextMilestone(project.milestones, project.physicalPct);

  return (
    <Card className="py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text weight="semibold">Physical progress</Text>
          {project && (
            <Text size="label" color="secondary">
              Last approved {project.physicalPct}%
            </Text>
          )}
        </View>
        <View className={clsx(getInputFrameClasses(fieldState.invalid), 'pr-3.5')}>
          <TextInput
            ref={field.ref}
            aria-label="Physical progress"
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={3}
            selectTextOnFocus
            cursorColor={colors.physical}
            keyboardAppearance={colorScheme}
            className="-mx-1 min-h-12 p-0 text-right font-inter text-[22px] font-bold text-foreground"
            style={{ width: INPUT_WIDTH_DP * fontScale }}
          />
          <Text weight="semibold" color="secondary">
            %
          </Text>
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
      <Slider
        accessibilityRole="adjustable"
        accessibilityLabel="Physical progress slider"
        value={sliderPct}
        maximumValue={100}
        step={1}
        tapToSeek
        thumbSize={26}
        // The slider also reports the values that it is given, which must not replace typed text.
        onValueChange={pct => pct !== sliderPct && field.onChange(String(pct))}
        minimumTrackTintColor={colors.physical}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.physical}
        style={styles.slider}
      />
      {milestone && (
        <View accessible className="flex-row items-center gap-2.5">
          <Icon icon={Flag} size={16} />
          <View className="flex-1">
            <Text size="label" weight="medium">
              Next milestone: {milestone.name}
            </Text>
            <Text size="caption" color="secondary">
              {milestone.cumulativePct}% by {formatDate(milestone.date)}
            </Text>
          </View>
        </View>
      )}
      {project && physicalPct !== undefined && isLowerThanApproved({ physicalPct }, project) && (
        <View className="pt-2">
          <Notice
            tone="warning"
            icon={TriangleAlert}
            message={`This is lower than the approved ${project.physicalPct}%. Say why in the remarks; the reviewer must override it.`}
          />
        </View>
      )}
    </Card>
  );
}

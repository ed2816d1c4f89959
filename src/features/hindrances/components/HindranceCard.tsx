import { countDaysLost, formatDate, HINDRANCE_CAUSE_LABELS, type Hindrance } from '@kosmark/domain';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, Card, Chip, formatCount, IconTile, Text } from '../../../shared/ui';
import { HINDRANCE_CAUSE_ICONS } from './hindranceCauseIcons';

export function HindranceCard({
  hindrance,
  canEdit,
}: {
  hindrance: Hindrance;
  canEdit: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, projectId, cause, startDate, clearedDate } = hindrance;
  const causeLabel = HINDRANCE_CAUSE_LABELS[cause];

  function openForm(shouldClear: boolean): void {
    navigation.navigate('HindranceForm', { projectId, hindranceId: id, shouldClear });
  }

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={HINDRANCE_CAUSE_ICONS[cause]} tone={clearedDate ? 'neutral' : 'warning'} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="semibold">{causeLabel}</Text>
            {clearedDate ? (
              <Chip label="Cleared" tone="success" />
            ) : (
              <Chip label="Open" tone="warning" />
            )}
          </View>
          <Text size="label" color="secondary">
            {clearedDate
              ? `${formatDate(startDate)} to ${formatDate(clearedDate)}`
              : `Since ${formatDate(startDate)}`}
          </Text>
        </View>
      </View>
      <Text size="detail">{hindrance.remarks}</Text>
      <Text size="caption" color="secondary">
        {formatCount(countDaysLost([hindrance], today), 'day')} · recorded by {hindrance.authorName}
      </Text>
      {canEdit && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            icon={Pencil}
            label="Edit"
            accessibilityLabel={`Edit: ${causeLabel}`}
            className="grow"
            onPress={() => openForm(false)}
          />
          {!clearedDate && (
            <Button
              variant="outline"
              icon={Check}
              label="Mark cleared"
              accessibilityLabel={`Mark cleared: ${causeLabel}`}
              className="grow"
              onPress={() => openForm(true)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

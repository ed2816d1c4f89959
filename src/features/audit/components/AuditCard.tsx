import {
  formatRelativeDateTime,
  type AuditedEntity,
  type AuditEntry,
  type UserReference,
} from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import Camera from 'lucide-react-native/icons/camera';
import Construction from 'lucide-react-native/icons/construction';
import FileText from 'lucide-react-native/icons/file-text';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Layers from 'lucide-react-native/icons/layers';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserIcon from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../shared/hooks';
import {
  Card,
  formatCount,
  IconTile,
  Text,
  type IconComponent,
  type Tone,
} from '../../../shared/ui';
import { useProject } from '../../projects';
import { listFieldChanges } from '../application/auditFields';
import { describeAuditEntry } from '../application/describeAuditEntry';
import { FieldChangeRow } from './FieldChangeRow';

const MAX_VISIBLE_CHANGE_COUNT = 2;

const ENTITY_STYLES: Record<AuditedEntity, { icon: IconComponent; tone: Tone }> = {
  project: { icon: Layers, tone: 'accent' },
  update: { icon: Camera, tone: 'info' },
  financial_entry: { icon: IndianRupee, tone: 'success' },
  attachment: { icon: FileText, tone: 'danger' },
  user: { icon: UserIcon, tone: 'neutral' },
  hindrance: { icon: Construction, tone: 'warning' },
  comment: { icon: MessageSquare, tone: 'info' },
};

interface AuditCardProps {
  entry: AuditEntry;
  users: UserReference[];
  onPress: () => void;
}

export function AuditCard({ entry, users, onPress }: AuditCardProps): ReactElement {
  const today = useToday();
  const project = useProject(entry.projectId);
  const changes = entry.previousValues && entry.newValues ? listFieldChanges(entry, users) : [];
  const hiddenChangeCount = changes.length - MAX_VISIBLE_CHANGE_COUNT;
  const captionParts = [
    upperFirst(formatRelativeDateTime(entry.at, today)),
    entry.entity !== 'project' && project?.code,
  ];
  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className="flex-row gap-3">
        <IconTile {...ENTITY_STYLES[entry.entity]} />
        <View className="flex-1 gap-0.5">
          <Text size="detail" weight="semibold">
            {describeAuditEntry(entry)}
          </Text>
          <Text size="caption" color="secondary">
            {compact(captionParts).join(' · ')}
          </Text>
        </View>
      </View>
      {changes.slice(0, MAX_VISIBLE_CHANGE_COUNT).map(change => (
        <FieldChangeRow key={change.label} change={change} maxLineCount={3} />
      ))}
      {hiddenChangeCount > 0 && (
        <Text size="caption" weight="semibold" color="info">
          {formatCount(hiddenChangeCount, 'more change')}
        </Text>
      )}
    </Card>
  );
}

import {
  formatRelativeDateTime,
  type NotificationKind,
  type UserNotification,
} from '@kosmark/domain';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Construction from 'lucide-react-native/icons/construction';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../shared/hooks';
import { Card, Chip, IconTile, Text, type IconComponent, type Tone } from '../../../shared/ui';

const KIND_STYLES: Record<NotificationKind, { title: string; icon: IconComponent; tone: Tone }> = {
  update_submitted: { title: 'Update to review', icon: ClipboardCheck, tone: 'info' },
  update_approved: { title: 'Update approved', icon: Check, tone: 'success' },
  update_returned: { title: 'Update returned', icon: Undo, tone: 'danger' },
  comment_added: { title: 'Comment added', icon: MessageSquare, tone: 'accent' },
  hindrance_added: { title: 'Hindrance recorded', icon: Construction, tone: 'warning' },
  project_assigned: { title: 'Assigned to you', icon: UserPlus, tone: 'info' },
};

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: UserNotification;
  onPress: () => void;
}): ReactElement {
  const today = useToday();
  const { title, icon, tone } = KIND_STYLES[notification.kind];
  const isUnread = notification.readAt === null;
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
      <View className="flex-1 gap-1.5">
        <View>
          <View className="flex-row flex-wrap items-start justify-between gap-x-2">
            <Text weight={isUnread ? 'semibold' : 'medium'} className="shrink">
              {title}
            </Text>
            {isUnread && <Chip label="New" tone="info" />}
          </View>
          <Text size="caption" color="secondary">
            {notification.actorName} · {formatRelativeDateTime(notification.createdAt, today)}
          </Text>
        </View>
        {notification.excerpt ? (
          <Text size="detail" numberOfLines={2}>
            {notification.excerpt}
          </Text>
        ) : null}
        <Text size="label" color="secondary" numberOfLines={2}>
          <Text size="label" weight="semibold" color="secondary">
            {notification.projectCode}
          </Text>
          {` · ${notification.projectName}`}
        </Text>
      </View>
    </Card>
  );
}

import { formatRelativeDateTime, type ProgressUpdate, type UpdateComment } from '@kosmark/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiQuery, useToday } from '../../../shared/hooks';
import {
  Avatar,
  Card,
  ErrorState,
  Icon,
  RowGroup,
  SectionHeader,
  SkeletonList,
  Text,
  type Action,
} from '../../../shared/ui';
import { createCommentsQuery } from '../infrastructure/commentsApi';

function CommentRow({ comment }: { comment: UpdateComment }): ReactElement {
  const today = useToday();
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <Avatar name={comment.authorName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text size="detail" weight="semibold" className="shrink">
            {comment.authorName}
          </Text>
          <Text size="caption" color="secondary">
            {formatRelativeDateTime(comment.createdAt, today)}
          </Text>
        </View>
        <Text size="detail" selectable>
          {comment.text}
        </Text>
      </View>
    </View>
  );
}

function CommentList({ update }: { update: ProgressUpdate }): ReactElement {
  const { data, status, refetchData } = useApiQuery(
    createCommentsQuery(update.projectId, update.id),
  );
  if (status === 'error') {
    return <ErrorState subject="the comments" onRetry={refetchData} />;
  }
  if (!data) {
    return <SkeletonList count={1} />;
  }
  return (
    <RowGroup>
      {data.map(comment => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
    </RowGroup>
  );
}

export function CommentThread({
  update,
  action,
}: {
  update: ProgressUpdate;
  action?: Action;
}): ReactElement {
  return (
    <>
      <SectionHeader title="Comments" action={action} />
      {update.commentCount > 0 ? (
        <CommentList update={update} />
      ) : (
        <Card className="flex-row items-center gap-3">
          <Icon icon={MessageSquare} />
          <Text size="detail" color="secondary" className="flex-1">
            No comments yet. The site and the office can discuss this update here.
          </Text>
        </Card>
      )}
    </>
  );
}

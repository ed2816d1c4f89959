import type { ProgressUpdate, Project } from '@kosmark/domain';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError, IconButton, Input, RefusalNotice, WriteNotice } from '../../../shared/ui';
import { useCommentComposer } from '../hooks/useCommentComposer';

interface CommentComposerProps {
  project: Project;
  update: ProgressUpdate;
  onFocus?: () => void;
  /** Makes the composer temporary: it takes focus, and closes after sending or, while empty, on request. */
  onClose?: () => void;
}

/** Belongs in a screen's footer, where the keyboard cannot cover it. */
export function CommentComposer({
  project,
  update,
  onFocus,
  onClose,
}: CommentComposerProps): ReactElement {
  const composer = useCommentComposer(project, update, onClose);
  const { hasText, refusalMessage, requestError } = composer;
  return (
    <>
      {refusalMessage !== null && <RefusalNotice message={refusalMessage} />}
      {refusalMessage === null && hasText && <WriteNotice error={requestError} />}
      <View className="-mr-2 flex-row items-end gap-1">
        <View className="flex-1">
          <Input
            multiline
            isCompact
            aria-label="Comment"
            placeholder="Write a comment"
            autoFocus={onClose !== undefined}
            value={composer.text}
            onChangeText={composer.setText}
            onFocus={onFocus}
            readOnly={composer.isSending}
            hasError={composer.validationMessage !== undefined}
          />
        </View>
        {onClose && !hasText ? (
          <IconButton icon={X} label="Cancel comment" color="secondary" onPress={onClose} />
        ) : (
          <IconButton
            icon={SendHorizontal}
            label="Send comment"
            color="info"
            isBusy={composer.isSending}
            isDisabled={!composer.canSend}
            onPress={composer.sendComment}
          />
        )}
      </View>
      <FieldError message={composer.validationMessage} />
    </>
  );
}

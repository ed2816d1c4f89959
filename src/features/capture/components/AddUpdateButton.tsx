import type { Project } from '@kosmark/domain';
import { sortBy } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useService } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { Button } from '../../../shared/ui';
import { Outbox, type OutboxRecord } from '../../outbox';

function findLatestDraftId(records: OutboxRecord[], projectId: string): string | undefined {
  const drafts = records.filter(
    record => record.state === 'draft' && record.projectId === projectId,
  );
  return sortBy(drafts, ['editedAt']).at(-1)?.id;
}

/** Render it only when `useCanAddUpdate` is true. */
export function AddUpdateButton({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const projectId = project.id;
  const draftId = useStore(useService(Outbox).store, ({ records }) =>
    findLatestDraftId(records, projectId),
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      {draftId ? (
        <Button
          variant="outline"
          label="Continue draft"
          onPress={() => navigation.navigate('UpdateForm', { projectId, draftId })}
          className="grow"
        />
      ) : null}
      <Button
        label="Add update"
        icon={Camera}
        onPress={() => navigation.navigate('UpdateForm', { projectId })}
        className="grow"
      />
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { useService } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { Outbox } from '../../outbox';
import { ProjectGuard } from '../../projects';
import { createCorrectionDraft, createDraft } from '../application/drafts';
import { UpdateForm } from '../components/UpdateForm';

export function UpdateFormScreen({ route }: ScreenProps<'UpdateForm'>): ReactElement {
  const { projectId, draftId, returnedUpdate } = route.params;
  const outbox = useService(Outbox);
  const [storedDraft] = useState(() => draftId && outbox.findRecord(draftId, 'draft'));

  // A stored draft belongs to the officer, so it opens even without access to its project.
  if (storedDraft) {
    return <UpdateForm getInitialDraft={() => storedDraft} />;
  }
  return (
    <ProjectGuard projectId={projectId}>
      {project => (
        <UpdateForm
          getInitialDraft={currentTime =>
            returnedUpdate
              ? createCorrectionDraft(project, returnedUpdate, currentTime)
              : createDraft(project, currentTime)
          }
        />
      )}
    </ProjectGuard>
  );
}

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useService } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { Outbox } from '../../outbox';

/** At launch, reopens the draft that was behind the camera or a picker when the app was killed. */
export function useInterruptedDraft(): void {
  const navigation = useAppNavigation();
  const outbox = useService(Outbox);
  const isLoaded = useStore(outbox.store, ({ status }) => status !== 'loading');

  useEffect(() => {
    const { records } = outbox.store.getState();
    const draft = records.find(({ state, isPickerOpen }) => state === 'draft' && isPickerOpen);
    if (isLoaded && draft) {
      navigation.navigate('UpdateForm', { projectId: draft.projectId, draftId: draft.id });
    }
  }, [isLoaded, navigation, outbox]);
}

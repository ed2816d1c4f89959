import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  isFreshFix,
  isPermissionGranted,
  useCurrentTime,
  useLocationFix,
  useRequestedPermission,
} from '../../../shared/hooks';
import { useProject } from '../../projects';
import { describeLocation, type LocationSummary } from '../application/describeLocation';
import type { DraftEditor } from '../application/DraftEditor';

interface VisitLocation extends LocationSummary {
  subtitle: string;
  openSettings: () => void;
}

/** Asks once for the location permission, and passes each fix to `editor`. */
export function useVisitLocation(editor: DraftEditor): VisitLocation {
  const draft = useStore(editor.store, state => state.draft);
  const site = useProject(draft.projectId);
  const { status: permissionStatus, openSettings } = useRequestedPermission('location');
  const fix = useLocationFix(isPermissionGranted(permissionStatus));
  const currentTime = useCurrentTime(draft.position === null);

  useEffect(() => {
    if (fix) {
      editor.receiveFix(fix);
    }
  }, [editor, fix]);

  const liveFix = fix && isFreshFix(fix, currentTime) ? fix : null;
  const summary = describeLocation({ draft, site, liveFix, permissionStatus, currentTime });
  return {
    ...summary,
    subtitle: [draft.projectCode, ...summary.details].join(' · '),
    openSettings,
  };
}

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Notice } from '../../../shared/ui';
import type { ProjectSort } from '../hooks/useProjectSort';

/** Explains why a sort by distance has no position. */
export function DistanceSortNotice({ sort }: { sort: ProjectSort }): ReactElement {
  return sort.hasLocationPermission ? (
    <Notice
      tone="info"
      icon={LocateFixed}
      message="Finding your position. If this takes long, check that the phone’s location is on."
    />
  ) : (
    <Notice
      tone="warning"
      icon={LocateOff}
      message="Allow location access to sort by distance."
      action={{ label: 'Open settings', onPress: sort.openSettings }}
    />
  );
}

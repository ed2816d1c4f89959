import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { Button } from '../../../shared/ui';
import type { MapLocation } from '../hooks/useMapLocation';

export function NearMeButton({ location }: { location: MapLocation }): ReactElement {
  return (
    <Button
      variant="link"
      icon={LocateFixed}
      label="Near me"
      isBusy={location.isLocating}
      onPress={location.locateUser}
      className="self-end rounded-full border border-border bg-card px-4 shadow-md"
    />
  );
}

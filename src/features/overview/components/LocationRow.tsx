import {
  calculateLineLength,
  canAdminister,
  formatCoordinates,
  formatDistance,
  getCoordinates,
  isProjectClosed,
  type Coordinates,
  type Project,
} from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import {
  isPermissionGranted,
  useCurrentUser,
  useLocationFix,
  usePermission,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow, RowGroup } from '../../../shared/ui';
import { formatDistanceFromUser } from '../../projects';

function formatSiteExtent({ alignmentPoints, siteRadiusM }: Project): string {
  return alignmentPoints.length > 1
    ? `Alignment ${formatDistance(calculateLineLength(alignmentPoints))}`
    : `Site radius ${formatDistance(siteRadiusM)}`;
}

function SiteRow({ project, pin }: { project: Project; pin: Coordinates }): ReactElement {
  const navigation = useAppNavigation();
  const { status } = usePermission('location');
  const fix = useLocationFix(isPermissionGranted(status));
  const details = compact([formatSiteExtent(project), formatDistanceFromUser(fix, project)]);
  return (
    <ListRow
      title={formatCoordinates(pin)}
      subtitle={details.join(' · ')}
      leading={<IconTile icon={MapPin} tone="info" />}
      onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { projectId: project.id } })}
    />
  );
}

function MissingSiteRow({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const canEdit = canAdminister(useCurrentUser()) && !isProjectClosed(project);
  const openEditor = (): void => navigation.navigate('ProjectEditor', { projectId: project.id });
  return (
    <ListRow
      title="Location not set"
      subtitle={
        canEdit
          ? 'Mark the site, so that updates can be checked against it'
          : 'An administrator can mark the site'
      }
      leading={<IconTile icon={MapPinOff} tone="neutral" />}
      onPress={canEdit ? openEditor : undefined}
    />
  );
}

export function LocationRow({ project }: { project: Project }): ReactElement {
  const pin = getCoordinates(project);
  return (
    <RowGroup>
      {pin ? <SiteRow project={project} pin={pin} /> : <MissingSiteRow project={project} />}
    </RowGroup>
  );
}

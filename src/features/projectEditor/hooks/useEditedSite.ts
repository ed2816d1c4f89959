import {
  DEFAULT_SITE_RADIUS_M,
  formatTypedCoordinates,
  parseTypedCoordinates,
  roundCoordinates,
  type Coordinates,
  type Project,
  type Site,
} from '@kosmark/domain';
import { useWatch } from 'react-hook-form';
import { siteRadiusSchema, type ProjectForm } from '../application/projectForm';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export interface EditedSite {
  site: Site & Pick<Project, 'status' | 'workType'>;
  setPin: (point: Coordinates) => void;
  setAlignment: (points: Coordinates[]) => void;
}

/** The site as the form currently describes it, for drawing on a map. */
export function useEditedSite(form: ProjectForm): EditedSite {
  const [coordinates, radiusText, alignmentPoints, workType = 'other'] = useWatch({
    control: form.control,
    name: ['coordinates', 'siteRadiusM', 'alignmentPoints', 'workType'],
  });
  return {
    site: {
      ...(parseTypedCoordinates(coordinates) ?? { lat: null, lng: null }),
      siteRadiusM: siteRadiusSchema.safeParse(radiusText).data ?? DEFAULT_SITE_RADIUS_M,
      alignmentPoints,
      workType,
      status: 'in_progress',
    },
    setPin: point =>
      form.setValue('coordinates', formatTypedCoordinates(roundCoordinates(point)), CHANGE_OPTIONS),
    setAlignment: points =>
      form.setValue('alignmentPoints', points.map(roundCoordinates), CHANGE_OPTIONS),
  };
}

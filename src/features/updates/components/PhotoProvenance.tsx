import {
  formatDateTime,
  isOffSite,
  type Attachment,
  type EvidenceFlag,
  type Site,
} from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../../shared/ui';
import { formatFix, formatSiteDistance } from '../application/positionFormats';
import { EvidenceChips } from './UpdateChips';

const SOURCE_TITLES = {
  camera: 'Taken with the camera',
  gallery: 'Chosen from the gallery',
  unknown: 'Source not recorded',
};

function listCaptureDetails(photo: Attachment): string[] {
  if (photo.source !== 'camera') {
    return [`Added by ${photo.uploaderName}`, 'When and where it was taken is not known.'];
  }
  const time = photo.capturedAt ? formatDateTime(photo.capturedAt) : 'time not recorded';
  return compact([`${photo.uploaderName} · ${time}`, formatSiteDistance(photo), formatFix(photo)]);
}

export function PhotoProvenance({ photo, site }: { photo: Attachment; site: Site }): ReactElement {
  const isFromCamera = photo.source === 'camera';
  const flags = compact<EvidenceFlag | false>([
    isOffSite(photo.distanceM, site) && 'off_site',
    photo.isMockLocation && 'mock_location',
  ]);
  return (
    <View accessible aria-live="polite" className="flex-row gap-3">
      <IconTile icon={isFromCamera ? Camera : Images} tone={isFromCamera ? 'info' : 'warning'} />
      <View className="flex-1 gap-1.5">
        <View>
          <Text weight="semibold">{SOURCE_TITLES[photo.source ?? 'unknown']}</Text>
          {listCaptureDetails(photo).map(line => (
            <Text key={line} size="label" color="secondary">
              {line}
            </Text>
          ))}
        </View>
        <EvidenceChips flags={flags} />
      </View>
    </View>
  );
}

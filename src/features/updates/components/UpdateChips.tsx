import {
  EVIDENCE_FLAG_LABELS,
  type EvidenceFlag,
  type ProgressUpdate,
  type ReviewState,
} from '@kosmark/domain';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, type ChipProps, type IconComponent } from '../../../shared/ui';

export const UPDATE_STATE_STYLES: Record<ReviewState | 'imported', Required<ChipProps>> = {
  submitted: { label: 'Submitted', tone: 'info', icon: Hourglass },
  approved: { label: 'Approved', tone: 'success', icon: Check },
  returned: { label: 'Returned', tone: 'danger', icon: Undo },
  imported: { label: 'Imported', tone: 'neutral', icon: FileSpreadsheet },
};

export const EVIDENCE_FLAG_ICONS: Record<EvidenceFlag, IconComponent> = {
  off_site: MapPinOff,
  location_unavailable: LocateOff,
  site_location_missing: MapPinX,
  mock_location: ShieldAlert,
  duplicate_photo: Copy,
  clock_skew: ClockAlert,
};

export function UpdateStateChip({ update }: { update: ProgressUpdate }): ReactElement {
  return <Chip {...UPDATE_STATE_STYLES[update.isImported ? 'imported' : update.state]} />;
}

export function EvidenceChips({ flags }: { flags: EvidenceFlag[] }): ReactElement | null {
  if (flags.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {flags.map(flag => (
        <Chip
          key={flag}
          label={EVIDENCE_FLAG_LABELS[flag]}
          tone="warning"
          icon={EVIDENCE_FLAG_ICONS[flag]}
        />
      ))}
    </View>
  );
}

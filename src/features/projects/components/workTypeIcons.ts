import type { WorkType } from '@kosmark/domain';
import Building from 'lucide-react-native/icons/building-2';
import Droplets from 'lucide-react-native/icons/droplets';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Route from 'lucide-react-native/icons/route';
import Waves from 'lucide-react-native/icons/waves';
import type { IconComponent } from '../../../shared/ui';

export const WORK_TYPE_ICONS: Record<WorkType, IconComponent> = {
  road: Route,
  bridge: Waves,
  building: Building,
  drainage: Droplets,
  other: HardHat,
};

import type { HindranceCause } from '@kosmark/domain';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import HardHat from 'lucide-react-native/icons/hard-hat';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Trees from 'lucide-react-native/icons/trees';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import type { IconComponent } from '../../../shared/ui';

export const HINDRANCE_CAUSE_ICONS: Record<HindranceCause, IconComponent> = {
  land: LandPlot,
  forest_clearance: Trees,
  utility_shifting: UtilityPole,
  drawings: DraftingCompass,
  funds: IndianRupee,
  contractor: HardHat,
  weather: CloudRain,
  other: CircleEllipsis,
};

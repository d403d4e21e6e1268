import type {ExpertType} from '@hotar/core';
import type {LucideIcon} from 'lucide-react-native';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Scale from 'lucide-react-native/icons/scale';
import Stamp from 'lucide-react-native/icons/stamp';

export const EXPERT_ICONS: Record<ExpertType, LucideIcon> = {
  surveyor: LandPlot,
  lawyer: Scale,
  architect: DraftingCompass,
  notary: Stamp,
};

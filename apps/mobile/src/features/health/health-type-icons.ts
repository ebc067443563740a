import type { HealthStoreType } from '@daymark/domain';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Thermometer from 'lucide-react-native/icons/thermometer';

export const HEALTH_TYPE_ICONS: Record<HealthStoreType, LucideIcon> = {
  sleepMinutes: Moon,
  steps: Footprints,
  bodyTempC: Thermometer,
  vitaminDIntakeMcg: Pill,
};

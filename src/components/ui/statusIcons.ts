import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { StatusTone } from '../../styles/tokens';

export const STATUS_ICONS: Record<StatusTone, LucideIcon> = {
  info: Info,
  profit: CircleCheck,
  warning: TriangleAlert,
  loss: CircleAlert,
};

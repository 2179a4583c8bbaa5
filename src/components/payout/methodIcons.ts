import type { PayoutDestination } from '@phasecrest/domain';
import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';

export const METHOD_ICONS: Record<PayoutDestination['kind'], LucideIcon> = {
  bank: Landmark,
  crypto: Wallet,
};

import type { JourneyState } from '@phasecrest/domain';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '../../styles/tokens';

export const APPEARANCE_BY_STATE: Record<JourneyState, { icon: LucideIcon; tone: Tone }> = {
  passed: { icon: Check, tone: 'profit' },
  failed: { icon: X, tone: 'loss' },
  in_progress: { icon: Activity, tone: 'accent' },
  provisioning: { icon: Hourglass, tone: 'info' },
  suspended: { icon: Pause, tone: 'warning' },
  next: { icon: Lock, tone: 'neutral' },
  locked: { icon: Lock, tone: 'neutral' },
  unreached: { icon: Lock, tone: 'neutral' },
};

import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import type { EventKind } from '@domain/calendar';
import type { Tone } from '@theme/tones';
import type { MarkerKind } from './monthDays';

export const EVENT_ICONS: Record<EventKind, LucideIcon> = {
  visit: Stethoscope,
  ovulation: Target,
  retrieval: Egg,
  transfer: CircleDot,
  period: Droplet,
  other: CalendarDays,
};

export function getKindTone(kind: MarkerKind): Tone {
  return kind === 'other' ? 'primary' : kind;
}

import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Microscope from 'lucide-react-native/icons/microscope';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { EmbryoStatus } from '@domain/embryos';
import type { Tone } from '@theme/tones';

export const EMBRYO_APPEARANCE: Record<EmbryoStatus, { icon: LucideIcon; tone: Tone }> = {
  frozen: { icon: Snowflake, tone: 'visit' },
  fresh: { icon: Microscope, tone: 'retrieval' },
  transferred: { icon: CircleDot, tone: 'transfer' },
  discarded: { icon: CircleMinus, tone: 'neutral' },
};

import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { CostCategory } from '@domain/costs';
import type { Tone } from '@theme/tones';

export const CATEGORY_STYLES: Record<CostCategory, { icon: LucideIcon; tone: Tone }> = {
  consultation: { icon: Stethoscope, tone: 'primary' },
  medication: { icon: Pill, tone: 'transfer' },
  transport: { icon: TrainFront, tone: 'retrieval' },
  other: { icon: FileText, tone: 'neutral' },
};

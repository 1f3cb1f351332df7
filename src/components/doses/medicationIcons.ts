import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Pen from 'lucide-react-native/icons/pen';
import Pill from 'lucide-react-native/icons/pill';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import type { MedicationType } from '@domain/doses/schedules';

export const MEDICATION_ICONS: Record<MedicationType, LucideIcon> = {
  injection_pen: Pen,
  injection_syringe: Syringe,
  oral: Pill,
  vaginal: Tablets,
  nasal: SprayCan,
  patch: Bandage,
};

import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Pill from 'lucide-react-native/icons/pill';
import Pipette from 'lucide-react-native/icons/pipette';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import type { MedicationType } from '@domain/doses/schedules';

export const MEDICATION_ICONS: Record<MedicationType, LucideIcon> = {
  injection_pen: Pipette,
  injection_syringe: Syringe,
  oral: Pill,
  vaginal: Tablets,
  nasal: SprayCan,
  patch: Bandage,
};

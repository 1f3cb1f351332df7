import { DoseScreen } from '@screens/medicines/DoseScreen';
import { OverdueDosesScreen } from '@screens/medicines/OverdueDosesScreen';
import { PlanEditorScreen } from '@screens/medicines/PlanEditorScreen';
import { PlanScreen } from '@screens/medicines/PlanScreen';
import { MainStack } from './MainStack';

export const medicineScreens = (
  <MainStack.Group>
    <MainStack.Screen name="MedicationPlan" component={PlanScreen} />
    <MainStack.Screen name="MedicationPlanEditor" component={PlanEditorScreen} />
    <MainStack.Screen name="Dose" component={DoseScreen} />
    <MainStack.Screen name="OverdueDoses" component={OverdueDosesScreen} />
  </MainStack.Group>
);

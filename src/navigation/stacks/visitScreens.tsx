import { CycleComparisonScreen } from '@screens/comparison/CycleComparisonScreen';
import { VisitEditorScreen } from '@screens/visits/VisitEditorScreen';
import { MainStack } from './MainStack';

export const visitScreens = (
  <MainStack.Group>
    <MainStack.Screen name="VisitEditor" component={VisitEditorScreen} />
    <MainStack.Screen name="CycleComparison" component={CycleComparisonScreen} />
  </MainStack.Group>
);

import { VisitEditorScreen } from '@screens/visits/VisitEditorScreen';
import { MainStack } from './MainStack';

export const visitScreens = (
  <MainStack.Group>
    <MainStack.Screen name="VisitEditor" component={VisitEditorScreen} />
  </MainStack.Group>
);

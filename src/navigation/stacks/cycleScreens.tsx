import { CycleEditorScreen } from '@screens/cycles/CycleEditorScreen';
import { CycleListScreen } from '@screens/cycles/CycleListScreen';
import { MainStack } from './MainStack';

export const cycleScreens = (
  <MainStack.Group>
    <MainStack.Screen name="CycleList" component={CycleListScreen} />
    <MainStack.Screen name="CycleEditor" component={CycleEditorScreen} />
  </MainStack.Group>
);

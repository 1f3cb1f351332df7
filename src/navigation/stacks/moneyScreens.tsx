import { CostEditorScreen } from '@screens/costs/CostEditorScreen';
import { MainStack } from './MainStack';

export const moneyScreens = (
  <MainStack.Group>
    <MainStack.Screen name="CostEditor" component={CostEditorScreen} />
  </MainStack.Group>
);

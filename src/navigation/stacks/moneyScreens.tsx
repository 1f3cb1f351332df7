import { CostEditorScreen } from '@screens/costs/CostEditorScreen';
import { CostListScreen } from '@screens/costs/CostListScreen';
import { MainStack } from './MainStack';

export const moneyScreens = (
  <MainStack.Group>
    <MainStack.Screen name="CostEditor" component={CostEditorScreen} />
    <MainStack.Screen name="CostList" component={CostListScreen} />
  </MainStack.Group>
);

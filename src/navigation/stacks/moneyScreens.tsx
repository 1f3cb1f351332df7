import { ClaimEditorScreen } from '@screens/claims/ClaimEditorScreen';
import { CostEditorScreen } from '@screens/costs/CostEditorScreen';
import { CostListScreen } from '@screens/costs/CostListScreen';
import { DeductionListScreen } from '@screens/deduction/DeductionListScreen';
import { MainStack } from './MainStack';

export const moneyScreens = (
  <MainStack.Group>
    <MainStack.Screen name="CostEditor" component={CostEditorScreen} />
    <MainStack.Screen name="CostList" component={CostListScreen} />
    <MainStack.Screen name="ClaimEditor" component={ClaimEditorScreen} />
    <MainStack.Screen name="DeductionList" component={DeductionListScreen} />
  </MainStack.Group>
);

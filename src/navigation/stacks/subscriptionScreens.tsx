import { SubscriptionScreen } from '@screens/subscription/SubscriptionScreen';
import { MainStack } from './MainStack';

export const subscriptionScreens = (
  <MainStack.Group>
    <MainStack.Screen name="Subscription" component={SubscriptionScreen} />
  </MainStack.Group>
);

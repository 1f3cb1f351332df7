import { MainStack } from './MainStack';

export const subscriptionScreens = <MainStack.Group>{null}</MainStack.Group>;

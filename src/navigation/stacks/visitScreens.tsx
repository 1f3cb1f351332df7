import { MainStack } from './MainStack';

export const visitScreens = <MainStack.Group>{null}</MainStack.Group>;

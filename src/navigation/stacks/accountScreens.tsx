import { MainStack } from './MainStack';

export const accountScreens = <MainStack.Group>{null}</MainStack.Group>;

import { MainStack } from './MainStack';

export const embryoScreens = <MainStack.Group>{null}</MainStack.Group>;

import { MainStack } from './MainStack';

export const medicineScreens = <MainStack.Group>{null}</MainStack.Group>;

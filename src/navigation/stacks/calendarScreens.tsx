import { MainStack } from './MainStack';

export const calendarScreens = <MainStack.Group>{null}</MainStack.Group>;

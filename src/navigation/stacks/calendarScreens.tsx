import { CalendarEventEditorScreen } from '@screens/calendar/CalendarEventEditorScreen';
import { MainStack } from './MainStack';

export const calendarScreens = (
  <MainStack.Group>
    <MainStack.Screen name="CalendarEventEditor" component={CalendarEventEditorScreen} />
  </MainStack.Group>
);

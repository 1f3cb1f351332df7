import { TransferEditorScreen } from '@screens/embryos/TransferEditorScreen';
import { IvfRecordEditorScreen } from '@screens/ivf/IvfRecordEditorScreen';
import { PregnancyTestEditorScreen } from '@screens/pregnancyTests/PregnancyTestEditorScreen';
import { MainStack } from './MainStack';

export const embryoScreens = (
  <MainStack.Group>
    <MainStack.Screen name="IvfRecordEditor" component={IvfRecordEditorScreen} />
    <MainStack.Screen name="TransferEditor" component={TransferEditorScreen} />
    <MainStack.Screen name="PregnancyTestEditor" component={PregnancyTestEditorScreen} />
  </MainStack.Group>
);

import { JoinScreen } from '@screens/partner/JoinScreen';
import { PartnerScreen } from '@screens/partner/PartnerScreen';
import { PrivacyScreen } from '@screens/settings/PrivacyScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { UnsavedChangesScreen } from '@screens/unsavedChanges/UnsavedChangesScreen';
import { MainStack } from './MainStack';

export const accountScreens = (
  <MainStack.Group>
    <MainStack.Screen name="Partner" component={PartnerScreen} />
    <MainStack.Screen name="Join" component={JoinScreen} />
    <MainStack.Screen name="Settings" component={SettingsScreen} />
    <MainStack.Screen name="Privacy" component={PrivacyScreen} />
    <MainStack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} />
  </MainStack.Group>
);

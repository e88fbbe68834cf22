import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AddPlaceScreen } from '@/screens/account/add-place-screen';
import { DisplayScreen } from '@/screens/account/display-screen';
import { EarningsScreen } from '@/screens/account/earnings-screen';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';
import { HelpScreen } from '@/screens/account/help-screen';
import { PrivacyScreen } from '@/screens/account/privacy-screen';
import { SafetyReportScreen } from '@/screens/account/safety-report-screen';
import { SavedPlacesScreen } from '@/screens/account/saved-places-screen';
import { TermsScreen } from '@/screens/account/terms-screen';
import { ProfileSetupScreen } from '@/screens/auth/profile-setup-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';
import { ChangeDropoffScreen } from '@/screens/booking/change-dropoff-screen';
import { LiveTripScreen } from '@/screens/booking/live-trip-screen';
import { PinPlaceScreen } from '@/screens/booking/pin-place-screen';
import { MessagesScreen } from '@/screens/booking/messages-screen';
import { ReceiptScreen } from '@/screens/booking/receipt-screen';
import { RideOptionsScreen } from '@/screens/booking/ride-options-screen';
import { SearchScreen } from '@/screens/booking/search-screen';
import { SearchingScreen } from '@/screens/booking/searching-screen';
import { SetOnMapScreen } from '@/screens/booking/set-on-map-screen';
import { DriverApplicationScreen } from '@/screens/driver/driver-application-screen';
import { DriverTripScreen } from '@/screens/driver/driver-trip-screen';

import { MainTabs } from './main-tabs';
import type { StackParams } from './screen-params';

const Stack = createNativeStackNavigator<StackParams>();

export type Stage = 'signed-out' | 'new-account' | 'ready';

export function MainStack({ stage }: { stage: Stage }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'signed-out' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'new-account' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      {stage === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="SetOnMap" component={SetOnMapScreen} />
          <Stack.Screen name="PinPlace" component={PinPlaceScreen} />
          <Stack.Screen name="RideOptions" component={RideOptionsScreen} />
          <Stack.Screen name="Searching" component={SearchingScreen} />
          <Stack.Screen name="LiveTrip" component={LiveTripScreen} />
          <Stack.Screen name="ChangeDropoff" component={ChangeDropoffScreen} />
          <Stack.Screen name="Messages" component={MessagesScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="DriverApplication" component={DriverApplicationScreen} />
          <Stack.Screen name="DriverTrip" component={DriverTripScreen} />
          <Stack.Screen name="Earnings" component={EarningsScreen} />
          <Stack.Screen name="SafetyReport" component={SafetyReportScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
          <Stack.Screen name="Display" component={DisplayScreen} />
        </>
      )}
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}

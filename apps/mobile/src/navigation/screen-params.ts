import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = Record<'Home' | 'Trips' | 'Wallet' | 'Account', undefined>;

export type StackParams = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Search: { editing?: 'pickup' | 'dropoff' } | undefined;
  SetOnMap: { editing: 'pickup' | 'dropoff' };
  RideOptions: undefined;
  Searching: undefined;
  LiveTrip: undefined;
  ChangeDropoff: undefined;
  Receipt: { rideId: string };

  DriverApplication: undefined;
  DriverTrip: undefined;
  Earnings: undefined;

  SafetyReport: { rideId?: string } | undefined;
  EditProfile: undefined;
  SavedPlaces: undefined;
  AddPlace: undefined;
  Display: undefined;
  DataCollected: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is told the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

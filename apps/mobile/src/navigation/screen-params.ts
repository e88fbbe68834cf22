import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Stop } from '@ride/contract';

export type TabParams = Record<'Home' | 'Trips' | 'Wallet' | 'Account', undefined>;

export type StackParams = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Search: { editing?: 'pickup' | 'dropoff' } | undefined;
  /** An `estimate` is an address that the map lacks, whose position the rider is to check. */
  SetOnMap: { editing: 'pickup' | 'dropoff'; estimate?: Stop };
  PinPlace: { returnTo: 'AddPlace' | 'ChangeDropoff'; estimate?: Stop };
  RideOptions: undefined;
  Searching: undefined;
  LiveTrip: undefined;
  ChangeDropoff: { pinned: Stop } | undefined;
  Messages: { insteadOfCall: true } | undefined;
  Receipt: { rideId: string };

  DriverApplication: undefined;
  DriverTrip: undefined;
  Earnings: undefined;

  SafetyReport: { rideId?: string } | undefined;
  EditProfile: undefined;
  SavedPlaces: undefined;
  AddPlace: { pinned: Stop } | undefined;
  Display: undefined;

  Help: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is told the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/app-text';
import { Icon, type IconName } from '@/components/common/icon';
import { useAccount } from '@/hooks/use-account';
import { useTranslation } from '@/hooks/use-translation';
import { RiderHomeScreen } from '@/screens/booking/rider-home-screen';
import { DriverHomeScreen } from '@/screens/driver/driver-home-screen';
import { AccountScreen } from '@/screens/tabs/account-screen';
import { TripsScreen } from '@/screens/tabs/trips-screen';
import { WalletScreen } from '@/screens/tabs/wallet-screen';

import type { TabParams } from './screen-params';

const Tabs = createBottomTabNavigator<TabParams>();

const icons: Record<keyof TabParams, [resting: IconName, current: IconName]> = {
  Home: ['map-marker-radius-outline', 'map-marker-radius'],
  Trips: ['clock-time-four-outline', 'clock-time-four'],
  Wallet: ['wallet-outline', 'wallet'],
  Account: ['account-circle-outline', 'account-circle'],
};

function HomeForMode(): ReactElement {
  return useAccount().activeMode === 'driver' ? <DriverHomeScreen /> : <RiderHomeScreen />;
}

export function MainTabs(): ReactElement {
  const t = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: 60 + bottom, paddingTop: 2 },
        tabBarIcon: ({ focused }) => (
          <Icon name={icons[name][focused ? 1 : 0]} size={24} tone={focused ? 'goldText' : 'quiet'} />
        ),
        tabBarLabel: ({ focused, children }) => (
          <AppText
            kind="caption"
            weight="medium"
            tone={focused ? 'goldText' : 'quiet'}
            maxFontSizeMultiplier={1.2}
          >
            {children}
          </AppText>
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeForMode} />
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Wallet" component={WalletScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

// The baseline of `npm run bench -- app`: the libraries that any phone app of this kind starts from, and no screen.
// What the app adds to them (zod, axios, Socket.IO, React Query, translations and so on) counts against the app.
import '@react-native-async-storage/async-storage';
import '@react-native-community/netinfo';
import '@react-navigation/bottom-tabs';
import '@react-navigation/native';
import '@react-navigation/native-stack';
import '@sentry/react-native';
import 'date-fns/format';
import 'expo-auth-session';
import 'expo-constants';
import 'expo-haptics';
import 'expo-image-picker';
import 'expo-linking';
import 'expo-location';
import 'expo-secure-store';
import 'react-hook-form';
import 'react-native-gesture-handler';
import 'react-native-maps';
import 'react-native-reanimated';
import 'react-native-safe-area-context';
import 'react-native-screens';
import 'zustand';

import { registerRootComponent } from 'expo';

registerRootComponent(() => null);

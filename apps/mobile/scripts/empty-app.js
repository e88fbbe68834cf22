// The baseline of `npm run bench -- app`: the app's libraries that have native code, those for navigation,
// state, forms and dates, and no screen. The rest (zod, axios, Socket.IO, React Query…) counts against the app.
import '@react-native-async-storage/async-storage';
import '@react-native-community/netinfo';
import '@react-navigation/bottom-tabs';
import '@react-navigation/native';
import '@react-navigation/native-stack';
import '@sentry/react-native';
import 'date-fns/format';
import 'expo-auth-session';
import 'expo-constants';
import 'expo-crypto';
import 'expo-font';
import 'expo-haptics';
import 'expo-image';
import 'expo-image-manipulator';
import 'expo-image-picker';
import 'expo-keep-awake';
import 'expo-linking';
import 'expo-localization';
import 'expo-location';
import 'expo-notifications';
import 'expo-secure-store';
import 'expo-splash-screen';
import 'expo-status-bar';
import 'expo-system-ui';
import 'expo-task-manager';
import 'expo-web-browser';
import 'react-hook-form';
import 'react-native-gesture-handler';
import 'react-native-maps';
import 'react-native-reanimated';
import 'react-native-safe-area-context';
import 'react-native-screens';
import 'react-native-svg';
import 'zustand';

import { registerRootComponent } from 'expo';

registerRootComponent(() => null);

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import '@/services/driver/background-task';

registerRootComponent(AppRoot);

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import '@/services/background/task';

registerRootComponent(AppRoot);

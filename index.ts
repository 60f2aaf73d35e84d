import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createAppRoot } from '@/AppRoot';

registerRootComponent(createAppRoot(createDeviceAdapters));

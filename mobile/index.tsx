import { registerRootComponent } from 'expo';

import { registerBackgroundSync } from '@/features/rounds';
import { registerWatchTasks } from '@/features/watch';
import { createDeviceServices } from '@/lib/services/device';

import { App } from './App';

const services = createDeviceServices();

registerBackgroundSync(services);
registerWatchTasks(services);
registerRootComponent(() => <App services={services} />);

import { registerRootComponent } from 'expo';

import { registerBackgroundSync } from '@/features/rounds';
import { createDeviceServices } from '@/lib/services/device';

import { App } from './App';

const services = createDeviceServices();

registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);

import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/lib/services/device';

import { App } from './App';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);

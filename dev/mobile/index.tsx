import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { App } from '@/App';

import { DevDrawer } from './drawer/DevDrawer';
import { launchDevTools } from './launch';
import { createDevServices } from './services';
import { SwitchThumbStyle } from './SwitchThumbStyle';

const services = createDevServices();
const launch = launchDevTools(services);

function DevApp() {
  const [isLaunched, setIsLaunched] = useState(false);
  useEffect(() => void launch.then(() => setIsLaunched(true)), []);
  if (!isLaunched) return null;
  return (
    <>
      <App services={services} />
      <DevDrawer services={services} />
      <SwitchThumbStyle />
    </>
  );
}

registerRootComponent(DevApp);

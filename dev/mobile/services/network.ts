import axios, { AxiosError, getAdapter } from 'axios';

import type { NetworkMonitor } from '@/lib/services';

import { useSimulator } from '../simulator';

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    listener(useSimulator.getState().isOnline);
    return useSimulator.subscribe(({ isOnline }, previousState) => {
      if (isOnline !== previousState.isOnline) listener(isOnline);
    });
  },
};

function failRequestsWhileOffline(): void {
  const sendRequest = getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = async (config) => {
    if (useSimulator.getState().isOnline) return sendRequest(config);
    throw new AxiosError('The simulated network is offline', AxiosError.ERR_NETWORK, config);
  };
}

function closeSocketsWhileOffline(): void {
  globalThis.WebSocket = class extends WebSocket {
    constructor(...parameters: ConstructorParameters<typeof WebSocket>) {
      super(...parameters);
      // Metro's own sockets stay open.
      if (!String(parameters[0]).endsWith('/socket')) return;
      this.addEventListener(
        'close',
        networkMonitor.subscribe((isOnline) => isOnline || this.close()),
      );
    }
  };
}

/** Makes requests and sockets obey the simulator. Call it before the API client is created. */
export function simulateNetwork(): NetworkMonitor {
  failRequestsWhileOffline();
  closeSocketsWhileOffline();
  return networkMonitor;
}

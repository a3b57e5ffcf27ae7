import { FakeWatchTransport } from '@/test/fake-watch-transport';

import { useSimulator } from '../simulator';

export const simulatedWatch = new FakeWatchTransport();

useSimulator.subscribe(({ watchStatus }, previous) => {
  if (watchStatus !== previous.watchStatus) simulatedWatch.setStatus(watchStatus);
});

import { requireNativeModule, type NativeModule } from 'expo';
import { Platform } from 'react-native';

/** `unsupported`: an iPhone. `appMissing`: a watch is connected but lacks Pinward. */
export type WatchStatus = 'unsupported' | 'notPaired' | 'appMissing' | 'disconnected' | 'connected';

export interface TransportMessage {
  topic: string;
  payload: string;
}

/** Each side holds one value per topic, which reaches the other side whenever they are linked. */
export interface WatchTransport {
  getStatus(): Promise<WatchStatus>;
  publish(topic: string, payload: string): Promise<void>;
  /** The watch's latest value of each topic, also those that arrived while the app was closed. */
  readMessages(): Promise<TransportMessage[]>;
  /** Calls `listener` when a message arrives or the status changes. */
  subscribe(listener: () => void): () => void;
  /** Asks the system to run the relay task under a notification. Android can refuse silently. */
  startRelay(title: string, body: string): Promise<void>;
}

type TransportModule = Omit<WatchTransport, 'subscribe'> &
  InstanceType<typeof NativeModule<{ onChange: () => void }>>;

const unsupportedTransport: WatchTransport = {
  getStatus: async () => 'unsupported',
  publish: async () => {},
  readMessages: async () => [],
  subscribe: () => () => {},
  startRelay: async () => {},
};

export function createDeviceWatchTransport(): WatchTransport {
  if (Platform.OS !== 'android') return unsupportedTransport;
  const native = requireNativeModule<TransportModule>('WatchTransport');
  return {
    getStatus: () => native.getStatus(),
    publish: (topic, payload) => native.publish(topic, payload),
    readMessages: () => native.readMessages(),
    startRelay: (title, body) => native.startRelay(title, body),
    subscribe(listener) {
      const subscription = native.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}

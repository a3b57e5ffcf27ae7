// Of the device modules only types are re-exported, so that importing this loads no native code.
export type { AuthBrowser } from './auth-browser';
export type { Billing, ProductId, StoreProduct, StorePurchase, StoreResult } from './billing';
export { cachePerUser } from './cache-per-user';
export { ServicesContext, useServices } from './context';
export type { FileStore } from './file-store';
export type { KeepAwake } from './keep-awake';
export type { LocationPermission, LocationProvider } from './location-provider';
export type { NetworkMonitor } from './network-monitor';
export type { SharedFile, SharedText, ShareSheet } from './share-sheet';
export type { TokenStore } from './token-store';
export type { Services } from './types';
export type { TransportMessage, WatchStatus, WatchTransport } from './watch-transport';

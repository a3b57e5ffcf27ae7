import type { Services } from './types';

/** Returns a function that calls `createInstance` once for each `services` and `userId`. */
export function cachePerUser<Instance>(
  createInstance: (services: Services, userId: string) => Instance,
): (services: Services, userId: string) => Instance {
  const instancesByServices = new WeakMap<Services, Map<string, Instance>>();
  return (services, userId) => {
    const instances = instancesByServices.get(services) ?? new Map<string, Instance>();
    const instance = instances.get(userId) ?? createInstance(services, userId);
    instancesByServices.set(services, instances.set(userId, instance));
    return instance;
  };
}

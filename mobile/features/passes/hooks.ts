import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useCurrentUser } from '@/lib/api';
import { useServices, type ProductId } from '@/lib/services';

import { getPassStore } from './pass-store';

const PRODUCT_IDS: ProductId[] = ['watch_pass_annual', 'watch_pass_day'];

/** `status` is the stored one until `query` has refreshed it. */
export function usePasses() {
  const passStore = getPassStore(useServices(), useCurrentUser().id);
  const query = useQuery({ queryKey: ['passes'], queryFn: () => passStore.refresh() });
  return { ...useStore(passStore.state), query };
}

export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['store-products'],
    queryFn: () => billing.listProducts(PRODUCT_IDS),
  });
}

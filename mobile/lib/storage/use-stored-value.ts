import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createStoredValue, type StoredValueOptions } from './stored-value';

/** Shares a stored preference between components. It is null until read, and when unset. */
export function useStoredValue<Value>(
  options: StoredValueOptions<Value>,
): [Value | null, (value: Value) => void] {
  const queryClient = useQueryClient();
  const storedValue = createStoredValue(options);
  const queryKey = ['stored-value', options.userId, options.name];
  const { data } = useQuery({ queryKey, queryFn: () => storedValue.read(), staleTime: Infinity });
  const { mutate } = useMutation({
    mutationFn: (value: Value) => storedValue.write(value),
    onMutate: (value) => queryClient.setQueryData(queryKey, value),
  });
  return [data ?? null, mutate];
}

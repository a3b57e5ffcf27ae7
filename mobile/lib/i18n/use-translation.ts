import type { FlatNamespace } from 'i18next';
import { useTranslation as useLibraryTranslation } from 'react-i18next';

// With inline requires, the hook could otherwise run before the instance is registered.
import './instance';

/** The library's default is a new object at each call, which resubscribes at every render. */
const OPTIONS = {};

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

export function useTranslation<const Names extends Namespaces = 'common'>(namespaces?: Names) {
  return useLibraryTranslation<Names>(namespaces, OPTIONS);
}

import type { FlatNamespace, TFunction } from 'i18next';
import { useMemo } from 'react';

import { i18n } from './instance';
import { useLanguage } from './use-language';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

/** A key without a prefix is in the first of `namespaces`. The others only extend the types. */
export function useTranslation<const Names extends Namespaces = 'common'>(namespaces?: Names) {
  const language = useLanguage();
  const [namespace = 'common'] = [namespaces].flat() as FlatNamespace[];
  return useMemo(
    () => ({ t: i18n.getFixedT(language, namespace) as TFunction<Names> }),
    [language, namespace],
  );
}

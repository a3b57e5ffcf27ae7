// With inline requires, `useTranslation` could otherwise run before the instance is registered.
import './instance';

export { useTranslation } from 'react-i18next';

export { getDeviceLanguage, i18n, type Language } from './instance';
export { getLocalTime, type Instant } from './time-zones';
export { joinDetails, MISSING_VALUE, useFormat } from './use-format';

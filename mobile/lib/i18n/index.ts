export { i18n, type Language } from './instance';
export { useDeviceLanguage, useLanguage } from './use-language';
export { getLocalTime, type Instant } from './time-zones';
export { joinDetails, MISSING_VALUE, useFormat } from './use-format';
export { useTranslation } from './use-translation';

import { useFormat, useTranslation } from '@/lib/i18n';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns a formatter of byte counts, such as "5.2 MB". */
export function useSizeFormat(): (sizeBytes: number) => string {
  const { t } = useTranslation('downloads');
  const { formatNumber } = useFormat();
  return (sizeBytes) => {
    const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
    return t('size', { size: formatNumber(megabytes, megabytes < 100 ? 1 : 0) });
  };
}

import { openURL } from 'expo-linking';

import { i18n } from '@/lib/i18n';
import { isAllowedUrl } from '@/lib/links';

import { showToast } from './Toast';

/** Opens an https, tel or mailto URL, and tells the user when it cannot. */
export function openExternalUrl(url: string): void {
  const showFailure = () => showToast({ message: i18n.t('linkFailed'), tone: 'danger' });
  if (isAllowedUrl(url)) openURL(url).catch(showFailure);
  else showFailure();
}

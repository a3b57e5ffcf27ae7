/** Browser stand-ins for capabilities that only a phone has. */
import { showToast } from '@/components/ui';
import type { AuthBrowser, KeepAwake, ShareSheet, TokenStore } from '@/lib/services';

import { deviceLog, useSimulator } from '../simulator';

const TOKEN_KEY = 'dev/session-token';
const POPUP_POLL_INTERVAL_MS = 250;

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

export const browserKeepAwake: KeepAwake = {
  async activate(tag) {
    deviceLog.keepAwakeTags.push(tag);
  },
  async deactivate(tag) {
    deviceLog.keepAwakeTags = deviceLog.keepAwakeTags.filter((activeTag) => activeTag !== tag);
  },
};

function announceShare(label: string, onPress: () => void): void {
  if (useSimulator.getState().isDrawerHidden) return;
  showToast({ message: 'A phone opens its share sheet here.', action: { label, onPress } });
}

export const browserShareSheet: ShareSheet = {
  async shareText(content) {
    deviceLog.sharedTexts.push(content);
    announceShare('Copy', () => void navigator.clipboard.writeText(content.message));
  },
  async shareFile(file) {
    deviceLog.sharedFiles.push(file);
    announceShare('Open', () => window.open(file.uri));
  },
};

/** A browser cannot follow the app's URL scheme, so the dev server posts that URL to the opener. */
export const browserAuthBrowser: AuthBrowser = {
  open: (url, redirectUri) =>
    new Promise((resolve) => {
      const popup = window.open(url, 'sign-in', 'width=420,height=640');
      const timer = setInterval(
        () => (popup?.closed ?? true) && finish(null),
        POPUP_POLL_INTERVAL_MS,
      );

      function handleMessage({ source, data }: MessageEvent): void {
        if (source === popup && String(data).startsWith(redirectUri)) finish(String(data));
      }

      function finish(resultUrl: string | null): void {
        clearInterval(timer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(resultUrl);
      }

      window.addEventListener('message', handleMessage);
    }),
};

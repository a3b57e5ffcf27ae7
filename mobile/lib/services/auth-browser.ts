import { openAuthSessionAsync } from 'expo-web-browser';

export interface AuthBrowser {
  /**
   * Opens `url` in the system browser. Resolves to the first URL that starts with `redirectUri`,
   * or to null when the user closes the browser.
   */
  open(url: string, redirectUri: string): Promise<string | null>;
}

export const deviceAuthBrowser: AuthBrowser = {
  async open(url, redirectUri) {
    const result = await openAuthSessionAsync(url, redirectUri);
    return result.type === 'success' ? result.url : null;
  },
};

import { useMutation, useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { getConnection, useApi } from '@/lib/api';
import { useLanguage, type Language } from '@/lib/i18n';
import { useServices, type Services } from '@/lib/services';

type KakaoOutcome = 'signedIn' | 'cancelled' | 'failed';

const RETURN_PATH = /\/sign-in\/?\?/;

/** Android also delivers the browser's return URL as a link, which is not a route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return RETURN_PATH.test(path) ? null : path;
}

/** PKCE method S256, in unpadded base64url. */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

async function signInWithKakao(services: Services, locale: Language): Promise<KakaoOutcome> {
  const { api, session } = getConnection(services);
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = await createCodeChallenge(codeVerifier);
  const { url, returnUri } = await api.post('/auth/kakao/start', {
    body: { codeChallenge, locale },
  });

  const returnUrl = await services.authBrowser.open(url, returnUri);
  if (!returnUrl) return 'cancelled';
  const { searchParams } = new URL(returnUrl);
  const code = searchParams.get('code');
  if (!code) return searchParams.get('error') === 'cancelled' ? 'cancelled' : 'failed';

  await session.start(await api.post('/auth/kakao/exchange', { body: { code, codeVerifier } }));
  return 'signedIn';
}

export function useKakaoSignIn() {
  const services = useServices();
  const locale = useLanguage();
  return useMutation({ mutationFn: () => signInWithKakao(services, locale) });
}

export function useIsKakaoAvailable(): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['sign-in-providers'],
    queryFn: ({ signal }) => api.get('/auth/providers', { signal }),
  });
  return data?.kakao ?? false;
}

export const DOMESTIC_COUNTRY = 'KR';

/** The countries of the search filter, as ISO 3166-1 codes. MP is Saipan. */
export const MARKETS = [DOMESTIC_COUNTRY, 'JP', 'TH', 'VN', 'PH', 'GU', 'MP', 'LA', 'MY'] as const;

export type Market = (typeof MARKETS)[number];

export function isMarket(country: string): country is Market {
  return MARKETS.some((market) => market === country);
}

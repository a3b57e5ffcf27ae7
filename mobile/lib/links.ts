const ALLOWED_URL = /^(https:\/\/[^\s/]|tel:\S|mailto:\S)/i;

/** Any other scheme could run script or start another app on behalf of a link's author. */
export function isAllowedUrl(url: string): boolean {
  return ALLOWED_URL.test(url);
}

export function createPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}

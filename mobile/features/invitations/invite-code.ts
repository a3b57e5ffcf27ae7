const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{10}$/;
const LINK_PATTERN = /\/invite\/([\w-]+)/;
const GROUP_LENGTH = 5;

/**
 * Reads a code from what was typed, or from a pasted link or message. Codes have no I, L or O, so
 * those are taken as the digits that they resemble.
 */
export function parseInviteCode(text: string): string | null {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

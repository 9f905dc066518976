import { parseInviteCode } from './codes';

/** Returns the code of a Halka link, or null for any other address or text. */
export function parseLinkCode(url) {
  return url?.includes('/j/') ? parseInviteCode(url) : null;
}

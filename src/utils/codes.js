const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const INVITE_CODE_LENGTH = 6;
export const RECOVERY_CODE_LENGTH = 20;

const WORD_START = '(?:^|[^\\p{L}\\p{N}-])';
const WORD_END = '(?![\\p{L}\\p{N}]|-[\\p{L}\\p{N}])';
const TYPED = '[0-9A-Za-zİı]';
const UPPER = '[0-9A-Zİ]';
const GENERATED = `[${ALPHABET}]`;
/** "code", "herstelcode", "kod" and its suffixed forms such as "kodunuz". */
const LABEL = '(?:[Cc]ode|CODE|[Kk]od\\p{L}*|KOD\\p{L}*)';

const compilePattern = (prefix, code) => new RegExp(`${prefix}(${code})${WORD_END}`, 'gu');
const repeatGroup = (group, separator, count) => `${group}(?:${separator}${group}){${count - 1}}`;

// Many ordinary words are valid Crockford strings ("CEVSEN", "Family"), so a code inside a message
// needs evidence: a link, a label, a digit or its grouping. Patterns are in order of certainty.
const INVITE_PATTERNS = [
  compilePattern('/[jJ]/', `${TYPED}{6}`),
  compilePattern(`${LABEL}(?: is)?[\\s:*"“]+`, repeatGroup(`${UPPER}{3}`, '[ -]?', 2)),
  compilePattern(
    `${LABEL}\\s*:\\s*`,
    `${repeatGroup(`${TYPED}{3}`, '[ -]?', 2)}(?=[.!]?\\s*(?:\\n|$))`,
  ),
  compilePattern(`${LABEL}(?: is)?[\\s:]+`, `(?=${TYPED}*\\d)${TYPED}{6}`),
  compilePattern(WORD_START, `(?=${GENERATED}*\\d)(?=\\d*[A-Z])${GENERATED}{6}`),
];

const RECOVERY_PATTERNS = [
  compilePattern(WORD_START, repeatGroup(`${TYPED}{4}`, '-', 5)),
  compilePattern(WORD_START, `(?=${TYPED}*\\d)${TYPED}{20}`),
  compilePattern(`${LABEL}\\s*:\\s*`, repeatGroup(`${TYPED}{4}`, ' ', 5)),
  compilePattern(WORD_START, repeatGroup(`${UPPER}{4}`, ' ', 5)),
];

/** Removes what chat apps and keyboards add: invisible marks, odd dashes, full-width forms. */
function cleanText(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u0307\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

function normalizeCode(text, length) {
  const code = text
    .replace(/[\s\-.,"'“”‘’*_`]/g, '')
    .replace(/[IİiıLl]/g, '1')
    .replace(/[Oo]/g, '0')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());
  const isValid = code.length === length && [...code].every((symbol) => ALPHABET.includes(symbol));
  return isValid ? code : null;
}

function parseCode(text, length, patterns) {
  const cleanedText = cleanText(text);
  const bareCode = normalizeCode(cleanedText, length);
  if (bareCode) return bareCode;
  for (const pattern of patterns) {
    const codes = [...cleanedText.matchAll(pattern)].map(([, code]) => normalizeCode(code, length));
    const distinctCodes = [...new Set(codes.filter(Boolean))];
    if (distinctCodes.length > 0) return distinctCodes.length === 1 ? distinctCodes[0] : null;
  }
  return null;
}

/** Returns the invite or live session code in a typed code, a link or a message, or null. */
export function parseInviteCode(text) {
  return parseCode(text, INVITE_CODE_LENGTH, INVITE_PATTERNS);
}

/** Returns the recovery code in a typed code or a message, without separators, or null. */
export function parseRecoveryCode(text) {
  return parseCode(text, RECOVERY_CODE_LENGTH, RECOVERY_PATTERNS);
}

/** Encodes five bits of each random byte; 256 is a multiple of 32, so the result is uniform. */
export function encodeRecoveryCode(randomBytes) {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function splitRecoveryCode(recoveryCode) {
  return recoveryCode.match(/.{4}/g);
}

export function formatRecoveryCode(recoveryCode) {
  return splitRecoveryCode(recoveryCode).join('-');
}

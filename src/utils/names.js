import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MIN_GROUP_NAME_LENGTH = 3;
export const MAX_GROUP_NAME_LENGTH = 40;

const CONTROL_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;

/** The rule of `normalize_name` on the server: NFC, trimmed, and counted in code points. */
function createNameSchema(minLength, maxLength, lengthMessageKey) {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .refine((name) => !CONTROL_CHARACTER.test(name), 'account:name.controlCharacter')
    .refine((name) => {
      const { length } = [...name];
      return length >= minLength && length <= maxLength;
    }, lengthMessageKey);
}

/** Each schema's messages are translation keys. */
export const displayNameSchema = createNameSchema(
  0,
  MAX_DISPLAY_NAME_LENGTH,
  'account:name.tooLong',
);

export const groupNameSchema = createNameSchema(
  MIN_GROUP_NAME_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  'account:name.groupNameLength',
);

import { displayNameSchema, groupNameSchema } from './names';

const getMessage = (schema, name) => schema.safeParse(name).error?.issues[0].message;

test('trims a name and composes its accents', () => {
  expect(displayNameSchema.parse('\u00a0 Ays\u0327e\n')).toBe('Ayşe');
});

test('accepts an empty display name', () => {
  expect(displayNameSchema.parse('  ')).toBe('');
});

test('counts an emoji as one character', () => {
  expect(getMessage(displayNameSchema, '🌹'.repeat(30))).toBeUndefined();
  expect(getMessage(displayNameSchema, '🌹'.repeat(31))).toBe('account:name.tooLong');
});

test.each(['A\u0000B', 'A\nB', 'A\u2028B', 'A\ud83cB'])('refuses the control in %j', (name) => {
  expect(getMessage(displayNameSchema, name)).toBe('account:name.controlCharacter');
});

test.each([' ab ', 'a'.repeat(41)])('refuses the group name "%s"', (name) => {
  expect(getMessage(groupNameSchema, name)).toBe('account:name.groupNameLength');
});

import { parseInviteCode, parseRecoveryCode } from '../utils/codes';
import { LANGUAGES } from '../utils/languages';
import { i18n } from './index';

describe.each(LANGUAGES)('a shared message in %s', (lng) => {
  const formatInvitation = (url) =>
    i18n.t('groups:invite.message', { lng, name: 'CEVSEN 2027AB', code: 'KMPQRS', url });

  test('yields its invite code', () => {
    expect(parseInviteCode(formatInvitation('https://halka.example/j/KMPQRS'))).toBe('KMPQRS');
  });

  test('yields its invite code when the link was removed', () => {
    expect(parseInviteCode(formatInvitation(''))).toBe('KMPQRS');
  });

  test('yields its recovery code, and no invite code', () => {
    const code = '7K10-MPQR-2345-6789-ABCD';
    const message = i18n.t('account:recoveryCode.shareMessage', { lng, code });

    expect(parseRecoveryCode(message)).toBe('7K10MPQR23456789ABCD');
    expect(parseInviteCode(message)).toBeNull();
  });
});

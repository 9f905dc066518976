import fc from 'fast-check';

import {
  encodeRecoveryCode,
  formatRecoveryCode,
  parseInviteCode,
  parseRecoveryCode,
} from './codes';

describe('parseInviteCode', () => {
  test.each([
    ['the code', '7K10MP'],
    ['lower case', '7k10mp'],
    ['spaces', ' 7K1 0MP\n'],
    ['a dash', '7K1-0MP'],
    ['an en dash', '7K1–0MP'],
    ['O for 0', '7K1OMP'],
    ['I for 1', '7KI0MP'],
    ['İ for 1', '7Kİ0MP'],
    ['İ in lower case', '7Kİ0MP'.toLowerCase()],
    ['ı for 1', '7kı0mp'],
    ['l for 1', '7kl0mp'],
    ['direction marks', '\u200e7K10MP\u200f'],
    ['a web link', 'https://halka.example/j/7K10MP'],
    ['a link with a query', 'https://halka.example/j/7k10mp/?lang=tr'],
    ['an app link', 'halka://j/7K10MP'],
    ['a message with a link', 'Join "2027AB" on Halka: https://halka.example/j/7K10MP.'],
    ['an English message', 'Please join Family hatim, friday. Code: 7K10MP. Thanks!'],
    ['a Turkish message', 'CEVSEN grubuna katılın. Davet kodu: 7K1 0MP'],
    ['a Dutch message', 'Welkom! Doe mee met de code 7k10mp, graag vandaag.'],
    ['a message without a label', 'Selam herkes, 7K10MP ile girin'],
  ])('accepts %s', (_description, text) => {
    expect(parseInviteCode(text)).toBe('7K10MP');
  });

  test('accepts a labelled code that has no digit', () => {
    expect(parseInviteCode('FRIDAY CEVSEN. Code: KMPQRS')).toBe('KMPQRS');
  });

  test.each([
    '',
    '7K10M',
    '7K10MPQ',
    '7K10MU',
    'Please join Family hatim before friday',
    'Send the code please',
    'CEVSEN grubuna katılın, kodu sonra yollarım',
    'Welkom, de code volgt morgen',
    'Read bab 100 by 202701',
    'Either 7K10MP or 8K10MP',
    'https://halka.example/j/7K10MPQ',
    '7K10-MPQR-2345-6789-ABCD',
  ])('finds no code in "%s"', (text) => {
    expect(parseInviteCode(text)).toBeNull();
  });
});

describe('parseRecoveryCode', () => {
  test.each([
    ['groups', '7K10-MPQR-2345-6789-ABCD'],
    ['lower case with spaces', '7k10 mpqr 2345 6789 abcd'],
    ['look-alike letters', '7kıo-mpqr-2345-6789-abcd'],
    ['line breaks', '7K10-MPQR\n2345-6789-ABCD'],
    ['an English message', 'Keep this code safe 7K10-MPQR-2345-6789-ABCD from them'],
    ['a Turkish message', 'Halka kurtarma kodum: 7k10 mpqr 2345 6789 abcd bana özel'],
    ['a Dutch message', 'Deze code hier 7K10 MPQR 2345 6789 ABCD niet delen'],
    ['a message with an ungrouped code', 'Code 7K10MPQR23456789ABCD.'],
  ])('accepts %s', (_description, text) => {
    expect(parseRecoveryCode(text)).toBe('7K10MPQR23456789ABCD');
  });

  test.each(['', '7K10MP', '7K10-MPQR-2345-6789', 'Please keep this code safe from them all'])(
    'finds no code in "%s"',
    (text) => {
      expect(parseRecoveryCode(text)).toBeNull();
    },
  );

  test('reads back every generated code from a message', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 20, maxLength: 20 }), (randomBytes) => {
        const code = encodeRecoveryCode(randomBytes);
        expect(parseRecoveryCode(`My code: ${formatRecoveryCode(code)} keep safe`)).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

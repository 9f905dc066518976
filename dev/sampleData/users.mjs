/** Test logins: enter one of these codes under "I have a recovery code" after `npm run seed`. */
export const TEST_LOGINS = {
  ayse: { displayName: 'Ayşe', language: 'tr', recoveryCode: 'AYSE0000000000000001' },
  mehmet: { displayName: 'Mehmet', language: 'en', recoveryCode: 'MEHMET00000000000002' },
  emre: { displayName: 'Emre', language: 'nl', recoveryCode: 'EMRE0000000000000003' },
};

/** The other members. A null name is shown as "Reader N". */
const OTHER_MEMBER_NAMES = {
  ali: 'Ali',
  fatma: 'Fatma',
  hasan: 'Hasan',
  meryem: 'Meryem',
  zeynep: 'Zeynep',
  yusuf: 'Yusuf',
  hatice: 'Hatice Teyze',
  ibrahim: 'İbrahim',
  samira: 'Samira',
  unnamed: null,
};

/** Every code is fixed, so that a later run can find and delete the previous sample users. */
export const SAMPLE_USERS = {
  ...TEST_LOGINS,
  ...Object.fromEntries(
    Object.entries(OTHER_MEMBER_NAMES).map(([key, displayName], index) => [
      key,
      { displayName, language: 'tr', recoveryCode: `MEMBER${String(index).padStart(14, '0')}` },
    ]),
  ),
};

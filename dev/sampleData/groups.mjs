import { listIndexes } from '../scripts/apiClient.mjs';

/**
 * The first of `members` is the admin. `completedRoundCount` rounds are read before the current one,
 * in which `claimed` and `read` give each member's part indexes.
 */
export const SAMPLE_GROUPS = [
  {
    settings: { name: 'Aile Hatmi', book: 'quran', mode: 'open' },
    members: ['ayse', 'ali', 'fatma', 'hasan', 'emre', 'meryem', 'zeynep', 'yusuf', 'mehmet'],
    completedRoundCount: 3,
    claimed: { ayse: [7], emre: [11], hasan: [17], mehmet: [5, 29], yusuf: [14], zeynep: [27] },
    read: {
      ali: [1, 8, 22],
      emre: [4],
      fatma: [2, 9, 16, 30],
      hasan: [3, 18],
      meryem: [12, 26],
      zeynep: [6, 13],
    },
  },
  {
    settings: { name: 'Cuma Cevşeni', book: 'cevsen', mode: 'equal', expectedMembers: 5 },
    members: ['mehmet', 'ayse', 'hatice', 'ibrahim', 'emre'],
    completedRoundCount: 1,
    read: {
      mehmet: listIndexes(1, 20),
      ayse: listIndexes(21, 34),
      hatice: listIndexes(41, 60),
      emre: listIndexes(81, 88),
    },
  },
  {
    settings: { name: 'Komşularla Cevşen', book: 'cevsen', mode: 'turn' },
    members: ['fatma', 'ayse', 'hatice', 'meryem', 'zeynep', 'samira', 'unnamed', 'emre'],
    read: { fatma: [1, 9, 17, 25, 33, 41], ayse: [2, 10], hatice: [3, 11, 19, 27], samira: [6] },
  },
  {
    settings: { name: 'Babaannemiz İçin Hatim', book: 'quran', mode: 'open' },
    members: ['ayse', 'mehmet', 'hatice', 'ibrahim'],
    read: {
      ayse: listIndexes(1, 8),
      mehmet: listIndexes(9, 15),
      hatice: listIndexes(16, 25),
      ibrahim: listIndexes(26, 30),
    },
  },
  {
    settings: { name: 'Sabah Dersi', book: 'hizb', mode: 'perMember' },
    members: ['hasan', 'ayse', 'mehmet', 'yusuf'],
    hizbPlans: {
      hasan: { dayCount: 7, elapsedDayCount: 4, readDayCount: 5 },
      ayse: { dayCount: 15, elapsedDayCount: 6, readDayCount: 4 },
      mehmet: { dayCount: 32, elapsedDayCount: 11, readDayCount: 11 },
      yusuf: { dayCount: 32, elapsedDayCount: 20, readDayCount: 21 },
    },
  },
  {
    settings: { name: 'İstanbul Şifa Cevşeni', book: 'cevsen', mode: 'open', isPublic: true },
    members: ['hatice', 'ibrahim', 'ali', 'meryem', 'mehmet', 'unnamed'],
    claimed: { ali: listIndexes(31, 40), mehmet: listIndexes(41, 45) },
    read: { hatice: listIndexes(1, 20), ibrahim: listIndexes(21, 30), meryem: [99, 100] },
  },
  {
    settings: { name: 'Rotterdam leest samen', book: 'quran', mode: 'open', isPublic: true },
    members: ['emre', 'samira', 'yusuf', 'zeynep'],
    claimed: { emre: [3], samira: [4, 5] },
    read: { yusuf: [1, 2], zeynep: [30] },
  },
  {
    settings: { name: 'London Students’ Hatim', book: 'quran', mode: 'open', isPublic: true },
    members: ['yusuf', 'ali', 'samira'],
    claimed: { ali: [2] },
    read: { yusuf: [1] },
  },
];

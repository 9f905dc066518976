export const BOOKS = ['quran', 'cevsen', 'hizb'];

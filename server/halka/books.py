from enum import StrEnum


class Book(StrEnum):
    CEVSEN = "cevsen"
    QURAN = "quran"
    HIZB = "hizb"


PART_COUNTS = {Book.CEVSEN: 100, Book.QURAN: 30, Book.HIZB: 0}

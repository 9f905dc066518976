"""Crockford base32 codes, as generated and as people type or paste them."""

import re
import secrets
import unicodedata

from halka.settings import get_settings

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
JOIN_CODE_LENGTH = 6
RECOVERY_CODE_LENGTH = 20

LOOKALIKES = str.maketrans("OIİL", "0111")
SEPARATORS = re.compile(r"[\s\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
LINKED_JOIN_CODE = re.compile(r"/j/(\w{6})(?!\w)", re.IGNORECASE)
DASHED_RECOVERY_CODE = re.compile(r"(?<!\w)\w{4}(?:-\w{4}){4}(?!\w)")
# Upper case only, because five four-letter words in a message would otherwise be a code.
SPACED_RECOVERY_CODE = re.compile(r"(?<!\w)[0-9A-Z]{4}(?: ?[0-9A-Z]{4}){4}(?!\w)")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def normalize_code(text: str, length: int) -> str | None:
    compact = SEPARATORS.sub("", unicodedata.normalize("NFKC", text))
    code = compact.upper().translate(LOOKALIKES)
    return code if len(code) == length and set(code) <= set(ALPHABET) else None


def parse_join_code(text: str) -> str | None:
    """The invite or live session code in a typed code, a link or a message with a link."""
    link_match = LINKED_JOIN_CODE.search(text)
    return normalize_code(link_match[1] if link_match else text, JOIN_CODE_LENGTH)


def parse_recovery_code(text: str) -> str | None:
    """The recovery code in a typed code or a shared message."""
    candidates = [text, *DASHED_RECOVERY_CODE.findall(text), *SPACED_RECOVERY_CODE.findall(text)]
    codes = (normalize_code(candidate, RECOVERY_CODE_LENGTH) for candidate in candidates)
    return next((code for code in codes if code is not None), None)


def build_join_url(code: str) -> str:
    return f"{get_settings().public_url}/j/{code}"

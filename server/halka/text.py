"""Rules for names and search text."""

import re
import unicodedata

# The characters that JavaScript's String.prototype.trim removes, so both sides count alike.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
CONTROL_CATEGORIES = frozenset({"Cc", "Cs", "Zl", "Zp"})
UNSEARCHED_CATEGORIES = CONTROL_CATEGORIES | {"Mn", "Cf"}
APOSTROPHES_AND_TATWEEL = re.compile("['`‘’ʼʾʿ\u0640]")


def normalize_name(name: str, *, min_length: int, max_length: int) -> str:
    """Returns `name` trimmed and in NFC. Length is counted in code points."""
    normalized = unicodedata.normalize("NFC", name).strip(WHITESPACE)
    if any(unicodedata.category(character) in CONTROL_CATEGORIES for character in normalized):
        raise ValueError("must not contain control characters")
    if not min_length <= len(normalized) <= max_length:
        raise ValueError(f"must have {min_length} to {max_length} characters")
    return normalized


def fold_search_text(text: str) -> str:
    """Removes case, diacritics and apostrophes. Apply it to both stored text and queries."""
    decomposed = unicodedata.normalize("NFKD", " ".join(text.split())).casefold()
    letters = "".join(
        character
        for character in decomposed.replace("ı", "i")
        if unicodedata.category(character) not in UNSEARCHED_CATEGORIES
    )
    return APOSTROPHES_AND_TATWEEL.sub("", letters)

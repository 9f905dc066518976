import pytest

from halka.text import fold_search_text, normalize_name


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("istanbul", "İstanbul"),
        ("ISTANBUL", "İstanbul"),
        ("ıstanbul", "İstanbul"),
        ("İstanbul", "istanbul"),
        ("cevsen", "Cevşen"),
        ("fatiha", "Al-Fātiḥah"),
        ("kuran", "Kur’an"),
        ("aile  hatmi", "Aile hatmi"),
    ],
)
def test_search_ignores_case_and_diacritics(query: str, name: str) -> None:
    assert fold_search_text(query) in fold_search_text(name)


def test_search_text_keeps_wildcard_characters() -> None:
    assert fold_search_text("100%_") == "100%_"


def test_search_text_drops_characters_that_postgresql_rejects() -> None:
    assert fold_search_text("a\x00b\ud800c") == "abc"


def test_name_is_trimmed() -> None:
    assert normalize_name("\u00a0 Ayşe\n", min_length=0, max_length=4) == "Ayşe"


def test_decomposed_letter_counts_as_one_character() -> None:
    assert normalize_name("s\u0327", min_length=1, max_length=1) == "ş"


@pytest.mark.parametrize("name", ["a\x00b", "a\nb", "a\tb", "a\x85b", "a\u2028b", "a\ud800b"])
def test_control_character_in_name_is_named_as_the_cause(name: str) -> None:
    with pytest.raises(ValueError, match="control characters"):
        normalize_name(name, min_length=0, max_length=30)

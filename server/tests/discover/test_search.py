import pytest

from tests.discover.helpers import create_public_group, list_names
from tests.factories import ApiUser, create_group, create_hizb_group, parse_error, parse_success


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("İstanbul", "istanbul"),
        ("İstanbul", "ISTANBUL"),
        ("İstanbul", "ıstanbul"),
        ("Istanbul", "İSTANBUL"),
        ("Cevşen", "cevsen"),
        ("Cevsen", "CEVŞEN"),
        ("Al-Fātiḥah", "fatiha"),
        ("Fatiha", "Fātiḥa"),
        ("Kur’an halkası", "kuran"),
        ("Kuran halkası", "Kur'an"),
        ("خَتْمَة الأسرة", "ختمة"),
        ("Dua 🤲", "🤲"),
        ("Üsküdar", "u"),
        ("Üsküdar", "kü"),
        ("İstanbul aile hatmi", "  hatmi   istanbul "),
    ],
)
def test_a_query_finds_a_name_whatever_its_case_and_diacritics(
    user: ApiUser, name: str, query: str
) -> None:
    create_public_group(user, name)
    create_public_group(user, "Other")
    assert list_names(user, query=query) == [name]


@pytest.mark.parametrize("symbol", ["%", "_", "\\", "/"])
def test_pattern_symbols_are_ordinary_characters(user: ApiUser, symbol: str) -> None:
    create_public_group(user, f"ab{symbol}cd")
    create_public_group(user, "abxcd")
    assert list_names(user, query=symbol) == [f"ab{symbol}cd"]
    assert list_names(user, query=f"b{symbol}c") == [f"ab{symbol}cd"]


def test_every_word_of_the_query_must_match(user: ApiUser) -> None:
    create_public_group(user, "Ankara hatmi")
    assert list_names(user, query="bursa hatmi") == []


def test_control_characters_in_a_query_are_ignored(user: ApiUser) -> None:
    create_public_group(user, "Ankara")
    assert list_names(user, query="ank\x00ara") == ["Ankara"]


def test_a_private_group_is_never_found(user: ApiUser) -> None:
    create_group(user, name="Ankara")
    assert list_names(user) == list_names(user, query="ankara") == []


def test_a_renamed_group_is_found_only_by_its_new_name(user: ApiUser) -> None:
    group = create_public_group(user, "Ankara")
    parse_success(user.patch(f"/api/groups/{group['id']}", {"name": "İzmir"}))
    assert list_names(user, query="izmir") == ["İzmir"]
    assert list_names(user, query="ankara") == []


def test_the_book_filter_combines_with_the_query(user: ApiUser) -> None:
    create_public_group(user, "Sabah hatmi")
    create_hizb_group(user, name="Sabah dersi", isPublic=True)
    create_hizb_group(user, name="Akşam dersi", isPublic=True)
    assert list_names(user, query="sabah", book="hizb") == ["Sabah dersi"]


def test_empty_parameters_filter_nothing(user: ApiUser) -> None:
    create_public_group(user, "Ankara")
    assert list_names(user, query="", book="", cursor="") == ["Ankara"]


@pytest.mark.parametrize(
    "params", [{"query": "a" * 101}, {"book": "other"}, {"cursor": "ş"}, {"cursor": "W10="}]
)
def test_an_invalid_parameter_is_refused(user: ApiUser, params: dict[str, str]) -> None:
    assert parse_error(user.get("/api/discover", **params)) == (422, "invalid_request")

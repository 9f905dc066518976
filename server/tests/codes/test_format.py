import pytest

from halka.codes.format import parse_join_code, parse_recovery_code


@pytest.mark.parametrize(
    "text",
    [
        "K70M1X",
        "k70m1x",
        " K70 M1X\n",
        "K70-M1X",
        "K70–M1X",
        "K7OMIX",
        "k7omix",
        "K70MİX",
        "k70mıx",
        "K70MlX",
        "\u200eK70M1X",
        "https://halka.example/j/K70M1X",
        "halka://j/k70m1x?source=chat",
        "Join “Family” on Halka: https://halka.example/j/K70M1X. Code: K70M1X",
    ],
)
def test_join_code_is_parsed_as_people_type_it(text: str) -> None:
    assert parse_join_code(text) == "K70M1X"


@pytest.mark.parametrize("text", ["", "K70M1", "K70M1XX", "K70M1U", "K70M1\x00", "/j/K70M1XX"])
def test_malformed_join_code_is_none(text: str) -> None:
    assert parse_join_code(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "0123456789ABCDEFGHJK",
        "oı23 4567 89ab cdef ghjk",
        "My Halka recovery code: 0123-4567-89AB-CDEF-GHJK. Keep this code safe.",
        "Keep this code very safe\n0123 4567 89AB CDEF GHJK\nHalka",
    ],
)
def test_recovery_code_is_parsed_as_people_type_it(text: str) -> None:
    assert parse_recovery_code(text) == "0123456789ABCDEFGHJK"


def test_short_recovery_code_is_none() -> None:
    assert parse_recovery_code("0123-4567-89AB-CDEF") is None

import httpx
import pytest
from fastapi.testclient import TestClient

from halka.settings import Settings
from tests.factories import (
    ApiUser,
    apply_part_action,
    create_group,
    create_member,
    create_user,
    get_part,
)

UNKNOWN_CODE = "Z" * 20


def submit_form(client: httpx.Client, text: str, **fields: str) -> httpx.Response:
    return client.post("/delete", data={"recovery_code": text, **fields})


def is_registered(user: ApiUser) -> bool:
    return user.get("/api/users/me").is_success


def test_the_first_submission_asks_for_confirmation_and_deletes_nothing(client: TestClient) -> None:
    user = create_user(client, displayName="<i>Ayşe")
    html = submit_form(client, user.recovery_code).text
    assert "&lt;i&gt;Ayşe" in html
    assert "This cannot be undone." in html
    assert is_registered(user)


def test_a_confirmed_submission_deletes_the_user_and_reopens_their_parts(
    client: TestClient,
) -> None:
    admin = create_user(client)
    group = create_group(admin)
    user = create_member(client, group)
    apply_part_action(user, "claim", get_part(user, group, 1))
    html = submit_form(client, user.recovery_code, is_confirmed="true").text
    assert "Your data has been deleted" in html
    assert not is_registered(user)
    assert get_part(admin, group, 1)["state"] == "open"


@pytest.mark.parametrize(
    "text",
    [
        "web0 0000 0000 0000 1111",
        " WEBO-OOOO-0000-0000-Iİıl ",
        "My Halka recovery code:\r\nWEB0-0000-0000-0000-1111\r\n\r\nKeep it to yourself.",
    ],
)
def test_the_code_is_accepted_as_people_type_or_paste_it(client: TestClient, text: str) -> None:
    user = create_user(client, recoveryCode="WEB00000000000001111")
    submit_form(client, text, is_confirmed="true")
    assert not is_registered(user)


def test_a_malformed_code_stays_in_the_form_with_the_cause(client: TestClient) -> None:
    response = submit_form(client, "</textarea>ABC")
    assert response.status_code == 422
    assert "A code has 20 letters and digits." in response.text
    assert ">&lt;/textarea&gt;ABC</textarea>" in response.text


def test_an_empty_submission_shows_the_form(client: TestClient) -> None:
    assert "A code has 20 letters and digits." in client.post("/delete").text


def test_an_unknown_code_is_not_found(client: TestClient) -> None:
    response = submit_form(client, UNKNOWN_CODE, is_confirmed="true")
    assert response.status_code == 404
    assert "Code not found" in response.text


def test_a_blocked_address_deletes_nothing(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "address_guess_rate_limit", "1/hour")
    user = create_user(client)
    submit_form(client, UNKNOWN_CODE)
    assert submit_form(client, user.recovery_code, is_confirmed="true").status_code == 429
    assert is_registered(user)

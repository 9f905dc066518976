import pytest
from fastapi.testclient import TestClient

from halka.settings import Settings
from tests.databases import Database
from tests.factories import create_group, create_hizb_group, create_user, parse_success
from tests.live_sessions.helpers import backdate_session, create_session


@pytest.fixture
def code(client: TestClient) -> str:
    return str(create_group(create_user(client, displayName="Hatice"))["inviteCode"])


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("tr", ["Halka&#39;da aç", "1 üye", "30 cüz boşta"]),
        ("en", ["Open in Halka", "1 member", "30 juz open"]),
        ("nl", ["Openen in Halka", "1 lid", "30 djuz vrij"]),
    ],
)
def test_a_group_invitation_shows_the_group_and_opens_the_app(
    client: TestClient, code: str, language: str, expected_texts: list[str]
) -> None:
    html = client.get(f"/j/{code}", params={"lang": language}).text
    for text in [*expected_texts, "Aile hatmi", f">{code}<", f'href="halka://j/{code}"']:
        assert text in html


def test_an_invitation_names_no_member(client: TestClient, code: str) -> None:
    assert "Hatice" not in client.get(f"/j/{code}").text


def test_an_invitation_is_not_indexed(client: TestClient, code: str) -> None:
    assert '<meta name="robots" content="noindex' in client.get(f"/j/{code}").text


def test_a_hizb_invitation_has_no_open_count(client: TestClient) -> None:
    response = client.get(f"/j/{create_hizb_group(create_user(client))['inviteCode']}")
    assert response.status_code == 200
    assert " open" not in response.text


def test_a_group_name_is_escaped(client: TestClient) -> None:
    group = create_group(create_user(client), name='"><b>{{ 7 * 7 }}')
    html = client.get(f"/j/{group['inviteCode']}").text
    assert "<b>" not in html
    assert 'content="&#34;&gt;&lt;b&gt;{{ 7 * 7 }}"' in html


@pytest.mark.parametrize("typed_code", ["a0b1cd", "AOBICD", "aobıcd", "A0B-lCD", "A0B1CD."])
def test_a_retyped_link_opens_the_same_invitation(
    client: TestClient, database: Database, code: str, typed_code: str
) -> None:
    database.execute("DELETE FROM groups WHERE invite_code = 'A0B1CD'")
    database.execute("UPDATE groups SET invite_code = 'A0B1CD' WHERE invite_code = %s", (code,))
    assert 'href="halka://j/A0B1CD"' in client.get(f"/j/{typed_code}").text


def test_a_live_session_has_an_invitation_until_it_ends(
    client: TestClient, database: Database
) -> None:
    code = create_session(create_user(client))["code"]
    assert "You are invited to a live session" in client.get(f"/j/{code}").text
    backdate_session(database, code, "3 hours")
    assert client.get(f"/j/{code}").status_code == 404


def test_a_replaced_code_is_not_found(client: TestClient) -> None:
    admin = create_user(client)
    group = create_group(admin)
    parse_success(admin.post(f"/api/groups/{group['id']}/invite-code"))
    response = client.get(f"/j/{group['inviteCode']}")
    assert response.status_code == 404
    assert "<h1>Code not found</h1>" in response.text


def test_failed_guesses_block_the_address(
    client: TestClient, code: str, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "address_guess_rate_limit", "1/hour")
    client.get("/j/wrong")
    response = client.get(f"/j/{code}")
    assert response.status_code == 429
    assert "Too many attempts" in response.text
    assert "Retry-After" in response.headers


def test_valid_links_do_not_count_as_guesses(
    client: TestClient, code: str, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "address_guess_rate_limit", "1/hour")
    assert [client.get(f"/j/{code}").status_code for _ in range(3)] == [200] * 3


def test_only_configured_stores_are_linked(
    client: TestClient, code: str, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "play_store_url", "https://store.example/halka")
    html = client.get(f"/j/{code}").text
    assert 'href="https://store.example/halka">Get it for Android' in html
    assert "iPhone" not in html

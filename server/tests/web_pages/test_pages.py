import re
from base64 import b64encode
from hashlib import sha256
from typing import Any

import pytest
from fastapi.testclient import TestClient

from halka.settings import Settings
from halka.users.models import Language
from halka.web_pages.languages import POLICIES, TEXTS

PATHS = ["/", "/privacy", "/rules", "/delete", "/j/wrong"]


def erase_strings(value: Any) -> Any:
    if isinstance(value, dict):
        return {key: erase_strings(item) for key, item in value.items()}
    return [erase_strings(item) for item in value] if isinstance(value, list) else None


@pytest.mark.parametrize("translations", [TEXTS, POLICIES])
def test_every_language_has_every_text(translations: dict[Language, Any]) -> None:
    turkish, english, dutch = map(erase_strings, translations.values())
    assert turkish == english == dutch


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("tr-TR,tr;q=0.9,en;q=0.8", "tr"),
        ("de-DE, en;q=0.5, NL-be;q=0.8", "nl"),
        ("tr;q=0, de", "en"),
        ("tr;q=high,,*, nl", "nl"),
        ("", "en"),
    ],
)
def test_a_page_follows_the_browsers_language(
    client: TestClient, header: str, expected_language: str
) -> None:
    html = client.get("/privacy", headers={"Accept-Language": header}).text
    assert f'<html lang="{expected_language}">' in html


@pytest.mark.parametrize(("parameter", "expected_language"), [("nl", "nl"), ("de", "tr")])
def test_a_supported_lang_parameter_overrides_the_browser(
    client: TestClient, parameter: str, expected_language: str
) -> None:
    html = client.get(f"/rules?lang={parameter}", headers={"Accept-Language": "tr"}).text
    assert f'<html lang="{expected_language}">' in html


@pytest.mark.parametrize("path", PATHS)
def test_a_page_refers_to_no_other_host_and_has_no_script(client: TestClient, path: str) -> None:
    html = client.get(path).text
    assert not re.search(r"<script|\bsrc=|url\(|@import|href=\"(https?:)?//", html)


@pytest.mark.parametrize("path", PATHS)
def test_a_page_has_the_privacy_headers(client: TestClient, path: str) -> None:
    headers = client.get(path).headers
    assert headers["Content-Security-Policy"].startswith("default-src 'none';")
    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")
    assert "Set-Cookie" not in headers


def test_the_content_security_policy_allows_exactly_the_inline_style(client: TestClient) -> None:
    response = client.get("/")
    [style] = re.findall(r"<style>(.*)</style>", response.text, re.DOTALL)
    style_hash = b64encode(sha256(style.encode()).digest()).decode()
    assert f"style-src 'sha256-{style_hash}';" in response.headers["Content-Security-Policy"]


def test_the_privacy_page_names_the_operator(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "operator_name", "Stichting Halka")
    monkeypatch.setattr(settings, "operator_email", "operator@example.org")
    html = client.get("/privacy").text
    assert "Stichting Halka" in html
    assert 'href="mailto:operator@example.org"' in html


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_an_app_link_file_is_absent_until_configured(client: TestClient, file_name: str) -> None:
    assert client.get(f"/.well-known/{file_name}").status_code == 404


def test_the_apple_file_claims_only_invitation_links(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")
    assert client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.org.halka.app"], "components": [{"/": "/j/*"}]}
    ]


def test_the_android_file_lists_each_fingerprint(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "android_certificate_fingerprints", "aa:01, BB:02")
    [statement] = client.get("/.well-known/assetlinks.json").json()
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "org.halka.app",
        "sha256_cert_fingerprints": ["AA:01", "BB:02"],
    }

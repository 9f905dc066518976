import os
import subprocess
import sys
from pathlib import Path

import httpx
import pytest
from fastapi.testclient import TestClient
from kombu.exceptions import OperationalError

from halka import jobs
from halka.reports import tasks
from halka.settings import Settings
from tests.databases import SERVER_DIRECTORY, Database
from tests.factories import (
    ApiUser,
    Json,
    create_group,
    create_user,
    join_group,
    parse_error,
    parse_success,
)
from tests.reports.conftest import OPERATOR_EMAIL, Mailbox
from tests.servers import wait_until

pytestmark = pytest.mark.usefixtures("mailbox")


@pytest.fixture
def group(client: TestClient) -> Json:
    return create_group(create_user(client), name="Şüpheli grup", isPublic=True)


def send_report(reporter: ApiUser, group: Json, **fields: object) -> httpx.Response:
    return reporter.post("/api/reports", {"groupId": group["id"], "reason": "spam", **fields})


def test_a_group_report_is_mailed_to_the_operator(
    client: TestClient, group: Json, mailbox: Mailbox
) -> None:
    parse_success(send_report(create_user(client), group, comment="Para istiyorlar"))
    lines = mailbox.get_only_body().splitlines()
    assert mailbox.messages[0]["To"].addresses[0].addr_spec == OPERATOR_EMAIL
    assert "Group name: Şüpheli grup" in lines
    assert "> Para istiyorlar" in lines
    assert f"python -m halka.moderation unlist-group {group['id']}" in lines


def test_a_member_report_names_the_member_but_not_the_reporter(
    client: TestClient, group: Json, mailbox: Mailbox
) -> None:
    reporter = create_user(client, displayName="Hatice")
    member = create_user(client, displayName="Kaba")
    join_group(reporter, group)
    join_group(member, group)
    parse_success(send_report(reporter, group, userId=member.id))
    assert "Member name: Kaba" in mailbox.get_only_body()
    assert "Hatice" not in mailbox.get_only_body()


def test_headers_hold_no_text_of_a_user(client: TestClient, mailbox: Mailbox) -> None:
    user = create_user(client, displayName="Marker")
    group = create_group(user, name="Marker")
    parse_success(send_report(user, group, userId=user.id, comment="\r\nBcc: Marker@example.org"))
    assert "Marker" not in str(mailbox.messages[0].items())


def test_each_line_of_a_comment_is_quoted_without_control_characters(
    client: TestClient, group: Json, mailbox: Mailbox
) -> None:
    parse_success(send_report(create_user(client), group, comment="a\x00\x1b\rReason: b"))
    assert mailbox.get_only_body().splitlines()[-2:] == ["> a", "> Reason: b"]


def test_an_outsider_cannot_report_a_private_group(client: TestClient) -> None:
    response = send_report(create_user(client), create_group(create_user(client)))
    assert parse_error(response) == (404, "group_not_found")


def test_an_outsider_cannot_test_who_is_a_member(client: TestClient, group: Json) -> None:
    outsider = create_user(client)
    for user_id in (group["adminId"], outsider.id):
        assert parse_error(send_report(outsider, group, userId=user_id)) == (404, "group_not_found")


def test_only_a_fellow_member_can_be_reported(client: TestClient, group: Json) -> None:
    reporter = create_user(client)
    join_group(reporter, group)
    response = send_report(reporter, group, userId=create_user(client).id)
    assert parse_error(response) == (404, "member_not_found")


def test_a_comment_over_the_limit_is_refused(client: TestClient, group: Json) -> None:
    response = send_report(create_user(client), group, comment="a" * 501)
    assert parse_error(response) == (422, "invalid_request")


def test_a_users_sixth_report_in_an_hour_is_refused(
    client: TestClient, group: Json, mailbox: Mailbox
) -> None:
    reporter = create_user(client)
    status_codes = [send_report(reporter, group).status_code for _ in range(6)]
    assert (status_codes, len(mailbox.messages)) == ([204] * 5 + [429], 5)


def test_new_users_do_not_escape_the_limit_of_their_address(
    client: TestClient, group: Json, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "address_report_rate_limit", "1/hour")
    parse_success(send_report(create_user(client), group))
    assert parse_error(send_report(create_user(client), group)) == (429, "rate_limited")


def test_a_report_is_refused_when_mail_is_not_configured(
    client: TestClient, group: Json, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "smtp_host", None)
    assert parse_error(send_report(create_user(client), group)) == (503, "reports_unavailable")


def test_a_report_is_refused_when_the_broker_fails(
    client: TestClient, group: Json, monkeypatch: pytest.MonkeyPatch
) -> None:
    def fail_to_publish(*_: object, **__: object) -> None:
        raise OperationalError

    monkeypatch.setattr(tasks.send_report_mail, "apply_async", fail_to_publish)
    assert parse_error(send_report(create_user(client), group)) == (503, "reports_unavailable")


def test_mail_that_the_smtp_server_defers_is_sent_again(
    client: TestClient, group: Json, mailbox: Mailbox
) -> None:
    mailbox.refusal_count = 2
    parse_success(send_report(create_user(client), group))
    assert len(mailbox.messages) == 1


def test_a_worker_mails_a_queued_report_and_no_copy_remains(
    client: TestClient,
    group: Json,
    mailbox: Mailbox,
    database: Database,
    monkeypatch: pytest.MonkeyPatch,
    tmp_path: Path,
) -> None:
    monkeypatch.setitem(jobs.app.conf, "task_always_eager", False)
    parse_success(send_report(create_user(client), group, comment="Marker"))
    log_path = tmp_path / "worker.log"
    log_path.touch()
    command = [sys.executable, "-m", "celery", "--app", "halka.jobs", "worker", "--pool", "solo"]
    command += ["--loglevel", "INFO", "--logfile", str(log_path)]
    environment = os.environ | {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(mailbox.port),
        "SMTP_SECURITY": "none",
        "OPERATOR_EMAIL": OPERATOR_EMAIL,
    }
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as worker:
        try:
            wait_until(lambda: mailbox.messages and "succeeded" in log_path.read_text())
        finally:
            worker.kill()
    jobs.purge_delivered_messages()
    assert "> Marker" in mailbox.get_only_body()
    assert "Marker" not in log_path.read_text()
    assert database.execute("SELECT FROM jobs.kombu_message").rowcount == 0

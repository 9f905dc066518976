from datetime import UTC, datetime, timedelta

import pytest

from halka.live_sessions.monitor import WatchedSession
from halka.settings import Settings
from tests.databases import Database
from tests.factories import create_user
from tests.live_sessions.helpers import (
    NEXT_PAGE,
    Participant,
    backdate_session,
    create_session,
    join_session,
    start_hosting,
    start_listening,
)
from tests.servers import StartServer, wait_until
from tests.sockets import ConnectSocket

START_TIME = datetime(2026, 3, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("age_seconds", "absence_seconds", "expected"),
    [(100, 59, None), (100, 60, "hostDisconnected"), (10799, 0, None), (10800, 0, "durationLimit")],
)
def test_the_limits_are_60_seconds_and_3_hours(
    settings: Settings, age_seconds: int, absence_seconds: int, expected: str | None
) -> None:
    now = START_TIME + timedelta(seconds=age_seconds)
    watched = WatchedSession(START_TIME, now - timedelta(seconds=absence_seconds))
    assert watched.find_end_reason(now, timedelta(seconds=settings.host_grace_seconds)) == expected


async def test_a_dropped_host_can_return(
    connect_socket: ConnectSocket, host: Participant, listener: Participant
) -> None:
    await host.socket.connection.disconnect()
    await listener.wait_for_presence(isHostConnected=False)
    await join_session(connect_socket, host.user, host.code, "host")
    await listener.wait_for_presence(isHostConnected=True)


async def test_the_session_ends_after_the_grace_period(
    start_server: StartServer, connect_socket: ConnectSocket
) -> None:
    client = start_server(HOST_GRACE_SECONDS="3").client
    host = await start_hosting(connect_socket, client)
    listener = await start_listening(connect_socket, client, host.code)
    await host.socket.connection.disconnect()
    assert (await listener.receive("end"))["reason"] == "hostDisconnected"


def test_a_session_whose_host_never_connects_ends(start_server: StartServer) -> None:
    user = create_user(start_server(HOST_GRACE_SECONDS="1").client)
    code = create_session(user)["code"]
    wait_until(lambda: user.get(f"/api/codes/{code}").status_code == 404)


async def test_the_duration_limit_ends_a_connected_session_without_a_worker(
    database: Database, start_server: StartServer, connect_socket: ConnectSocket
) -> None:
    user = create_user(start_server().client)
    # Inserted directly, so that the server first sees the session with its backdated start.
    database.execute(
        "INSERT INTO live_sessions (code, host_id, book, page, audio_on, started_at)"
        " VALUES ('3H0VRS', %s, 'quran', %s, false, now())",
        (user.id, NEXT_PAGE),
    )
    socket = await connect_socket(user)
    backdate_session(database, "3H0VRS", "2 hours 59 minutes 56 seconds")
    await socket.call("session:join", {"code": "3H0VRS", "role": "host"})
    assert (await socket.wait_for_event("session:end"))["reason"] == "durationLimit"


async def test_a_restart_keeps_the_session_and_its_page(
    start_server: StartServer, connect_socket: ConnectSocket
) -> None:
    first_server = start_server()
    host = await start_hosting(connect_socket, first_server.client)
    await host.send("page", page=NEXT_PAGE)
    first_server.process.terminate()
    await host.socket.wait_for_event("disconnect")

    host.user.client = start_server().client
    returned_host = await join_session(connect_socket, host.user, host.code, "host")
    assert returned_host.acknowledgement["session"]["page"] == NEXT_PAGE

"""The socket events of live sessions. docs/live-sessions.md describes the protocol."""

from typing import Any

import socketio

from halka.database import open_transaction
from halka.errors import CodeNotFoundError
from halka.live_sessions import service
from halka.live_sessions.errors import HostRequiredError
from halka.live_sessions.monitor import get_session_monitor
from halka.live_sessions.rooms import (
    AUDIO_EVENT,
    END_EVENT,
    get_audio_room,
    get_host_room,
    get_listener_room,
    list_session_rooms,
)
from halka.live_sessions.schemas import (
    AudioEvent,
    JoinRequest,
    LeaveRequest,
    LiveSessionPublic,
    MicrophoneEvent,
    MuteRequest,
    PageEvent,
    SessionEvent,
)
from halka.rate_limits import enforce_rate_limit, get_address_key, limit_failed_guesses
from halka.realtime.requests import get_socket_user_id, register_request_handler
from halka.realtime.rooms import get_session_room
from halka.realtime.server import get_socket_server

PAGE_EVENT = "session:page"
MICROPHONE_EVENT = "session:microphone"
# Twice the real-time rate, which leaves room for the burst that follows a network stall.
AUDIO_RATE_LIMIT = "12/3 seconds"
STATE_RATE_LIMIT = "30/3 seconds"


def get_socket_address(sid: str) -> str:
    """Engine.IO's REMOTE_ADDR is a constant under ASGI, so this reads the ASGI scope."""
    client = get_socket_server().get_environ(sid)["asgi.scope"].get("client")
    return get_address_key(client[0] if client else "unknown")


def require_host(sid: str, code: str) -> None:
    if get_host_room(code) not in get_socket_server().rooms(sid):
        raise HostRequiredError


async def join_session(sid: str, request: JoinRequest) -> dict[str, Any]:
    """Enters the rooms under the row lock, so every later change reaches this socket."""
    user_id = await get_socket_user_id(sid)
    async with open_transaction() as session:
        if request.role == "host":
            # Finds only the caller's own session, so it reveals no code and needs no guess limit.
            live_session = await service.lock_active_session(session, request.code, user_id)
            role_rooms = [get_host_room(live_session.code)]
        else:
            async with limit_failed_guesses(get_socket_address(sid), user_id):
                live_session = await service.lock_active_session(session, request.code)
            role_rooms = [get_listener_room(live_session.code), get_audio_room(live_session.code)]
        for room in (get_session_room(live_session.code), *role_rooms):
            await get_socket_server().enter_room(sid, room)

    monitor = get_session_monitor()
    monitor.watch_session(live_session)
    return {
        "session": LiveSessionPublic.model_validate(live_session).model_dump(mode="json"),
        "presence": monitor.get_presence(live_session.code).model_dump(),
    }


async def leave_session(sid: str, request: LeaveRequest) -> None:
    server = get_socket_server()
    rooms = list_session_rooms(request.code)
    if get_host_room(request.code) in server.rooms(sid):
        if request.role == "listener":
            # A host who opens their own link has both roles on one socket.
            rooms = [get_listener_room(request.code), get_audio_room(request.code)]
        else:
            await end_session(sid, request)
    for room in rooms:
        await server.leave_room(sid, room)


async def end_session(sid: str, event: SessionEvent) -> None:
    async with open_transaction() as session:
        await service.end_hosted_session(session, event.code, await get_socket_user_id(sid))


async def set_muted(sid: str, request: MuteRequest) -> None:
    """A muted listener is sent no audio, which saves their mobile data."""
    server = get_socket_server()
    if get_listener_room(request.code) not in server.rooms(sid):
        raise CodeNotFoundError("The socket has not joined a live session with this code.")
    change_room = server.leave_room if request.is_muted else server.enter_room
    await change_room(sid, get_audio_room(request.code))


async def change_state(sid: str, name: str, event: SessionEvent, **values: object) -> None:
    """Stores `values` for late listeners, then sends `event` to the current ones."""
    require_host(sid, event.code)
    await enforce_rate_limit("live_state", STATE_RATE_LIMIT, event.code)
    await service.update_active_session(event.code, **values)
    room = get_session_room(event.code)
    await get_socket_server().emit(name, event.model_dump(), room=room, skip_sid=sid)


async def change_page(sid: str, event: PageEvent) -> None:
    book = service.get_page_book(event.page)
    await change_state(sid, PAGE_EVENT, event, page=event.page, book=book)


async def change_microphone(sid: str, event: MicrophoneEvent) -> None:
    await change_state(sid, MICROPHONE_EVENT, event, audio_on=event.audio_on)


async def relay_audio(sid: str, event: AudioEvent) -> None:
    require_host(sid, event.code)
    await enforce_rate_limit("live_audio", AUDIO_RATE_LIMIT, event.code)
    await get_socket_server().emit(AUDIO_EVENT, event.model_dump(), room=get_audio_room(event.code))


def register_live_session_handlers(server: socketio.AsyncServer) -> None:
    register_request_handler(server, "session:join", JoinRequest, join_session)
    register_request_handler(server, "session:leave", LeaveRequest, leave_session)
    register_request_handler(server, "session:mute", MuteRequest, set_muted)
    register_request_handler(server, PAGE_EVENT, PageEvent, change_page)
    register_request_handler(server, MICROPHONE_EVENT, MicrophoneEvent, change_microphone)
    register_request_handler(server, AUDIO_EVENT, AudioEvent, relay_audio)
    register_request_handler(server, END_EVENT, SessionEvent, end_session)

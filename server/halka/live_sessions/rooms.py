"""The rooms of a live session. Every participant is also in the session's own room."""

from halka.realtime.rooms import get_session_room

NAMESPACE = "/"
AUDIO_EVENT = "session:audio"
END_EVENT = "session:end"


def get_host_room(code: str) -> str:
    return f"{get_session_room(code)}:host"


def get_listener_room(code: str) -> str:
    return f"{get_session_room(code)}:listeners"


def get_audio_room(code: str) -> str:
    """The listeners who have not muted."""
    return f"{get_session_room(code)}:audio"


def list_session_rooms(code: str) -> list[str]:
    return [
        get_session_room(code),
        get_host_room(code),
        get_listener_room(code),
        get_audio_room(code),
    ]

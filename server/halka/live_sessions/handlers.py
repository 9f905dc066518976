import socketio


def register_live_session_handlers(server: socketio.AsyncServer) -> None:
    """Registers the socket events of live sessions."""

from sqlalchemy import Connection, delete

from halka.live_sessions.models import LiveSession, build_active_condition


def delete_ended_sessions(connection: Connection) -> None:
    """Deletes sessions that were ended or have passed the duration limit, freeing their codes."""
    connection.execute(delete(LiveSession).where(~build_active_condition()))

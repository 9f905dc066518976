from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.live_sessions.models import LiveSession
from halka.realtime.events import publish_after_commit
from halka.realtime.rooms import get_session_room


async def delete_hosted_sessions(session: AsyncSession, host_id: UUID) -> None:
    for live_session in await session.exec(
        select(LiveSession).where(LiveSession.host_id == host_id)
    ):
        code = live_session.code
        publish_after_commit(session, "session:end", {"code": code}, get_session_room(code))
        await session.delete(live_session)

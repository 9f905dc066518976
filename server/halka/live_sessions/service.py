from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.books import Book
from halka.codes.allocation import allocate_code
from halka.codes.format import parse_join_code
from halka.database import open_autocommit_connection
from halka.errors import CodeNotFoundError
from halka.live_sessions.errors import HostRequiredError
from halka.live_sessions.models import LiveSession, build_active_condition
from halka.live_sessions.rooms import END_EVENT
from halka.live_sessions.schemas import EndReason
from halka.models import get_current_time
from halka.realtime.events import publish_after_commit
from halka.realtime.rooms import get_session_room


def get_page_book(page: str) -> Book:
    return Book(page.partition(":")[0])


def publish_end(session: AsyncSession, code: str, reason: EndReason) -> None:
    payload = {"code": code, "reason": reason}
    publish_after_commit(session, END_EVENT, payload, get_session_room(code))


async def end_matching_sessions(
    session: AsyncSession, reason: EndReason, *conditions: ColumnElement[bool]
) -> int:
    """Returns the number ended. Of concurrent callers, only one ends and publishes a session."""
    result = await session.exec(
        update(LiveSession)
        .where(col(LiveSession.ended_at).is_(None), *conditions)
        .values(ended_at=get_current_time(), audio_on=False)
        .returning(col(LiveSession.code))
    )
    codes = result.scalars().all()
    for code in codes:
        publish_end(session, code, reason)
    return len(codes)


async def end_session(session: AsyncSession, code: str, reason: EndReason) -> None:
    await end_matching_sessions(session, reason, col(LiveSession.code) == code)


async def end_hosted_session(session: AsyncSession, code: str, host_id: UUID) -> None:
    conditions = (col(LiveSession.code) == code, col(LiveSession.host_id) == host_id)
    if await end_matching_sessions(session, EndReason.HOST_LEFT, *conditions) == 0:
        raise HostRequiredError


async def create_session(session: AsyncSession, host_id: UUID, page: str) -> LiveSession:
    """A user hosts one session at a time, so this ends their previous one."""
    await end_matching_sessions(session, EndReason.HOST_LEFT, col(LiveSession.host_id) == host_id)
    live_session = LiveSession(
        code=await allocate_code(session), host_id=host_id, book=get_page_book(page), page=page
    )
    session.add(live_session)
    return live_session


async def list_active_sessions(session: AsyncSession) -> Sequence[LiveSession]:
    return (await session.exec(select(LiveSession).where(build_active_condition()))).all()


async def lock_active_session(
    session: AsyncSession, text: str, host_id: UUID | None = None
) -> LiveSession:
    """Finds the session whose code is in `text`, and holds off changes to it until commit."""
    code = parse_join_code(text)
    if code is not None:
        live_session = await session.get(LiveSession, code, with_for_update={"read": True})
        if live_session and live_session.is_active() and host_id in (None, live_session.host_id):
            return live_session
    raise CodeNotFoundError("No active live session has this code.")


async def update_active_session(code: str, **values: object) -> None:
    statement = (
        update(LiveSession)
        .where(col(LiveSession.code) == code, build_active_condition())
        .values(**values)
    )
    async with open_autocommit_connection() as connection:
        if (await connection.execute(statement)).rowcount == 0:
            raise HostRequiredError


async def delete_hosted_sessions(session: AsyncSession, host_id: UUID) -> None:
    is_hosted = col(LiveSession.host_id) == host_id
    await end_matching_sessions(session, EndReason.HOST_LEFT, is_hosted)
    await session.exec(delete(LiveSession).where(is_hosted))

from sqlalchemy import exists, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.codes.format import JOIN_CODE_LENGTH, generate_code
from halka.groups.models import Group
from halka.live_sessions.models import LiveSession


async def allocate_code(session: AsyncSession) -> str:
    """Returns a code that no group or live session has, reserved until the transaction ends.

    No unique index spans two tables, so an advisory lock on the code excludes other allocators.
    """
    while True:
        code = generate_code(JOIN_CODE_LENGTH)
        lock = select(func.pg_try_advisory_xact_lock(func.hashtextextended(code, 0)))
        if not await session.scalar(lock):
            continue
        is_used = or_(
            exists().where(col(Group.invite_code) == code),
            exists().where(col(LiveSession.code) == code),
        )
        if not await session.scalar(select(is_used)):
            return code

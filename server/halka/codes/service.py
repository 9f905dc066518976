from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.codes.format import parse_join_code
from halka.codes.schemas import CodePreview, LiveSessionPreview
from halka.errors import CodeNotFoundError
from halka.groups.models import Group
from halka.groups.queries import find_group_preview
from halka.live_sessions.models import LiveSession


async def get_code_preview(session: AsyncSession, text: str, viewer_id: UUID | None) -> CodePreview:
    code = parse_join_code(text)
    if code is not None:
        group = await find_group_preview(session, col(Group.invite_code) == code, viewer_id)
        if group is not None:
            return CodePreview(type="group", code=code, group=group)
        live_session = await session.get(LiveSession, code)
        if live_session is not None and live_session.is_active():
            preview = LiveSessionPreview.model_validate(live_session)
            return CodePreview(type="liveSession", code=code, live_session=preview)
    raise CodeNotFoundError("No group or active live session has this code.")

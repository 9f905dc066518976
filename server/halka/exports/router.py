from fastapi import APIRouter

from halka.auth import CurrentUser
from halka.database import SessionDependency
from halka.exports import service
from halka.exports.schemas import UserExport
from halka.rate_limits import enforce_rate_limit
from halka.settings import get_settings

router = APIRouter(prefix="/api", tags=["exports"])


@router.get("/users/me/export")
async def export_current_user(user: CurrentUser, session: SessionDependency) -> UserExport:
    """All of the caller's server records."""
    await enforce_rate_limit("export", get_settings().export_rate_limit, str(user.id))
    return await service.export_user(session, user)

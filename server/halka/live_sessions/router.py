from fastapi import APIRouter, status

from halka.auth import CurrentUser
from halka.database import SessionDependency
from halka.live_sessions import service
from halka.live_sessions.monitor import get_session_monitor
from halka.live_sessions.schemas import LiveSessionCreate, LiveSessionPublic
from halka.rate_limits import enforce_rate_limit

CREATE_RATE_LIMIT = "20/10 minutes"

router = APIRouter(prefix="/api", tags=["live_sessions"])


@router.post("/live-sessions", status_code=status.HTTP_201_CREATED)
async def create_live_session(
    body: LiveSessionCreate, user: CurrentUser, session: SessionDependency
) -> LiveSessionPublic:
    """Starts a session and ends the caller's previous one. The host then joins over the socket."""
    await enforce_rate_limit("live_create", CREATE_RATE_LIMIT, str(user.id))
    live_session = await service.create_session(session, user.id, body.page)
    get_session_monitor().watch_session(live_session)
    return LiveSessionPublic.model_validate(live_session)

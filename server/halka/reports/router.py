from fastapi import APIRouter

from halka.auth import CurrentUser
from halka.database import SessionDependency
from halka.rate_limits import ClientAddress
from halka.reports import service
from halka.reports.schemas import ReportCreate

router = APIRouter(prefix="/api", tags=["reports"])


@router.post("/reports", status_code=204)
async def create_report(
    body: ReportCreate, user: CurrentUser, address: ClientAddress, session: SessionDependency
) -> None:
    """Reports a public or joined group, or a fellow member, to the operator by mail."""
    await service.submit_report(session, user, address, body)

from fastapi import APIRouter

from halka.auth import CurrentUser
from halka.codes import service
from halka.codes.schemas import CodePreview
from halka.database import SessionDependency
from halka.rate_limits import ClientAddress, limit_failed_guesses

router = APIRouter(prefix="/api", tags=["codes"])


@router.get("/codes/{code}")
async def get_code_preview(
    code: str, user: CurrentUser, address: ClientAddress, session: SessionDependency
) -> CodePreview:
    async with limit_failed_guesses(address, user.id):
        return await service.get_code_preview(session, code, user.id)

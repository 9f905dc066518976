from fastapi import APIRouter

from halka.auth import CurrentUser, encode_token
from halka.database import SessionDependency
from halka.rate_limits import ClientAddress, enforce_rate_limit, limit_failed_guesses
from halka.settings import get_settings
from halka.users import service
from halka.users.models import User
from halka.users.schemas import TokenCreate, TokenPublic, UserCreate, UserPublic, UserUpdate

router = APIRouter(prefix="/api", tags=["users"])


def issue_token(user: User) -> TokenPublic:
    return TokenPublic(token=encode_token(user.id), user=UserPublic.model_validate(user))


@router.post("/users", status_code=201)
async def create_user(
    body: UserCreate, address: ClientAddress, session: SessionDependency
) -> TokenPublic:
    await enforce_rate_limit("registration", get_settings().registration_rate_limit, address)
    return issue_token(await service.register_user(session, body))


@router.post("/tokens")
async def create_token(
    body: TokenCreate, address: ClientAddress, session: SessionDependency
) -> TokenPublic:
    async with limit_failed_guesses(address):
        user = await service.get_user_by_recovery_code(session, body.recovery_code)
    return issue_token(user)


@router.get("/users/me")
async def get_current_user(user: CurrentUser) -> UserPublic:
    return UserPublic.model_validate(user)


@router.patch("/users/me")
async def update_current_user(
    body: UserUpdate, user: CurrentUser, session: SessionDependency
) -> UserPublic:
    await service.update_user(session, user, body)
    return UserPublic.model_validate(user)


@router.delete("/users/me", status_code=204)
async def delete_current_user(user: CurrentUser, session: SessionDependency) -> None:
    await service.delete_user(session, user)

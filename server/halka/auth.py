"""Bearer tokens and the dependencies that identify the caller."""

from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from halka.database import SessionDependency
from halka.errors import InvalidTokenError, TokenExpiredError
from halka.settings import get_settings
from halka.users.models import User

ALGORITHM = "HS256"

bearer_scheme = HTTPBearer(auto_error=False)


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=get_settings().token_lifetime_seconds)
    claims = {"sub": str(user_id), "exp": expires_at}
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def decode_token(token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, get_signing_key(), [ALGORITHM], options={"require": ["exp", "sub"]}
        )
        return UUID(claims["sub"])
    except jwt.ExpiredSignatureError as error:
        raise TokenExpiredError("The token has expired.") from error
    except (jwt.InvalidTokenError, ValueError) as error:
        raise InvalidTokenError("The token is malformed or has a wrong signature.") from error


async def get_token_user_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token.")
    return decode_token(credentials.credentials)


# Makes no query, so the user may have been deleted. Prefer CurrentUser.
TokenUserId = Annotated[UUID, Depends(get_token_user_id)]


async def load_current_user(
    request: Request, user_id: TokenUserId, session: SessionDependency
) -> User:
    """Loads the caller and, for a write, locks their row until commit.

    One user's writes therefore run one at a time: per-user limits hold, and no write races with
    the deletion of that user. The lock is FOR NO KEY UPDATE, which lets other transactions
    reference the user. Lock order everywhere is user, then group.
    """
    lock = None if request.method in ("GET", "HEAD") else {"key_share": True}
    user = await session.get(User, user_id, with_for_update=lock)
    if user is None:
        raise InvalidTokenError("The token's user does not exist.")
    return user


CurrentUser = Annotated[User, Depends(load_current_user)]

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from halka.database import open_autocommit_connection
from halka.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    """Answers 503 while PostgreSQL is unreachable."""
    async with open_autocommit_connection() as connection:
        await connection.execute(text("SELECT 1"))
    return Health(status="ok")

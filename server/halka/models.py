"""The base class and column helpers of the tables."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import Column, Enum
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


class TableModel(SQLModel):
    """Importing this base applies the constraint naming convention."""


def create_enum_column(enum_class: type[StrEnum], *, primary_key: bool = False) -> Column[Any]:
    """A PostgreSQL enum column that stores the same values as the API."""
    enum_type = Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(enum_type, nullable=False, primary_key=primary_key)


def get_current_time() -> datetime:
    return datetime.now(UTC)

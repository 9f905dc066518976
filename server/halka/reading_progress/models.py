from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from halka.books import Book
from halka.models import TableModel, create_enum_column


class Position(TableModel, table=True):
    __tablename__ = "positions"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    book: Book = Field(sa_column=create_enum_column(Book, primary_key=True))
    ref_id: str = Field(max_length=40)
    updated_at: datetime


class Counter(TableModel, table=True):
    __tablename__ = "counters"
    __table_args__ = (CheckConstraint("target >= 1 AND count BETWEEN 0 AND target", name="count"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    passage_id: str = Field(primary_key=True, max_length=80)
    count: int
    target: int

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from halka.models import TableModel, create_enum_column, get_current_time

MAX_DISPLAY_NAME_LENGTH = 30


class Language(StrEnum):
    TURKISH = "tr"
    ENGLISH = "en"
    DUTCH = "nl"


class User(TableModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(primary_key=True)
    display_name: str = Field(max_length=MAX_DISPLAY_NAME_LENGTH)
    recovery_code_hash: str = Field(unique=True)
    language: Language = Field(sa_column=create_enum_column(Language))
    created_at: datetime = Field(default_factory=get_current_time)

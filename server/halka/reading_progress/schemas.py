from datetime import datetime
from typing import Annotated, Self

from fastapi import Path
from pydantic import Field, model_validator

from halka.books import Book
from halka.schemas import ApiSchema, ClientTimestamp

# The server checks only the form of an id. Which pages and passages exist depends on the app build.
PAGE_ID_PATTERN = (
    r"^(quran:juz[1-9][0-9]?:p[1-9][0-9]?"
    r"|cevsen:bab[1-9][0-9]{0,2}"
    r"|hizb:portion[1-9][0-9]?:p[1-9][0-9]{0,2})$"
)
PASSAGE_ID_PATTERN = r"^(quran|cevsen|hizb):[1-9][0-9]{0,2}(:[A-Za-z0-9]{1,40})?$"
MAX_COUNTER_TARGET = 9999

PassageIdPath = Annotated[str, Path(alias="passageId", pattern=PASSAGE_ID_PATTERN)]


class PositionUpdate(ApiSchema):
    ref_id: str = Field(pattern=PAGE_ID_PATTERN)
    updated_at: ClientTimestamp


class PositionPublic(ApiSchema):
    book: Book
    ref_id: str
    updated_at: datetime


class CounterUpdate(ApiSchema):
    count: int = Field(ge=0, le=MAX_COUNTER_TARGET)
    target: int = Field(ge=1, le=MAX_COUNTER_TARGET)

    @model_validator(mode="after")
    def validate_count(self) -> Self:
        if self.count > self.target:
            raise ValueError(f"count {self.count} exceeds target {self.target}")
        return self


class CounterPublic(ApiSchema):
    passage_id: str
    count: int
    target: int

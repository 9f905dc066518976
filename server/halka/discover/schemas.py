from uuid import UUID

from halka.books import Book
from halka.schemas import ApiSchema


class DiscoverGroup(ApiSchema):
    id: UUID
    name: str
    book: Book
    member_count: int
    open_part_count: int
    is_member: bool


class DiscoverPage(ApiSchema):
    items: list[DiscoverGroup]
    next_cursor: str | None

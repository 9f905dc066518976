"""The opaque cursor: the sort key of a page's last group."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter

from halka.errors import InvalidRequestError

# has_open_parts, created_at, id
SortKey = tuple[bool, datetime, UUID]

sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[bool, AwareDatetime, UUID])


def encode_cursor(sort_key: SortKey) -> str:
    return urlsafe_b64encode(sort_key_adapter.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        has_open_parts, created_at, group_id = sort_key_adapter.validate_json(
            urlsafe_b64decode(cursor)
        )
        return has_open_parts, created_at.astimezone(UTC), group_id
    except (ValueError, OverflowError) as error:
        raise InvalidRequestError("cursor is not a nextCursor of this route.") from error

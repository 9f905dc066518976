"""Pure rules that divide part indexes among members."""

from collections.abc import Sequence
from uuid import UUID

from halka.books import PART_COUNTS, Book
from halka.groups.models import DistributionMode

BAB_COUNT = PART_COUNTS[Book.CEVSEN]
ASSIGNED_MODES = (DistributionMode.EQUAL, DistributionMode.TURN)


def split_into_shares(indexes: Sequence[int], share_count: int) -> list[Sequence[int]]:
    """Contiguous shares, as equal as possible; the first ones take the remainder."""
    size, remainder = divmod(len(indexes), share_count)
    offsets = [share * size + min(share, remainder) for share in range(share_count + 1)]
    return [indexes[offsets[share] : offsets[share + 1]] for share in range(share_count)]


def distribute_parts(
    mode: DistributionMode, round_number: int, indexes: Sequence[int], member_ids: Sequence[UUID]
) -> dict[int, UUID]:
    """Maps each of `indexes` to its owner. `member_ids` is in turn order. A pool assigns none."""
    if mode is DistributionMode.EQUAL:
        shares = split_into_shares(indexes, len(member_ids))
        return {
            index: member_id
            for member_id, share in zip(member_ids, shares, strict=True)
            for index in share
        }
    if mode is DistributionMode.TURN:
        offset = (round_number - 1) * BAB_COUNT
        return {index: member_ids[(offset + index - 1) % len(member_ids)] for index in indexes}
    return {}

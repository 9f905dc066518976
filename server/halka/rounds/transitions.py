"""The state machine of one part. docs/api.md has the same rules as a table."""

from uuid import UUID

from halka.errors import PartAlreadyReadError, PartChangedError, PartTakenError
from halka.models import get_current_time
from halka.rounds.models import Part, PartState
from halka.rounds.schemas import PartReadMark


def assign_part(part: Part, user_id: UUID) -> None:
    part.state = PartState.CLAIMED
    part.claimed_by = user_id
    part.claimed_at = get_current_time()
    part.version += 1


def reject_other_owner(part: Part, user_id: UUID) -> None:
    if part.state is not PartState.OPEN and part.claimed_by != user_id:
        raise PartTakenError(f"Part {part.index} is {part.state} by another member.")


def require_state(part: Part, state: PartState, version: int) -> None:
    if part.state is not state or part.version != version:
        raise PartChangedError(
            f"Part {part.index} is {part.state} at version {part.version}, "
            f"not {state} at version {version}."
        )


def is_own_in_state(part: Part, user_id: UUID, state: PartState) -> bool:
    return part.state is state and part.claimed_by == user_id


def apply_claim(part: Part, user_id: UUID, version: int) -> None:
    reject_other_owner(part, user_id)
    require_state(part, PartState.OPEN, version)
    assign_part(part, user_id)


def apply_release(part: Part, user_id: UUID, version: int, *, is_admin: bool) -> None:
    if part.state is PartState.READ:
        raise PartAlreadyReadError(f"Part {part.index} is read and cannot be released.")
    if not is_admin:
        reject_other_owner(part, user_id)
    require_state(part, PartState.CLAIMED, version)
    part.state = PartState.OPEN
    part.claimed_by = None
    part.claimed_at = None
    part.version += 1


def apply_read_mark(part: Part, user_id: UUID, mark: PartReadMark) -> None:
    reject_other_owner(part, user_id)
    if part.state is PartState.OPEN:
        # Any version is accepted: the part may have been reopened while the phone was offline.
        part.claimed_by = user_id
        part.claimed_at = mark.read_at
    else:
        require_state(part, PartState.CLAIMED, mark.version)
    part.state = PartState.READ
    part.read_at = mark.read_at
    part.via_print = mark.via_print
    part.version += 1


def apply_undo(part: Part, user_id: UUID, version: int) -> None:
    reject_other_owner(part, user_id)
    require_state(part, PartState.READ, version)
    part.state = PartState.CLAIMED
    part.read_at = None
    part.via_print = False
    part.version += 1

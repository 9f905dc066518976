from uuid import UUID

from passlib.hash import pbkdf2_sha256
from sqlalchemy import union
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.errors import IdentityConflictError, RecoveryCodeNotFoundError
from halka.groups.memberships import end_memberships
from halka.groups.models import Group, Membership
from halka.live_sessions.service import delete_hosted_sessions
from halka.realtime.events import publish_board_refresh, publish_user_deleted
from halka.rounds.models import Part, Round
from halka.users.models import User
from halka.users.schemas import UserCreate, UserUpdate

# A recovery code has 100 random bits, so it needs neither a per-user salt nor many rounds, and a
# constant salt makes restoring one indexed lookup. Changing either value locks every user out.
recovery_code_hasher: type[pbkdf2_sha256] = pbkdf2_sha256.using(  # type: ignore[no-untyped-call]
    salt=b"halka-recovery-code", rounds=1000
)


def hash_recovery_code(recovery_code: str) -> str:
    return recovery_code_hasher.hash(recovery_code)


async def register_user(session: AsyncSession, registration: UserCreate) -> User:
    """Idempotent: a repeat with the same id and recovery code returns the stored user."""
    candidate = User(
        id=registration.id,
        display_name=registration.display_name or "",
        recovery_code_hash=hash_recovery_code(registration.recovery_code),
        language=registration.language,
    )
    await session.exec(insert(User).values(candidate.model_dump()).on_conflict_do_nothing())
    user = await session.get(User, candidate.id)
    if user is None or user.recovery_code_hash != candidate.recovery_code_hash:
        raise IdentityConflictError("id or recoveryCode belongs to another identity.")
    return user


async def get_user_by_recovery_code(session: AsyncSession, recovery_code: str) -> User:
    """`recovery_code` is in the normalized form that parse_recovery_code returns."""
    code_hash = hash_recovery_code(recovery_code)
    user = (await session.exec(select(User).where(User.recovery_code_hash == code_hash))).first()
    if user is None:
        raise RecoveryCodeNotFoundError("No user has this recovery code.")
    return user


async def list_group_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    return set(await session.exec(select(Membership.group_id).where(Membership.user_id == user_id)))


async def update_user(session: AsyncSession, user: User, changes: UserUpdate) -> None:
    if changes.language is not None:
        user.language = changes.language
    if changes.display_name is not None and changes.display_name != user.display_name:
        user.display_name = changes.display_name
        for group_id in await list_group_ids(session, user.id):
            publish_board_refresh(session, group_id)


async def lock_affected_groups(session: AsyncSession, user_id: UUID) -> list[Group]:
    """Locks, in id order, the groups that have the user as a member or as a past reader."""
    group_ids = union(
        select(Membership.group_id).where(Membership.user_id == user_id),
        select(Round.group_id).join(Part).where(Part.claimed_by == user_id),
    )
    statement = select(Group).where(col(Group.id).in_(group_ids)).order_by(col(Group.id))
    return list(await session.exec(statement.with_for_update()))


async def delete_user(session: AsyncSession, user: User) -> None:
    """Erases the user's records. Plans, positions and counters go by cascade."""
    if await session.get(User, user.id, with_for_update={"key_share": True}) is None:
        return
    groups = await lock_affected_groups(session, user.id)
    joined_group_ids = await list_group_ids(session, user.id)
    joined_groups = [group for group in groups if group.id in joined_group_ids]
    await end_memberships(session, joined_groups, user.id)
    for group in groups:
        if group.id not in joined_group_ids:
            publish_board_refresh(session, group.id)
    await session.exec(
        update(Part)
        .where(col(Part.claimed_by) == user.id)
        .values(claimed_by=None, claimed_at=None, version=col(Part.version) + 1)
    )
    await delete_hosted_sessions(session, user.id)
    await session.delete(user)
    publish_user_deleted(session, user.id)

"""The operator's commands: `python -m halka.moderation --help`."""

import argparse
import asyncio
import sys
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.codes.allocation import allocate_code
from halka.database import get_engine, open_transaction
from halka.errors import ApiError
from halka.groups.access import lock_group
from halka.groups.memberships import end_membership
from halka.groups.models import Group, Membership
from halka.realtime.events import publish_board_refresh


def unlist_group(session: AsyncSession, group: Group) -> str:
    if not group.is_public:
        return f'"{group.name}" is already private.'
    group.is_public = False
    publish_board_refresh(session, group.id)
    return f'Unlisted "{group.name}". Its admin has user id {group.admin_id}.'


async def remove_member(session: AsyncSession, group: Group, user_id: UUID) -> str:
    if await session.get(Membership, (group.id, user_id)) is None:
        sys.exit(f"User {user_id} is not a member of group {group.id}.")
    group.invite_code = await allocate_code(session)
    await end_membership(session, group, user_id)
    return f'Removed user {user_id} from "{group.name}".'


async def run_command(arguments: argparse.Namespace) -> str:
    try:
        async with open_transaction() as session:
            group = await lock_group(session, col(Group.id) == arguments.group_id)
            if group is None:
                sys.exit(f"No group has id {arguments.group_id}.")
            if arguments.command == "unlist-group":
                return unlist_group(session, group)
            return await remove_member(session, group, arguments.user_id)
    except ApiError as error:
        sys.exit(error.detail)
    finally:
        await get_engine().dispose()


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m halka.moderation")
    commands = parser.add_subparsers(dest="command", required=True)
    unlist_parser = commands.add_parser("unlist-group", help="take a group out of Discover")
    unlist_parser.add_argument("group_id", type=UUID)
    remove_parser = commands.add_parser("remove-member", help="remove a member from a group")
    remove_parser.add_argument("group_id", type=UUID)
    remove_parser.add_argument("user_id", type=UUID)
    return parser.parse_args()


if __name__ == "__main__":
    print(asyncio.run(run_command(parse_arguments())))

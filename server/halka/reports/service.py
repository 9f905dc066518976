"""Turns a report into mail for the operator. No table holds reports."""

import logging
import unicodedata
from uuid import UUID

import kombu.exceptions
import sqlalchemy.exc
from fastapi.concurrency import run_in_threadpool
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.errors import ApiError, GroupNotFoundError, MemberNotFoundError
from halka.groups.models import Membership
from halka.groups.schemas import GroupPreview
from halka.groups.service import get_group_preview
from halka.rate_limits import enforce_rate_limit
from halka.reports.schemas import ReportCreate
from halka.reports.tasks import send_report_mail
from halka.settings import get_settings
from halka.text import CONTROL_CATEGORIES
from halka.users.models import User

logger = logging.getLogger(__name__)


class ReportsUnavailableError(ApiError):
    status_code = 503
    code = "reports_unavailable"


async def get_reported_member(session: AsyncSession, group: GroupPreview, user_id: UUID) -> User:
    # An outsider must not be able to test who is a member.
    if not group.is_member:
        raise GroupNotFoundError
    statement = select(User).join(Membership).where(Membership.group_id == group.id)
    member = (await session.exec(statement.where(User.id == user_id))).first()
    if member is None:
        raise MemberNotFoundError("userId is not a member of the group.")
    return member


def quote_comment(comment: str) -> list[str]:
    """Prefixes each line, so that a comment cannot pose as the server's own lines."""
    return [
        "> "
        + "".join(char for char in line if unicodedata.category(char) not in CONTROL_CATEGORIES)
        for line in comment.strip().splitlines()
    ]


def format_body(
    report: ReportCreate, reporter: User, group: GroupPreview, member: User | None
) -> str:
    lines = [
        f"Reason: {report.reason}",
        f"Reporter id: {reporter.id} (language {reporter.language})",
        f"Group id: {group.id} ({'public' if group.is_public else 'private'}, {group.book})",
        f"Group name: {group.name}",
    ]
    command = f"unlist-group {group.id}"
    if member is not None:
        lines += [f"Member id: {member.id}", f"Member name: {member.display_name}"]
        command = f"remove-member {group.id} {member.id}"
    lines += ["", "To act on it, run in the server directory:"]
    lines += [f"python -m halka.moderation {command}"]
    if comment_lines := quote_comment(report.comment):
        lines += ["", "The reporter's comment:", *comment_lines]
    return "\n".join(lines)


async def enqueue_mail(subject: str, body: str) -> None:
    try:
        # argsrepr keeps the names and the comment out of the worker's logs.
        await run_in_threadpool(send_report_mail.apply_async, (subject, body), argsrepr="(hidden)")
    except (kombu.exceptions.OperationalError, sqlalchemy.exc.OperationalError) as error:
        logger.warning("Cannot enqueue a report: the job broker is unreachable")
        raise ReportsUnavailableError("The job broker is unreachable.") from error


async def submit_report(
    session: AsyncSession, reporter: User, address: str, report: ReportCreate
) -> None:
    settings = get_settings()
    group = await get_group_preview(session, report.group_id, reporter.id)
    member = await get_reported_member(session, group, report.user_id) if report.user_id else None
    if settings.smtp_host is None or settings.operator_email is None:
        logger.warning("A report was refused because SMTP_HOST or OPERATOR_EMAIL is not set")
        raise ReportsUnavailableError("The server has no SMTP_HOST or OPERATOR_EMAIL.")
    # The user's limit comes first, so one user cannot exhaust a shared address.
    await enforce_rate_limit("user_report", settings.user_report_rate_limit, str(reporter.id))
    await enforce_rate_limit("address_report", settings.address_report_rate_limit, address)
    # Headers hold only an enum value and an id, never users' text.
    subject = f"Halka {'member' if member else 'group'} report: {report.reason}, {group.id}"
    await enqueue_mail(subject, format_body(report, reporter, group, member))

import pytest

from tests.openapi_walk.operations import Operation
from tests.reports.conftest import mailbox

__all__ = ["mailbox"]


@pytest.fixture(autouse=True)
def configure_mail(request: pytest.FixtureRequest, operation: Operation) -> None:
    """Without a mail server, a report is refused before its input is used."""
    if operation.id == "createReport":
        request.getfixturevalue("mailbox")

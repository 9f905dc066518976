import pytest
from fastapi.testclient import TestClient

from tests.databases import Database
from tests.factories import ApiUser, create_user


@pytest.fixture(autouse=True)
def unlist_other_groups(database: Database) -> None:
    """Discover lists the whole shared database, so earlier tests' groups are made private."""
    database.execute("UPDATE groups SET is_public = false WHERE is_public")


@pytest.fixture
def user(client: TestClient) -> ApiUser:
    return create_user(client)

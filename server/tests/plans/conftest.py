import pytest
from fastapi.testclient import TestClient

from tests.factories import ApiUser, create_user


@pytest.fixture
def user(client: TestClient) -> ApiUser:
    return create_user(client)

import pytest

from tests.live_sessions.helpers import Participant, start_hosting, start_listening
from tests.servers import ServerProcess
from tests.sockets import ConnectSocket


@pytest.fixture
async def host(server: ServerProcess, connect_socket: ConnectSocket) -> Participant:
    return await start_hosting(connect_socket, server.client)


@pytest.fixture
async def listener(
    server: ServerProcess, connect_socket: ConnectSocket, host: Participant
) -> Participant:
    return await start_listening(connect_socket, server.client, host.code)

import os
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.databases import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60


@dataclass
class ServerProcess:
    url: str
    client: httpx.Client
    process: subprocess.Popen[bytes]
    log_path: Path


StartServer = Callable[..., ServerProcess]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def is_listening(server: ServerProcess) -> bool:
    assert server.process.poll() is None, server.log_path.read_text()
    try:
        server.client.get("/health")
    except httpx.TransportError:
        return False
    return True


@contextmanager
def run_server(**environment: str) -> Iterator[ServerProcess]:
    """Runs uvicorn on a free loopback port, or on UVICORN_PORT, with `environment` added."""
    environment.setdefault("UVICORN_PORT", str(find_free_port()))
    url = f"http://127.0.0.1:{environment['UVICORN_PORT']}"
    with (
        tempfile.NamedTemporaryFile(suffix=".log") as log_file,
        httpx.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
        subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "halka.main:app", "--timeout-keep-alive", "600"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        server = ServerProcess(url, client, process, Path(log_file.name))
        try:
            wait_until(lambda: is_listening(server))
            yield server
        finally:
            process.kill()

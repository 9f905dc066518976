from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx


def send_concurrently(requests: Sequence[Callable[[], httpx.Response]]) -> list[httpx.Response]:
    """Starts all `requests` at the same moment and returns their responses in order."""
    barrier = Barrier(len(requests))

    def send_request(request: Callable[[], httpx.Response]) -> httpx.Response:
        barrier.wait()
        return request()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(send_request, requests))

import asyncio
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from typing import TypeVar

from creel.errors import ServerBusyError

Result = TypeVar("Result")


class WorkQueue:
    """Runs CPU-bound work on `thread_count` threads, which bounds its memory use.

    Only the event loop calls these methods, so the count needs no lock.
    """

    def __init__(self, name: str, thread_count: int, max_size: int) -> None:
        self.name = name
        self.executor = ThreadPoolExecutor(thread_count, thread_name_prefix=name)
        self.max_size = max_size
        self.size = 0

    @contextmanager
    def acquire_slot(self) -> Iterator[None]:
        if self.size >= self.max_size:
            raise ServerBusyError(f"The {self.name} queue is full ({self.max_size} requests).")
        self.size += 1
        try:
            yield
        finally:
            self.size -= 1

    async def run(self, function: Callable[[], Result]) -> Result:
        return await asyncio.get_running_loop().run_in_executor(self.executor, function)

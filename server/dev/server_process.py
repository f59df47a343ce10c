"""Runs the production command `creel start-server` in its own process, on loopback."""

import os
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx
from pydantic import SecretStr

from creel.settings import Settings
from dev.smtp_sink import find_free_port

CREEL_COMMAND = Path(sys.executable).with_name("creel")


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def events_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/sync/events"

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"The server exited:\n{self.log_path.read_text()}")
        try:
            return httpx.get(f"{self.url}/health").is_success
        except httpx.TransportError:
            return False

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {timeout_seconds} s")
        time.sleep(0.05)


def build_environment(settings: Settings) -> dict[str, str]:
    """This process's environment, with `settings` as variables."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_none=True).items()
    }
    return {**os.environ, **variables}


@contextmanager
def start_server_process(
    settings: Settings, command: Path = CREEL_COMMAND
) -> Iterator[ServerProcess]:
    port = find_free_port()
    with NamedTemporaryFile() as log_file:
        process = subprocess.Popen(
            [command, "start-server", "--port", str(port)],
            env=build_environment(settings),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        server = ServerProcess(process, port, Path(log_file.name))
        try:
            wait_until(server.is_ready)
            yield server
        finally:
            server.kill()

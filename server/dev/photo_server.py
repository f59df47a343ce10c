"""A local stand-in for the hosts that serve an archive's photos."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from io import BytesIO
from random import Random
from threading import Thread

from PIL import Image


@dataclass(frozen=True)
class Response:
    status: int = 200
    body: bytes = b""
    headers: dict[str, str] = field(default_factory=dict)


def create_noise_photo(seed: str) -> bytes:
    output = BytesIO()
    Image.frombytes("L", (32, 32), Random(seed).randbytes(32 * 32)).save(output, "JPEG")
    return output.getvalue()


class PhotoServer(ThreadingHTTPServer):
    """Serves the noise photo of each path, after that path's `queued_responses`."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), PhotoHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requested_paths: list[str] = []
        self.queued_responses: defaultdict[str, list[Response]] = defaultdict(list)


class PhotoHandler(BaseHTTPRequestHandler):
    server: PhotoServer

    def do_GET(self) -> None:
        self.server.requested_paths.append(self.path)
        queue = self.server.queued_responses[self.path]
        response = queue.pop(0) if queue else Response(body=create_noise_photo(self.path))
        self.send_response(response.status)
        for name, value in ({"Content-Length": str(len(response.body))} | response.headers).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.body)

    def log_message(self, format: str, *args: object) -> None:
        pass


@contextmanager
def run_photo_server() -> Iterator[PhotoServer]:
    with PhotoServer() as server:
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()

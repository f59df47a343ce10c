from collections import defaultdict
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from io import BytesIO
from random import Random
from threading import Thread

import pytest
from PIL import Image


def create_noise_photo(seed):
    output = BytesIO()
    Image.frombytes("L", (32, 32), Random(seed).randbytes(32 * 32)).save(output, "JPEG")
    return output.getvalue()


class PhotoServer(ThreadingHTTPServer):
    """Serves a different photo at each path, after the path's `queued_responses`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), PhotoHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requested_paths = []
        self.queued_responses = defaultdict(list)

    def queue_response(self, path, status=200, body=b"", headers=None, count=1):
        self.queued_responses[path] += [(status, body, headers or {})] * count

    def get_photo(self, path):
        return create_noise_photo(path)


class PhotoHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        queue = self.server.queued_responses[self.path]
        status, body, headers = queue.pop(0) if queue else (200, create_noise_photo(self.path), {})
        self.send_response(status)
        for name, value in ({"Content-Length": str(len(body))} | headers).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *_):
        pass


@pytest.fixture
def photo_server():
    with PhotoServer() as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()

import pytest

from dev.photo_server import run_photo_server


@pytest.fixture
def photo_server():
    with run_photo_server() as server:
        yield server

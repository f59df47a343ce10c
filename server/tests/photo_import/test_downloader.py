from contextlib import suppress

import pytest

from dev.photo_server import Response, create_noise_photo
from training.photo_import.downloader import (
    ATTEMPT_COUNT,
    MAX_HOST_FAILURE_COUNT,
    MAX_PHOTO_BYTES,
    PermanentDownloadError,
    PhotoDownloader,
    TemporaryDownloadError,
    create_client,
)


@pytest.fixture
def sleep_calls():
    return []


@pytest.fixture
def download_photo(photo_server, sleep_calls):
    with create_client() as client:
        downloader = PhotoDownloader(client, delay_seconds=0.5, sleep=sleep_calls.append)
        yield lambda path: downloader.download_photo(photo_server.url + path)


def test_delay_precedes_each_request(download_photo, sleep_calls):
    download_photo("/1.jpg")
    download_photo("/2.jpg")

    assert sleep_calls == [0.5, 0.5]


def test_inaturalist_photo_is_requested_at_medium_size(download_photo, photo_server):
    download_photo("/photos/42/original.jpeg")

    assert photo_server.requested_paths == ["/photos/42/medium.jpeg"]


def test_retry_waits_for_the_retry_after_header(download_photo, photo_server, sleep_calls):
    photo_server.queued_responses["/1.jpg"].append(Response(429, headers={"Retry-After": "17"}))

    download_photo("/1.jpg")

    assert sleep_calls == [0.5, 17, 0.5]


def test_truncated_response_is_requested_again(download_photo, photo_server):
    photo_server.queued_responses["/1.jpg"].append(
        Response(body=b"partial", headers={"Content-Length": "900"})
    )

    assert download_photo("/1.jpg") == create_noise_photo("/1.jpg")


def test_missing_photo_is_a_permanent_error(download_photo, photo_server):
    photo_server.queued_responses["/1.jpg"].append(Response(404))

    with pytest.raises(PermanentDownloadError, match="HTTP 404"):
        download_photo("/1.jpg")


def test_oversized_photo_is_a_permanent_error(download_photo, photo_server):
    photo_server.queued_responses["/1.jpg"].append(Response(body=bytes(MAX_PHOTO_BYTES + 1)))

    with pytest.raises(PermanentDownloadError, match="larger than"):
        download_photo("/1.jpg")


def test_failing_host_gets_a_bounded_number_of_requests(download_photo, photo_server):
    photo_server.queued_responses["/1.jpg"] += [Response(503)] * 100

    for _ in range(20):
        with suppress(TemporaryDownloadError):
            download_photo("/1.jpg")

    assert len(photo_server.requested_paths) == MAX_HOST_FAILURE_COUNT * ATTEMPT_COUNT

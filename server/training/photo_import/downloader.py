"""Downloads photos one at a time, at a limited rate."""

import re
import time
from collections import Counter
from collections.abc import Callable
from http import HTTPStatus

import httpx

USER_AGENT = "Creel photo import (fish identification training)"
TIMEOUT_SECONDS = 30
MAX_PHOTO_BYTES = 30_000_000
ATTEMPT_COUNT = 3
BACKOFF_SECONDS = 2
MAX_RETRY_AFTER_SECONDS = 600
# After this many photos in a row fail on one host, the run sends it no more requests.
MAX_HOST_FAILURE_COUNT = 5
# iNaturalist's originals have several megabytes. Its medium size has 500 px, which is enough.
INATURALIST_ORIGINAL_PATTERN = re.compile(r"(/photos/\d+/)original(\.\w+)")


class PermanentDownloadError(Exception):
    """Another request for this URL would fail too."""


class TemporaryDownloadError(Exception):
    """A later run may succeed."""

    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


def create_client() -> httpx.Client:
    headers = {"User-Agent": USER_AGENT}
    return httpx.Client(headers=headers, timeout=TIMEOUT_SECONDS, follow_redirects=True)


def check_status(response: httpx.Response) -> None:
    message = f"HTTP {response.status_code}"
    if response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
        raise PermanentDownloadError(message)
    if not response.is_success:
        retry_after = response.headers.get("Retry-After", "")
        raise TemporaryDownloadError(message, int(retry_after) if retry_after.isdecimal() else None)


class PhotoDownloader:
    def __init__(
        self,
        client: httpx.Client,
        delay_seconds: float,
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self._client, self._delay_seconds, self._sleep = client, delay_seconds, sleep
        self._failure_counts: Counter[str] = Counter()

    def download_photo(self, url: str) -> bytes:
        try:
            photo_url = httpx.URL(INATURALIST_ORIGINAL_PATTERN.sub(r"\1medium\2", url))
        except httpx.InvalidURL as error:
            raise PermanentDownloadError(str(error)) from error
        host = photo_url.host
        if self._failure_counts[host] >= MAX_HOST_FAILURE_COUNT:
            raise TemporaryDownloadError(f"{host} failed {MAX_HOST_FAILURE_COUNT} times in a row")
        try:
            photo = self._request_with_retries(photo_url)
        except TemporaryDownloadError:
            self._failure_counts[host] += 1
            raise
        self._failure_counts[host] = 0
        return photo

    def _request_with_retries(self, url: httpx.URL) -> bytes:
        for attempt_index in range(ATTEMPT_COUNT - 1):
            try:
                return self._request_photo(url)
            except TemporaryDownloadError as error:
                seconds = error.retry_after_seconds or BACKOFF_SECONDS * 2**attempt_index
                self._sleep(min(seconds, MAX_RETRY_AFTER_SECONDS))
        return self._request_photo(url)

    def _request_photo(self, url: httpx.URL) -> bytes:
        self._sleep(self._delay_seconds)
        content = bytearray()
        try:
            with self._client.stream("GET", url) as response:
                check_status(response)
                for chunk in response.iter_bytes():
                    content += chunk
                    if len(content) > MAX_PHOTO_BYTES:
                        raise PermanentDownloadError(f"larger than {MAX_PHOTO_BYTES} bytes")
        except httpx.HTTPError as error:
            raise TemporaryDownloadError(f"{type(error).__name__}: {error}") from error
        return bytes(content)

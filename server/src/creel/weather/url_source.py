"""A model run from a server with NOAA's layout, fetched by byte range through `.idx` files."""

import logging
from functools import partial
from itertools import product
from string import Formatter

import httpx
from tenacity import (
    Retrying,
    before_sleep_log,
    retry_if_exception,
    stop_after_attempt,
    wait_exponential,
)

from creel.weather.epoch_hours import from_epoch_hours
from creel.weather.errors import WeatherImportError
from creel.weather.fields import WeatherField
from creel.weather.grib import GFS_VARIABLES, Message, ModelRun, decode_message

RUN_INTERVAL_HOURS = 6
RUN_SEARCH_HOURS = 48
LAST_HOURLY_STEP = 120
MAX_ATTEMPTS = 6
PLACEHOLDERS = {"date", "hour", "step"}
GFS_V17_PATH = "gfs.{date}/{hour}/products/atmos/grib2/0p25/gfs.t{hour}z.pres_a.0p25.f{step}.grib2"
GFS_V16_PATH = "gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}"
# S3 answers 403 for an absent key when listing is not allowed.
ABSENT_STATUS_CODES = {403, 404}

logger = logging.getLogger(__name__)


class RemoteFileNotFoundError(WeatherImportError):
    pass


def list_steps(max_step: int, step_hours: int) -> list[int]:
    """GFS publishes hourly steps to +120 h and 3-hourly steps after that."""
    steps = range(0, max_step + 1, step_hours)
    return [step for step in steps if step <= LAST_HOURLY_STEP or step % 3 == 0]


def parse_index(index_text: str) -> dict[WeatherField, str]:
    """Map each field to the `Range` header of its message.

    A line reads `597:428854722:d=2026040800:APCP:surface:0-9 hour acc fcst:`.
    """
    fields_by_name = {variable.index_name: variable.field for variable in GFS_VARIABLES}
    entries = [line.split(":") for line in index_text.splitlines() if line.strip()]
    end_offsets = [str(int(offset) - 1) for _, offset, *_ in entries[1:]]
    ranges: dict[WeatherField, str] = {}
    for entry, end_offset in zip(entries, [*end_offsets, ""], strict=True):
        _, offset, _, name, level, period, *_ = entry
        field = fields_by_name.get(f"{name}:{level}")
        is_average = " ave " in period
        is_bucket = " acc " in period and not period.startswith("0-")
        if field is not None and not is_average and not is_bucket:
            ranges.setdefault(field, f"bytes={int(offset)}-{end_offset}")
    return ranges


def validate_template(template: str) -> None:
    try:
        names = {name for _, name, _, _ in Formatter().parse(template) if name is not None}
    except ValueError as error:
        raise WeatherImportError(f"The URL template {template} is malformed: {error}") from error
    if names != PLACEHOLDERS:
        raise WeatherImportError(
            f"The URL template {template} must contain {{date}}, {{hour}} and {{step}},"
            " and no other placeholder."
        )


def list_templates(url: str) -> list[str]:
    """Expand the root URL of NOAA's tree to a template for each GFS version; keep a template."""
    if "{" in url or "}" in url:
        validate_template(url)
        return [url]
    return [f"{url.rstrip('/')}/{path}" for path in (GFS_V17_PATH, GFS_V16_PATH)]


def list_recent_run_hours(current_hour: int) -> list[int]:
    """Return the start hours of the runs in the last RUN_SEARCH_HOURS, newest first."""
    newest_hour = current_hour - current_hour % RUN_INTERVAL_HOURS
    return list(range(newest_hour, newest_hour - RUN_SEARCH_HOURS - 1, -RUN_INTERVAL_HOURS))


def format_url(template: str, run_hour: int, step: int) -> str:
    run_time = from_epoch_hours(run_hour)
    return template.format(date=f"{run_time:%Y%m%d}", hour=f"{run_time:%H}", step=f"{step:03}")


def is_transient(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.is_server_error or error.response.status_code == 429
    return isinstance(error, httpx.TransportError)


class UrlSource:
    def __init__(self, url: str, client: httpx.Client, retry_delay_seconds: float) -> None:
        self._templates = list_templates(url)
        self._client = client
        self._retrying = Retrying(
            retry=retry_if_exception(is_transient),
            stop=stop_after_attempt(MAX_ATTEMPTS),
            wait=wait_exponential(multiplier=retry_delay_seconds),
            before_sleep=before_sleep_log(logger, logging.WARNING),
            reraise=True,
        )

    def find_run(self, run_hours: list[int], steps: list[int]) -> ModelRun:
        """Return the first of `run_hours` whose last step exists; NOAA uploads steps in order."""
        for run_hour, template in product(run_hours, self._templates):
            try:
                self._download(f"{format_url(template, run_hour, steps[-1])}.idx")
            except RemoteFileNotFoundError:
                continue
            return ModelRun(run_hour, steps, partial(self._read_step, template, run_hour))
        first_urls = [
            f"{format_url(template, run_hours[0], steps[-1])}.idx" for template in self._templates
        ]
        raise WeatherImportError(
            f"No run since {from_epoch_hours(run_hours[-1]):%Y-%m-%d %H:%M} UTC has step"
            f" {steps[-1]}. The first URLs requested: {', '.join(first_urls)}"
        )

    def _read_step(self, template: str, run_hour: int, step: int) -> list[Message]:
        url = format_url(template, run_hour, step)
        try:
            ranges = parse_index(self._download(f"{url}.idx").decode())
        except ValueError as error:
            raise WeatherImportError(f"{url}.idx is not a GRIB index: {error}") from error

        messages = []
        for variable in GFS_VARIABLES:
            if variable.field is WeatherField.PRECIPITATION_MM_PER_HOUR and step == 0:
                continue
            if variable.field not in ranges:
                raise WeatherImportError(f"{url}.idx does not list {variable.index_name}.")
            message = decode_message(self._download(url, ranges[variable.field]), url)
            header = message.header
            if (header.variable, header.run_hour, header.step) != (variable, run_hour, step):
                raise WeatherImportError(
                    f"{url} does not hold {variable.index_name} for this run and step"
                    f" at {ranges[variable.field]}."
                )
            messages.append(message)
        return messages

    def _download(self, url: str, byte_range: str | None = None) -> bytes:
        try:
            return self._retrying(self._request, url, byte_range)
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise WeatherImportError(f"Downloading {url} failed: {error}") from error

    def _request(self, url: str, byte_range: str | None) -> bytes:
        headers = {"Range": byte_range, "Accept-Encoding": "identity"} if byte_range else {}
        # Streamed, so that a server that ignores `Range` is refused before it sends 530 MB.
        with self._client.stream("GET", url, headers=headers) as response:
            if response.status_code in ABSENT_STATUS_CODES:
                raise RemoteFileNotFoundError(f"{url} returned HTTP {response.status_code}.")
            response.raise_for_status()
            if byte_range and response.status_code != httpx.codes.PARTIAL_CONTENT:
                raise WeatherImportError(f"{url} does not support range requests.")
            return response.read()

import threading
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer

import httpx
import pytest

from creel.weather.epoch_hours import from_epoch_hours
from creel.weather.errors import WeatherImportError
from creel.weather.fields import WeatherField
from creel.weather.file_source import find_local_runs
from creel.weather.grib import scan_file
from creel.weather.url_source import UrlSource, list_steps, parse_index
from tests.weather.grib_files import RUN_TIME, encode_step, write_run

TWO_STEPS = {0: {}, 1: {}}
V16_PATH_FORMAT = "atmos/gfs.t{:%H}z.pgrb2.0p25.f{:03}"
V17_PATH_FORMAT = "products/atmos/grib2/0p25/gfs.t{:%H}z.pres_a.0p25.f{:03}.grib2"


class RangeHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        path = self.server.directory / self.path.lstrip("/")
        byte_range = self.headers["Range"]
        if not path.is_file():
            return self.send_error(404)
        content = path.read_bytes()
        if byte_range is None:
            return self.send_content(200, content)

        self.server.range_request_count += 1
        fault = self.server.faults.pop(0) if self.server.faults else None
        start, end = byte_range.removeprefix("bytes=").split("-")
        part = content[int(start) : int(end) + 1 if end else None]
        if isinstance(fault, int):
            return self.send_content(fault, content)
        return self.send_content(206, part, len(part) // 2 if fault == "disconnect" else None)

    def send_content(self, status_code, content, sent_byte_count=None):
        self.send_response(status_code)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content[:sent_byte_count])

    def log_message(self, *arguments):
        pass


@pytest.fixture
def server(tmp_path):
    """Serves `directory`. Each entry of `faults` makes one range request fail."""
    with HTTPServer(("127.0.0.1", 0), RangeHandler) as server:
        server.directory = tmp_path / "gfs"
        server.faults = []
        server.range_request_count = 0
        server.root_url = f"http://127.0.0.1:{server.server_port}"
        server.template = server.root_url + "/{date}{hour}/f{step}"
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def test_only_the_used_fields_are_downloaded(server, import_sources):
    write_run(server.directory, TWO_STEPS)

    import_sources(server.template, max_step=1)

    assert server.range_request_count == 6 + 7


def test_latest_complete_run_is_imported(server, import_sources, get_report):
    write_run(server.directory, TWO_STEPS, RUN_TIME - timedelta(hours=6))
    write_run(server.directory, TWO_STEPS)
    write_run(server.directory, {0: {}}, RUN_TIME + timedelta(hours=6))

    import_sources(server.template, max_step=1)

    assert [get_report(hours)["status"] for hours in (-6, 1, 6)] == ["unavailable", "ok", "pending"]


def write_noaa_tree(directory, path_format, run_time, values=None):
    for step in (0, 1):
        content, index = encode_step(step, values, run_time)
        path = directory / f"gfs.{run_time:%Y%m%d/%H}" / path_format.format(run_time, step)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        path.with_name(f"{path.name}.idx").write_text(index)


@pytest.mark.parametrize("path_format", [V16_PATH_FORMAT, V17_PATH_FORMAT])
def test_root_url_finds_either_gfs_version(server, import_sources, get_report, path_format):
    write_noaa_tree(server.directory, path_format, RUN_TIME)

    import_sources(server.root_url, max_step=1)

    assert get_report(1)["status"] == "ok"


@pytest.mark.parametrize(
    ("older_format", "newer_format"),
    [(V16_PATH_FORMAT, V17_PATH_FORMAT), (V17_PATH_FORMAT, V16_PATH_FORMAT)],
)
def test_newest_run_is_imported_across_a_version_change(
    server, import_sources, older_format, newer_format
):
    write_noaa_tree(server.directory, older_format, RUN_TIME - timedelta(hours=6))
    write_noaa_tree(server.directory, newer_format, RUN_TIME)

    [run] = import_sources(f"{server.root_url}/", max_step=1)

    assert from_epoch_hours(run.run_hour) == RUN_TIME


def test_selected_run_is_imported(server, import_sources, get_report):
    run_time = RUN_TIME - timedelta(days=5)
    write_run(server.directory, TWO_STEPS, run_time)

    import_sources(server.template, max_step=1, run_time=run_time)

    assert get_report(-5 * 24)["status"] == "ok"


def test_stored_run_is_not_downloaded_again(server, import_sources):
    write_run(server.directory, TWO_STEPS)
    import_sources(server.template, max_step=1)
    server.range_request_count = 0

    import_sources(server.template, max_step=1, skip_stored_runs=True)

    assert server.range_request_count == 0


@pytest.mark.parametrize("fault", [503, 429, "disconnect"])
def test_transient_failure_is_retried(server, import_sources, get_report, fault):
    write_run(server.directory, TWO_STEPS)
    server.faults = [fault, fault]

    import_sources(server.template, max_step=1)

    assert get_report(1)["status"] == "ok"


def test_persistent_failure_in_a_later_step_publishes_nothing(server, import_sources, store):
    write_run(server.directory, TWO_STEPS)
    server.faults = [None] * 8 + [503] * 6

    with pytest.raises(WeatherImportError, match="503"):
        import_sources(server.template, max_step=1)

    assert store.is_empty()


def test_server_without_range_support_is_refused(server, import_sources):
    write_run(server.directory, TWO_STEPS)
    server.faults = [200]

    with pytest.raises(WeatherImportError, match="does not support range requests"):
        import_sources(server.template, max_step=1)


@pytest.mark.parametrize(
    ("edit_index", "expected"),
    [
        (lambda index: "<html>Maintenance</html>", "is not a GRIB index"),
        (lambda index: index.replace("GUST", "VIS"), "does not list GUST"),
        (lambda index: index.replace("1:0:", "1:8:"), "does not hold a whole message"),
        (lambda index: index.replace("UGRD", "X").replace("VGRD", "UGRD"), "does not hold UGRD"),
    ],
)
def test_index_that_does_not_match_the_file_is_refused(
    server, import_sources, edit_index, expected
):
    index_path = write_run(server.directory, TWO_STEPS) / "f001.idx"
    index_path.write_text(edit_index(index_path.read_text()))

    with pytest.raises(WeatherImportError, match=expected):
        import_sources(server.template, max_step=1)


def test_source_without_a_recent_run_names_the_url(server, import_sources):
    with pytest.raises(WeatherImportError, match=r"2026061512/f192\.idx"):
        import_sources(server.template)


def test_template_must_contain_the_placeholders(server, import_sources):
    with pytest.raises(WeatherImportError, match=r"must contain \{date\}"):
        import_sources(server.template.replace("{step}", "{forecast}"))


def test_steps_are_hourly_to_120_and_then_3_hourly():
    assert list_steps(126, step_hours=1)[-4:] == [119, 120, 123, 126]


def test_noaa_index_yields_run_totals_and_instant_values(dataset_directory):
    ranges = parse_index((dataset_directory / "weather/gfs.t00z.pgrb2.0p25.f024.idx").read_text())

    assert {field: byte_range.split("-")[0] for field, byte_range in ranges.items()} == {
        WeatherField.PRESSURE_MB: "bytes=0",
        WeatherField.GUST_MPS: "bytes=5763495",
        WeatherField.TEMPERATURE_C: "bytes=414622118",
        WeatherField.WIND_U_MPS: "bytes=419212741",
        WeatherField.WIND_V_MPS: "bytes=419792660",
        WeatherField.PRECIPITATION_MM_PER_HOUR: "bytes=423825854",
        WeatherField.CLOUD_PCT: "bytes=441646797",
    }


def test_noaa_file_decodes_the_same_by_byte_range(server, dataset_directory):
    path = dataset_directory / "weather/gfs_1p00_global_2026082512_f006.grib2"
    run_directory = write_run(server.directory, {}, RUN_TIME.replace(month=8, day=25, hour=12))
    content, index = b"", ""
    for header, byte_range in scan_file(path):
        index += f"1:{len(content)}:d=2026082512:{header.variable.index_name}:6 hour fcst:\n"
        content += path.read_bytes()[byte_range.start : byte_range.stop]
    (run_directory / "f006").write_bytes(content)
    (run_directory / "f006.idx").write_text(index)
    [local_run] = find_local_runs([path], max_step=6)

    with httpx.Client() as client:
        source = UrlSource(server.template, client, retry_delay_seconds=0)
        messages = source.find_run([local_run.run_hour], [6]).read_step(6)

    assert {message.header: message.values.tobytes() for message in messages} == {
        message.header: message.values.tobytes() for message in local_run.read_step(6)
    }


def test_three_hourly_product_is_imported(server, import_sources, get_report, settings):
    write_run(server.directory, {0: {}, 3: {}, 6: {}})
    settings.weather_step_hours = 3

    import_sources(server.template, max_step=6)

    assert get_report(5)["status"] == "ok"

import signal
import subprocess
import sys
from datetime import timedelta

import pytest
from typer.testing import CliRunner

from creel.cli import commands
from creel.weather.errors import ImportInProgressError, WeatherImportError
from tests.weather.grib_files import RUN_TIME, encode_message, encode_step, write_run

NEXT_RUN_TIME = RUN_TIME + timedelta(hours=6)
WARMER = {"2t": 303.15}


@pytest.fixture
def served_report(import_run, get_report):
    import_run({6: {}, 7: {}})
    return get_report(6, hourly=True)


@pytest.fixture
def next_run_directory(tmp_path):
    return write_run(tmp_path, {0: WARMER, 1: WARMER}, NEXT_RUN_TIME)


@pytest.fixture
def run_command(settings):
    environment = {"WEATHER_DIRECTORY": str(settings.weather_directory), "WEATHER_SOURCE": ""}
    return lambda *arguments, **variables: CliRunner().invoke(
        commands, ["import-weather", *map(str, arguments)], env=environment | variables
    )


def test_files_may_be_given_in_any_order(tmp_path, import_sources, get_report):
    directory = write_run(tmp_path, {1: {"tp": 1}, 2: {"tp": 3}})

    import_sources(directory / "f002", directory / "f001")

    assert get_report(2)["conditions"]["precipitationMm"] == 2


def test_newer_run_replaces_the_forecast(import_run, get_report):
    import_run({6: {}})

    import_run({0: WARMER}, NEXT_RUN_TIME)

    assert get_report(6)["conditions"]["tempC"] == 30


def test_older_run_does_not_replace_a_newer_one(import_run, get_report):
    import_run({0: WARMER}, NEXT_RUN_TIME)

    import_run({6: {}})

    assert get_report(6)["conditions"]["tempC"] == 30


def test_hours_before_a_newer_run_remain_as_history(import_run, get_report):
    import_run({0: {}, 6: {}})

    import_run({0: WARMER}, NEXT_RUN_TIME)

    assert get_report(0)["conditions"]["tempC"] == 20


def test_first_hour_of_a_run_keeps_the_previous_precipitation(import_run, get_report):
    import_run({6: {"tp": 12}})

    import_run({0: {}}, NEXT_RUN_TIME)

    assert get_report(6)["conditions"]["precipitationMm"] == 2


def test_run_for_another_region_leaves_this_one_served(import_run, get_report):
    import_run({6: {}})

    import_run({0: WARMER}, NEXT_RUN_TIME, west=10)

    assert [get_report(6, lon=lon)["conditions"]["tempC"] for lon in (-104, 11)] == [20, 30]


def test_newest_run_wins_where_grids_overlap(import_run, get_report):
    import_run({0: WARMER}, NEXT_RUN_TIME, west=254)

    import_run({6: {}})

    assert get_report(6)["conditions"]["tempC"] == 30


@pytest.mark.parametrize(
    "corrupt",
    [
        pytest.param(lambda content: content[:-40], id="truncated"),
        pytest.param(lambda content: b"XXXX" + content[4:], id="signature"),
        pytest.param(lambda content: b"<html>Not found</html>", id="html"),
        pytest.param(
            lambda content: encode_step(1, {"prmsl": 5}, NEXT_RUN_TIME)[0], id="impossible value"
        ),
    ],
)
def test_corrupt_file_is_named_and_leaves_the_served_data_intact(
    served_report, next_run_directory, import_sources, get_report, corrupt
):
    path = next_run_directory / "f001"
    path.write_bytes(corrupt(path.read_bytes()))

    with pytest.raises(WeatherImportError, match="f001 is not valid GFS GRIB2"):
        import_sources(next_run_directory / "f000", path)

    assert get_report(6, hourly=True) == served_report


def test_file_without_weather_fields_is_refused(tmp_path, import_sources):
    path = tmp_path / "humidity.grib2"
    path.write_bytes(encode_message("2r", 50, step=0))

    with pytest.raises(WeatherImportError, match="No GFS weather fields"):
        import_sources(path)


def run_killed_import(settings, directory):
    """Import in a process that receives SIGKILL after its first step."""
    script = """
import datetime, signal, sys
from creel.weather.importer import ImportOptions, import_weather
from creel.weather.settings import WeatherSettings
from creel.weather.store import WeatherStore
store = WeatherStore(WeatherSettings(weather_directory=sys.argv[1]))
now = datetime.datetime.now(datetime.UTC)
import_weather(
    store, [sys.argv[2]], ImportOptions(), now, lambda *_: signal.raise_signal(signal.SIGKILL)
)
"""
    process = subprocess.run([sys.executable, "-c", script, settings.weather_directory, directory])
    assert process.returncode == -signal.SIGKILL


def test_killed_import_leaves_the_served_data_intact(
    served_report, next_run_directory, settings, get_report
):
    run_killed_import(settings, next_run_directory)

    assert get_report(6, hourly=True) == served_report


def test_import_after_a_killed_one_publishes_only_its_own_hours(
    next_run_directory, settings, import_run, get_report
):
    run_killed_import(settings, next_run_directory)

    import_run({0: {}})

    assert [get_report(hours)["status"] for hours in (0, 6)] == ["ok", "pending"]


def test_grid_stride_keeps_the_values_at_the_remaining_points(
    dataset_directory, import_sources, get_report, settings, store
):
    path = dataset_directory / "weather/gfs_1p00_global_2026082512_f006.grib2"
    query = {"lat": 50, "lon": -2, "at": "2026-08-25T18:00:00Z"}
    import_sources(path)
    expected = get_report(**query)["conditions"]
    store.delete_hours_before(sys.maxsize)
    settings.weather_grid_stride = 2

    import_sources(path)

    assert get_report(**query)["conditions"] == expected


def test_concurrent_import_is_refused(store, import_run):
    with store.begin_import(), pytest.raises(ImportInProgressError):
        import_run({0: {}})


def test_progress_counts_steps(tmp_path, import_sources):
    progress = []

    import_sources(
        write_run(tmp_path, {0: {}, 1: {}}), report_progress=lambda *counts: progress.append(counts)
    )

    assert progress == [(1, 2), (2, 2)]


def test_command_imports_up_to_max_step(tmp_path, run_command):
    result = run_command(write_run(tmp_path, {0: {}, 3: {}, 6: {}}), "--max-step", 3)

    assert result.stdout == "Imported the run of 2026-06-15 06:00 UTC, steps 0 to 3.\n"


def test_command_defaults_to_weather_source(tmp_path, run_command, get_report):
    run_command(WEATHER_SOURCE=str(write_run(tmp_path, {0: {}})))

    assert get_report()["status"] == "ok"


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [([], "set WEATHER_SOURCE"), (["absent.grib2"], "absent.grib2 is not a file")],
)
def test_command_names_the_cause_of_a_failure(run_command, arguments, expected):
    result = run_command(*arguments)

    assert result.exit_code == 1
    assert expected in result.output

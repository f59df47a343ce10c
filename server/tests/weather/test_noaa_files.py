"""The importer on real GFS output, against values read from the same files by other means."""

import csv
from datetime import UTC, datetime

import eccodes
import pytest

from creel.weather.epoch_hours import to_epoch_hours
from creel.weather.fields import WeatherField

GLOBAL_FILE = "gfs_1p00_global_2026082512_f006.grib2"
BISCAY_FILE = "gfs_0p25_biscay_2025112906_f000-f384.grib2"
EUROPE_FILE = "gfs_0p25_europe_2025071618_precip_cloud_f003-f024.grib2"
PRECIPITATION_FILE = "gfs_0p25_global_2026103000_apcp_f006_f009.grib2"

# Per short name: the field, and the scale and offset from the GRIB unit to the field's.
CONVERSIONS = {
    "2t": (WeatherField.TEMPERATURE_C, 1, -273.15),
    "10u": (WeatherField.WIND_U_MPS, 1, 0),
    "10v": (WeatherField.WIND_V_MPS, 1, 0),
    "gust": (WeatherField.GUST_MPS, 1, 0),
    "prmsl": (WeatherField.PRESSURE_MB, 0.01, 0),
    "tcc": (WeatherField.CLOUD_PCT, 1, 0),
}
PRECIPITATION = WeatherField.PRECIPITATION_MM_PER_HOUR


def iterate_handles(path):
    with path.open("rb") as file:
        while (handle := eccodes.codes_grib_new_from_file(file)) is not None:
            yield handle
            eccodes.codes_release(handle)


@pytest.fixture(scope="module")
def grib_directory(dataset_directory):
    return dataset_directory / "weather"


@pytest.fixture(scope="module")
def relabelled_biscay_path(grib_directory, tmp_path_factory):
    """The Biscay file, whose third-party encoder labelled each run total as an hourly amount."""
    path = tmp_path_factory.mktemp("gfs") / BISCAY_FILE
    with path.open("wb") as file:
        for handle in iterate_handles(grib_directory / BISCAY_FILE):
            if eccodes.codes_get(handle, "shortName") == "tp":
                step = eccodes.codes_get_long(handle, "endStep")
                eccodes.codes_set(handle, "typeOfStatisticalProcessing", 1)
                eccodes.codes_set(handle, "stepRange", f"0-{step}")
            eccodes.codes_write(handle, file)
    return path


def read_reference_rows(dataset_directory, file_name):
    with (dataset_directory / "reference/gfs_points.csv").open() as file:
        return [row for row in csv.DictReader(file) if row["file"] == file_name]


def read_stored_values(store, lat, lon, time):
    hour = int(to_epoch_hours(time))
    return store.read_series(lat, lon, range(hour, hour + 1)).values[0]


def read_row_values(store, row):
    time = datetime.fromisoformat(row["valid_time_utc"])
    return read_stored_values(store, float(row["latitude"]), float(row["longitude"]), time)


def read_precipitation(path, step_range, lat, lon):
    for handle in iterate_handles(path):
        if [eccodes.codes_get(handle, key) for key in ("shortName", "stepRange")] == [
            "tp",
            step_range,
        ]:
            return eccodes.codes_grib_find_nearest(handle, lat, lon)[0].value
    raise LookupError(f"{path} has no tp for stepRange {step_range}")


@pytest.mark.parametrize(("file_name", "row_count"), [(GLOBAL_FILE, 42), (BISCAY_FILE, 144)])
def test_instant_fields_match_the_reference(
    dataset_directory, grib_directory, import_sources, store, file_name, row_count
):
    import_sources(grib_directory / file_name)

    rows = [
        row
        for row in read_reference_rows(dataset_directory, file_name)
        if row["short_name"] in CONVERSIONS and row["step_type"] == "instant"
    ]
    assert len(rows) == row_count
    for row in rows:
        field, scale, offset = CONVERSIONS[row["short_name"]]
        expected = float(row["value"]) * scale + offset
        assert read_row_values(store, row)[field] == pytest.approx(expected, abs=0.006), row


def test_six_hour_total_becomes_an_hourly_rate(
    dataset_directory, grib_directory, import_sources, store
):
    import_sources(grib_directory / GLOBAL_FILE)

    rows = read_reference_rows(dataset_directory, GLOBAL_FILE)
    rows = [row for row in rows if row["short_name"] == "tp"]
    rates = [read_row_values(store, row)[PRECIPITATION] for row in rows]
    assert rates == pytest.approx([float(row["value"]) / 6 for row in rows], abs=0.006)


def test_hourly_precipitation_sums_to_the_run_total(
    dataset_directory, relabelled_biscay_path, import_sources, get_report
):
    import_sources(relabelled_biscay_path)

    rows = read_reference_rows(dataset_directory, BISCAY_FILE)
    totals = [row for row in rows if row["step_range"] == "165-168"]
    assert len(totals) == 3
    for row in totals:
        position = {"lat": row["latitude"], "lon": row["longitude"]}
        hourly = get_report(**position, at="2025-11-29T06:00Z", hourly=True)["hourly"]
        amounts = [hour["precipitationMm"] for hour in hourly[31 : 31 + 168]]
        assert sum(amounts) == pytest.approx(float(row["value"]), rel=0.02)


def test_mislabelled_precipitation_is_reported_as_missing(
    grib_directory, import_sources, get_report
):
    import_sources(grib_directory / BISCAY_FILE)

    report = get_report(lat=45, lon=-5, at="2025-12-01T00:00Z")

    assert report["conditions"]["precipitationMm"] is None


def test_one_run_covers_seven_days_without_a_gap(
    relabelled_biscay_path, import_sources, get_report
):
    import_sources(relabelled_biscay_path)

    hourly = get_report(lat=45.1, lon=-5.1, at="2025-11-29T18:00Z", hourly=True)["hourly"]

    assert all(None not in hour.values() for hour in hourly[30:])


def test_difference_of_run_totals_matches_the_bucket(grib_directory, import_sources, store):
    path = grib_directory / PRECIPITATION_FILE
    import_sources(path)

    positions = [(7.5, lon) for lon in range(-170, 180, 40)]
    time = datetime(2026, 10, 30, 9, tzinfo=UTC)
    rates = [read_stored_values(store, lat, lon, time)[PRECIPITATION] for lat, lon in positions]
    expected = [read_precipitation(path, "6-9", lat, lon) / 3 for lat, lon in positions]
    assert max(expected) > 0.1
    assert rates == pytest.approx(expected, abs=0.05)


def test_grid_across_the_prime_meridian_with_rows_from_the_south(
    grib_directory, import_sources, store
):
    path = grib_directory / EUROPE_FILE
    import_sources(path)

    positions = [(lat, lon) for lat in (46, 50, 54) for lon in (-9, -0.25, 0, 9, 18.5)]
    time = datetime(2025, 7, 16, 21, tzinfo=UTC)
    rates = [read_stored_values(store, lat, lon, time)[PRECIPITATION] for lat, lon in positions]
    expected = [read_precipitation(path, "0-3", lat, lon) / 3 for lat, lon in positions]
    assert max(expected) > 0.1
    assert rates == pytest.approx(expected, abs=0.006)


def test_directory_with_other_files_and_several_runs_is_imported(grib_directory, import_sources):
    assert len(import_sources(grib_directory, max_step=6)) == 4

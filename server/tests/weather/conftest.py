from datetime import timedelta

import pytest

from creel.weather.importer import ImportOptions, import_weather
from tests.weather.grib_files import POSITION, RUN_TIME, write_run


@pytest.fixture
def store(services):
    return services.weather_store


@pytest.fixture
def import_sources(store, clock):
    def run_import(*sources, report_progress=lambda completed, total: None, **options):
        import_options = ImportOptions(retry_delay_seconds=0, **options)
        return import_weather(
            store, [str(source) for source in sources], import_options, clock.now(), report_progress
        )

    return run_import


@pytest.fixture
def import_run(import_sources, tmp_path_factory):
    """Import a synthetic run; takes the arguments of `write_run` after the directory."""
    return lambda *arguments, **keywords: import_sources(
        write_run(tmp_path_factory.mktemp("gfs"), *arguments, **keywords)
    )


@pytest.fixture
def get_report(client):
    """Request the weather `hours` after RUN_TIME, at POSITION unless `parameters` differ."""

    def request_report(hours=0, **parameters):
        at = (RUN_TIME + timedelta(hours=hours)).isoformat()
        response = client.get("/weather", params=POSITION | {"at": at} | parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return request_report

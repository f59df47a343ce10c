from datetime import timedelta

from creel.weather.jobs import prune_weather_history, refresh_weather
from creel.worker import create_worker
from tests.weather.grib_files import RUN_TIME, write_run


def test_worker_schedules_the_import_from_weather_source(tmp_path, settings, services, get_report):
    settings.weather_source = str(write_run(tmp_path, {0: {}}))
    worker = create_worker(settings, services)

    worker.tasks[worker.conf.beat_schedule["refresh_weather"]["task"]]()

    assert get_report()["status"] == "ok"


def test_refresh_does_nothing_without_weather_source(settings, services):
    refresh_weather(services)

    assert not settings.weather_directory.exists()


def test_refresh_is_skipped_while_an_import_is_in_progress(tmp_path, settings, services, store):
    settings.weather_source = str(write_run(tmp_path, {0: {}}))

    with store.begin_import():
        refresh_weather(services)

    assert store.is_empty()


def test_hours_older_than_the_retention_become_unavailable(
    settings, services, import_run, get_report
):
    settings.weather_retention_days = 2
    import_run({5: {}, 6: {}}, RUN_TIME - timedelta(hours=54))
    import_run({0: {}})

    prune_weather_history(services)

    assert [get_report(hours)["status"] for hours in (-49, -48)] == ["unavailable", "ok"]


def test_history_is_kept_while_no_newer_run_arrives(services, clock, import_run, get_report):
    import_run({0: {}})
    clock.advance(days=90)

    prune_weather_history(services)

    assert get_report()["status"] == "ok"

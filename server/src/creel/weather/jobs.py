import logging
from datetime import timedelta

from creel.jobs import Job
from creel.services import Services
from creel.weather.epoch_hours import from_epoch_hours, to_epoch_hours
from creel.weather.errors import ImportInProgressError
from creel.weather.importer import ImportOptions, import_weather

logger = logging.getLogger(__name__)


def refresh_weather(services: Services) -> None:
    """Import the runs at WEATHER_SOURCE that the store lacks."""
    store = services.weather_store
    if store.settings.weather_source is None:
        return
    try:
        runs = import_weather(
            store,
            [store.settings.weather_source],
            ImportOptions(skip_stored_runs=True),
            services.clock.now(),
            lambda completed, total: logger.debug("Decoded step %d of %d", completed, total),
        )
    except ImportInProgressError as error:
        logger.info("Skipped the weather import: %s", error)
        return
    for run in runs:
        logger.info("Imported the GFS run of %s", from_epoch_hours(run.run_hour))


def prune_weather_history(services: Services) -> None:
    """Retention counts back from the latest run, so that failing imports erode no history."""
    store = services.weather_store
    coverage = store.get_coverage()
    if coverage is None:
        return
    reference_hour = min(coverage.latest_run_hour, int(to_epoch_hours(services.clock.now())))
    store.delete_hours_before(reference_hour - 24 * store.settings.weather_retention_days)


JOBS = [
    Job(refresh_weather, timedelta(minutes=30)),
    Job(prune_weather_history, timedelta(hours=1)),
]

class WeatherImportError(Exception):
    """The import failed and published nothing. The message names the cause."""


class ImportInProgressError(WeatherImportError):
    """Another process holds the store's import lock."""

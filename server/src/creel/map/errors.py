class InvalidArchiveError(Exception):
    """The file is not a complete Protomaps basemap; the message names the cause."""

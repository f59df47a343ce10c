class VideoError(Exception):
    """A video could not be added or removed. The message names the cause."""

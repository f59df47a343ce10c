from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class MapSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    map_directory: Path | None = None
    """Holds the archive and the tile cache. Without it the API reports no coverage."""
    map_cache_size_mb: int = Field(default=1000, ge=1)
    map_render_processes: int = Field(default=2, ge=1)
    map_render_queue_size: int = Field(default=128, ge=1)
    map_tiles_per_ip_per_minute: int = Field(default=3000, ge=1)

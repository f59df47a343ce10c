"""Imports every model module, so that `metadata` describes the whole schema."""

import creel.videos.models  # noqa: F401
from creel.database import Base

metadata = Base.metadata

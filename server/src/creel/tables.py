"""Imports every model module, so that `metadata` describes the whole schema."""

import creel.auth.models
import creel.entitlements.models
import creel.identification.models
import creel.logbook.models
import creel.media.models
import creel.rate_limits.models
import creel.retained_usage.models
import creel.videos.models  # noqa: F401
from creel.database import Base

metadata = Base.metadata

"""Tables of the video feed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from creel.database import Base


class Video(Base):
    __tablename__ = "videos"
    __table_args__ = (Index(None, "published_at", "id"), Index(None, "tag", "published_at", "id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    tag: Mapped[str]
    video_key: Mapped[str]
    thumb_key: Mapped[str]
    duration_s: Mapped[int]
    published_at: Mapped[datetime]

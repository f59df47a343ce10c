"""Create the videos table"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("video_key", sa.Text(), nullable=False),
        sa.Column("thumb_key", sa.Text(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(
        op.f("ix_videos_published_at_id"), "videos", ["published_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_videos_tag_published_at_id"), "videos", ["tag", "published_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_videos_tag_published_at_id"), table_name="videos")
    op.drop_index(op.f("ix_videos_published_at_id"), table_name="videos")
    op.drop_table("videos")

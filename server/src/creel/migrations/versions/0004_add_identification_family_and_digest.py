"""Add the likely family and the photo digest of an identification"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("identification_requests", sa.Column("likely_family", JSONB()))
    op.add_column("identification_requests", sa.Column("photo_digest", sa.LargeBinary()))


def downgrade() -> None:
    op.drop_column("identification_requests", "photo_digest")
    op.drop_column("identification_requests", "likely_family")

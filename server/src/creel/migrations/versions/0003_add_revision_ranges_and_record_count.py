"""Add revision ranges and the record count"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "revision_ranges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_revision", sa.BigInteger(), nullable=False),
        sa.Column("first_revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_revision_ranges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "last_revision", name=op.f("pk_revision_ranges")),
    )
    # One range covers every cursor that was issued before this table existed.
    op.execute(
        "INSERT INTO revision_ranges (user_id, first_revision, last_revision)"
        " SELECT id, 1, sync_revision FROM users WHERE sync_revision > 0"
    )
    op.add_column(
        "users", sa.Column("record_count", sa.Integer(), server_default="0", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("users", "record_count")
    op.drop_table("revision_ranges")

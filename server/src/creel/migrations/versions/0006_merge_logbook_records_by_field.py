"""Merge logbook records by field"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"

TIMESTAMP_COLUMNS_BY_TABLE = {
    "catches": ["caught_at", "updated_at"],
    "snapshots": ["caught_at", "fetched_at"],
    "waypoints": ["created_at", "updated_at"],
    "tombstones": ["updated_at"],
}
MIN_TIMESTAMP = "'1900-01-01T00:00:00Z'"
MAX_TIMESTAMP = "'9000-12-31T23:59:59.999Z'"


def upgrade() -> None:
    for table in ("catches", "waypoints"):
        op.add_column(
            table, sa.Column("field_updated_at", JSONB(), server_default="{}", nullable=False)
        )
    op.add_column("catches", sa.Column("disposition", sa.Text()))
    op.add_column("snapshots", sa.Column("stale_values", sa.Text()))
    op.add_column("snapshots", sa.Column("attempted_at", sa.DateTime(timezone=True)))
    create_user_table("clamped_changes", "digest")
    create_user_table(
        "lost_photos",
        "photo_key",
        sa.Column("catch_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(op.f("ix_lost_photos_expires_at"), "lost_photos", ["expires_at"])

    op.execute("UPDATE catches SET species_text = NULL WHERE species_text = 'Unidentified fish'")
    # The tide stations of this release differ, so the worker computes these states again.
    op.execute(
        "UPDATE snapshots SET stale_values = 'tide'"
        " WHERE status != 'pending' AND tide_state != 'none'"
    )
    clamp_timestamps()

    op.drop_index(op.f("ix_snapshots_user_id"), "snapshots")
    op.create_index(
        op.f("ix_snapshots_attempted_at"),
        "snapshots",
        ["attempted_at"],
        postgresql_where=sa.text("status = 'pending' OR stale_values IS NOT NULL"),
    )


def create_user_table(name: str, key: str, *columns: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(key, sa.Text(), nullable=False),
        *columns,
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f(f"fk_{name}_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", key, name=op.f(f"pk_{name}")),
    )


def clamp_timestamps() -> None:
    """Repairs the times whose year was in range only in the sender's UTC offset."""
    for table, columns in TIMESTAMP_COLUMNS_BY_TABLE.items():
        for column in columns:
            op.execute(
                f"UPDATE {table}"
                f" SET {column} = least(greatest({column}, {MIN_TIMESTAMP}), {MAX_TIMESTAMP})"
                f" WHERE {column} NOT BETWEEN {MIN_TIMESTAMP} AND {MAX_TIMESTAMP}"
            )


def downgrade() -> None:
    op.drop_index(op.f("ix_snapshots_attempted_at"), "snapshots")
    op.create_index(
        op.f("ix_snapshots_user_id"),
        "snapshots",
        ["user_id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.execute(
        "UPDATE catches SET species_text = 'Unidentified fish'"
        " WHERE species_id IS NULL AND species_text IS NULL"
    )
    op.drop_table("lost_photos")
    op.drop_table("clamped_changes")
    op.drop_column("snapshots", "attempted_at")
    op.drop_column("snapshots", "stale_values")
    op.drop_column("catches", "disposition")
    for table in ("catches", "waypoints"):
        op.drop_column(table, "field_updated_at")

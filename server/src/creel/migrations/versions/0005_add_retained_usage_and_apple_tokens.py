"""Add retained usage, Apple's refresh tokens and the reply to a used code"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "retained_usage",
        sa.Column("identity_hash", sa.Text(), nullable=False),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_premium", sa.Boolean(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid()),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_retained_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("identity_hash", "window_start", name=op.f("pk_retained_usage")),
    )
    op.create_index(op.f("ix_retained_usage_user_id"), "retained_usage", ["user_id"])
    op.create_table(
        "apple_revocations",
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("refresh_token", name=op.f("pk_apple_revocations")),
    )
    op.add_column("users", sa.Column("apple_refresh_token", sa.Text()))
    op.add_column("apple_grants", sa.Column("refresh_token", sa.Text()))
    op.add_column("login_codes", sa.Column("attempt_hash", sa.Text()))
    op.add_column("login_codes", sa.Column("session_id", sa.Uuid()))
    op.add_column(
        "login_codes",
        sa.Column("has_created_account", sa.Boolean(), server_default="false", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("login_codes", "has_created_account")
    op.drop_column("login_codes", "session_id")
    op.drop_column("login_codes", "attempt_hash")
    op.drop_column("apple_grants", "refresh_token")
    op.drop_column("users", "apple_refresh_token")
    op.drop_table("apple_revocations")
    op.drop_table("retained_usage")

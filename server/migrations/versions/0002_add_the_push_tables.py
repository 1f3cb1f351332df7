"""Add the push tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("recipient_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("dose_id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("kind IN ('due', 'follow_up')", name=op.f("push_deliveries_kind_check")),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("push_deliveries_recipient_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("push_deliveries_pkey")),
        sa.UniqueConstraint(
            "recipient_id",
            "dose_id",
            "kind",
            "scheduled_at",
            name=op.f("push_deliveries_recipient_id_dose_id_kind_scheduled_at_key"),
        ),
    )
    op.create_index(
        op.f("push_deliveries_next_attempt_at_idx"),
        "push_deliveries",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("push_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("push_tokens_pkey")),
        sa.UniqueConstraint("token", name=op.f("push_tokens_token_key")),
    )
    op.create_table(
        "session_sockets",
        sa.Column("session_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("session_sockets_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("session_sockets_pkey")),
        sa.UniqueConstraint("socket_id", name=op.f("session_sockets_socket_id_key")),
    )


def downgrade() -> None:
    op.drop_table("session_sockets")
    op.drop_table("push_tokens")
    op.drop_index(
        op.f("push_deliveries_next_attempt_at_idx"),
        table_name="push_deliveries",
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.drop_table("push_deliveries")

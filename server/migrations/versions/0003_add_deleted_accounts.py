"""Add deleted accounts"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_digest", name=op.f("deleted_accounts_pkey")),
    )


def downgrade() -> None:
    op.drop_table("deleted_accounts")

"""Add deleted accounts"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.PrimaryKeyConstraint("user_id", name=op.f("deleted_accounts_pkey")),
    )


def downgrade() -> None:
    op.drop_table("deleted_accounts")

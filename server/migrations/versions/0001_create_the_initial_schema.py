"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "couples",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("patient_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("partner_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("pro_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("origin IN ('sign_up', 'unlink')", name=op.f("couples_origin_check")),
        sa.CheckConstraint("patient_id <> partner_id", name=op.f("couples_distinct_members_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("couples_pkey")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("subject_digest", sa.Text(), nullable=False),
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "subject_digest", "limit_name", name=op.f("rate_limit_counters_pkey")
        ),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("sign_in_codes_pkey")),
    )
    op.create_table(
        "cycles",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("step", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("expected_ovulation", sa.Date(), nullable=True),
        sa.Column("expected_period", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "(status = 'closed') = (outcome IS NOT NULL)",
            name=op.f("cycles_closed_has_outcome_check"),
        ),
        sa.CheckConstraint(
            "outcome IN ('pregnant', 'not_pregnant', 'cancelled', 'unknown', 'freeze_all', 'pregnancy_loss')",
            name=op.f("cycles_outcome_check"),
        ),
        sa.CheckConstraint("status IN ('active', 'closed')", name=op.f("cycles_status_check")),
        sa.CheckConstraint("step IN ('timing', 'aih', 'ivf')", name=op.f("cycles_step_check")),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("cycles_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("cycles_pkey")),
    )
    op.create_index(
        op.f("cycles_couple_id_revision_idx"), "cycles", ["couple_id", "revision"], unique=False
    )
    op.create_index(
        "cycles_one_active_idx",
        "cycles",
        ["couple_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "mutation_receipts",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("mutation_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("mutation_receipts_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "mutation_id", name=op.f("mutation_receipts_pkey")),
    )
    op.create_table(
        "tombstones",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("tombstones_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", "record_type", name=op.f("tombstones_pkey")),
    )
    op.create_index(
        op.f("tombstones_couple_id_revision_idx"),
        "tombstones",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("notify_enabled", sa.Boolean(), nullable=False),
        sa.Column("shows_medicine_names", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("language IN ('en', 'ja')", name=op.f("users_language_check")),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("users_couple_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("couple_id", "id", name=op.f("users_couple_id_id_key")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "calendar_events",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("cycle_id", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("expected", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "kind IN ('visit', 'ovulation', 'retrieval', 'transfer', 'period', 'other')",
            name=op.f("calendar_events_kind_check"),
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("calendar_events_couple_id_cycle_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("calendar_events_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("calendar_events_pkey")),
    )
    op.create_index(
        op.f("calendar_events_couple_id_revision_idx"),
        "calendar_events",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("calendar_events_cycle_id_couple_id_idx"),
        "calendar_events",
        ["cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("cycle_id IS NOT NULL"),
    )
    op.create_table(
        "claims",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("cycle_id", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("applied_on", sa.Date(), nullable=True),
        sa.Column("amount_expected_yen", sa.Integer(), nullable=True),
        sa.Column("amount_received_yen", sa.Integer(), nullable=False),
        sa.Column("cost_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "kind IN ('public_subsidy', 'private_insurance', 'health_insurance')",
            name=op.f("claims_kind_check"),
        ),
        sa.CheckConstraint(
            "status IN ('planned', 'applied', 'approved', 'paid', 'rejected')",
            name=op.f("claims_status_check"),
        ),
        sa.CheckConstraint(
            "amount_expected_yen BETWEEN 0 AND 10000000",
            name=op.f("claims_amount_expected_yen_check"),
        ),
        sa.CheckConstraint(
            "amount_received_yen BETWEEN 0 AND 10000000",
            name=op.f("claims_amount_received_yen_check"),
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("claims_couple_id_cycle_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("claims_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("claims_pkey")),
    )
    op.create_index(
        op.f("claims_couple_id_revision_idx"), "claims", ["couple_id", "revision"], unique=False
    )
    op.create_index(
        op.f("claims_cycle_id_couple_id_idx"),
        "claims",
        ["cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("cycle_id IS NOT NULL"),
    )
    op.create_table(
        "invites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("inviter_role", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "inviter_role IN ('patient', 'partner')", name=op.f("invites_inviter_role_check")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("invites_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("invites_created_by_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["used_by"], ["users.id"], name=op.f("invites_used_by_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("invites_pkey")),
    )
    op.create_index(op.f("invites_couple_id_idx"), "invites", ["couple_id"], unique=False)
    op.create_index(op.f("invites_created_by_idx"), "invites", ["created_by"], unique=False)
    op.create_index(
        "invites_one_open_idx",
        "invites",
        ["couple_id"],
        unique=True,
        postgresql_where=sa.text("used_by IS NULL"),
    )
    op.create_index(op.f("invites_used_by_idx"), "invites", ["used_by"], unique=False)
    op.create_table(
        "ivf_records",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("cycle_id", sa.Text(), nullable=False),
        sa.Column("retrieval_date", sa.Date(), nullable=False),
        sa.Column("retrieval_time", sa.Time(), nullable=True),
        sa.Column("retrieved", sa.Integer(), nullable=True),
        sa.Column("mature", sa.Integer(), nullable=True),
        sa.Column("immature", sa.Integer(), nullable=True),
        sa.Column("degenerated", sa.Integer(), nullable=True),
        sa.Column("method", sa.Text(), nullable=True),
        sa.Column("fertilised", sa.Integer(), nullable=True),
        sa.Column("frozen", sa.Integer(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "method IN ('conventional', 'icsi', 'split')", name=op.f("ivf_records_method_check")
        ),
        sa.CheckConstraint(
            "degenerated BETWEEN 0 AND 200", name=op.f("ivf_records_degenerated_check")
        ),
        sa.CheckConstraint(
            "fertilised BETWEEN 0 AND 200", name=op.f("ivf_records_fertilised_check")
        ),
        sa.CheckConstraint("frozen BETWEEN 0 AND 200", name=op.f("ivf_records_frozen_check")),
        sa.CheckConstraint("immature BETWEEN 0 AND 200", name=op.f("ivf_records_immature_check")),
        sa.CheckConstraint("mature BETWEEN 0 AND 200", name=op.f("ivf_records_mature_check")),
        sa.CheckConstraint("retrieved BETWEEN 0 AND 200", name=op.f("ivf_records_retrieved_check")),
        sa.ForeignKeyConstraint(
            ["couple_id", "cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("ivf_records_couple_id_cycle_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("ivf_records_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("ivf_records_pkey")),
    )
    op.create_index(
        op.f("ivf_records_couple_id_revision_idx"),
        "ivf_records",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ivf_records_cycle_id_couple_id_idx"),
        "ivf_records",
        ["cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("cycle_id IS NOT NULL"),
    )
    op.create_table(
        "medication_plans",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("cycle_id", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("reminder", sa.Boolean(), nullable=False),
        sa.Column("owner_role", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_time_critical", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "owner_role IN ('patient', 'partner')", name=op.f("medication_plans_owner_role_check")
        ),
        sa.CheckConstraint(
            "type IN ('injection_pen', 'injection_syringe', 'nasal', 'vaginal', 'patch', 'oral')",
            name=op.f("medication_plans_type_check"),
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("medication_plans_couple_id_cycle_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("medication_plans_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("medication_plans_pkey")),
    )
    op.create_index(
        op.f("medication_plans_couple_id_revision_idx"),
        "medication_plans",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("medication_plans_cycle_id_couple_id_idx"),
        "medication_plans",
        ["cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("cycle_id IS NOT NULL"),
    )
    op.create_table(
        "pregnancy_tests",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("cycle_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("urine_result", sa.Text(), nullable=True),
        sa.Column("hcg", sa.Double(), nullable=True),
        sa.Column("sac_mm", sa.Double(), nullable=True),
        sa.Column("heartbeat", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "heartbeat IN ('yes', 'no', 'unchecked')", name=op.f("pregnancy_tests_heartbeat_check")
        ),
        sa.CheckConstraint(
            "kind IN ('urine', 'blood', 'ultrasound')", name=op.f("pregnancy_tests_kind_check")
        ),
        sa.CheckConstraint(
            "urine_result IN ('positive', 'negative', 'unclear')",
            name=op.f("pregnancy_tests_urine_result_check"),
        ),
        sa.CheckConstraint("hcg BETWEEN 0 AND 10000000", name=op.f("pregnancy_tests_hcg_check")),
        sa.CheckConstraint("sac_mm BETWEEN 0 AND 100", name=op.f("pregnancy_tests_sac_mm_check")),
        sa.ForeignKeyConstraint(
            ["couple_id", "cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("pregnancy_tests_couple_id_cycle_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("pregnancy_tests_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pregnancy_tests_pkey")),
    )
    op.create_index(
        op.f("pregnancy_tests_couple_id_revision_idx"),
        "pregnancy_tests",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("pregnancy_tests_cycle_id_couple_id_idx"),
        "pregnancy_tests",
        ["cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("cycle_id IS NOT NULL"),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sessions_pkey")),
    )
    op.create_index(op.f("sessions_user_id_idx"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "visits",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("cycle_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=True),
        sa.Column("clinic", sa.Text(), nullable=True),
        sa.Column("purpose", sa.Text(), nullable=True),
        sa.Column("purpose_text", sa.Text(), nullable=True),
        sa.Column("endometrium_mm", sa.Double(), nullable=True),
        sa.Column("small_follicle_count", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "purpose IN ('scan', 'aih', 'pregnancy_test', 'other')",
            name=op.f("visits_purpose_check"),
        ),
        sa.CheckConstraint(
            "endometrium_mm BETWEEN 0 AND 100", name=op.f("visits_endometrium_mm_check")
        ),
        sa.CheckConstraint(
            "small_follicle_count BETWEEN 0 AND 200", name=op.f("visits_small_follicle_count_check")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("visits_couple_id_cycle_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("visits_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("visits_pkey")),
    )
    op.create_index(
        op.f("visits_couple_id_revision_idx"), "visits", ["couple_id", "revision"], unique=False
    )
    op.create_index(
        op.f("visits_cycle_id_couple_id_idx"),
        "visits",
        ["cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("cycle_id IS NOT NULL"),
    )
    op.create_table(
        "costs",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("cycle_id", sa.Text(), nullable=True),
        sa.Column("visit_id", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("payee", sa.Text(), nullable=False),
        sa.Column("amount_yen", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("recipient_role", sa.Text(), nullable=False),
        sa.Column("is_deductible", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "category IN ('consultation', 'medication', 'transport', 'other')",
            name=op.f("costs_category_check"),
        ),
        sa.CheckConstraint(
            "recipient_role IN ('patient', 'partner')", name=op.f("costs_recipient_role_check")
        ),
        sa.CheckConstraint(
            "amount_yen BETWEEN 0 AND 10000000", name=op.f("costs_amount_yen_check")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("costs_couple_id_cycle_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "visit_id"],
            ["visits.couple_id", "visits.id"],
            name=op.f("costs_couple_id_visit_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("costs_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("costs_pkey")),
    )
    op.create_index(
        op.f("costs_couple_id_revision_idx"), "costs", ["couple_id", "revision"], unique=False
    )
    op.create_index(
        op.f("costs_cycle_id_couple_id_idx"),
        "costs",
        ["cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("cycle_id IS NOT NULL"),
    )
    op.create_index(
        op.f("costs_visit_id_couple_id_idx"),
        "costs",
        ["visit_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("visit_id IS NOT NULL"),
    )
    op.create_table(
        "dose_logs",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("done_by", sa.Text(), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "state IN ('pending', 'done', 'skipped')", name=op.f("dose_logs_state_check")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "plan_id"],
            ["medication_plans.couple_id", "medication_plans.id"],
            name=op.f("dose_logs_couple_id_plan_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("dose_logs_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("dose_logs_pkey")),
    )
    op.create_index(
        op.f("dose_logs_couple_id_revision_idx"),
        "dose_logs",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("dose_logs_plan_id_couple_id_idx"),
        "dose_logs",
        ["plan_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("plan_id IS NOT NULL"),
    )
    op.create_table(
        "embryos",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("ivf_record_id", sa.Text(), nullable=False),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column("stage", sa.Text(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("transfer_date", sa.Date(), nullable=True),
        sa.Column("transfer_cycle_id", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "(status = 'transferred') = (transfer_date IS NOT NULL)",
            name=op.f("embryos_transferred_has_date_check"),
        ),
        sa.CheckConstraint(
            "stage IN ('cleavage', 'morula', 'early_blastocyst', 'blastocyst')",
            name=op.f("embryos_stage_check"),
        ),
        sa.CheckConstraint(
            "status IN ('frozen', 'fresh', 'transferred', 'discarded')",
            name=op.f("embryos_status_check"),
        ),
        sa.CheckConstraint("day BETWEEN 2 AND 7", name=op.f("embryos_day_check")),
        sa.ForeignKeyConstraint(
            ["couple_id", "ivf_record_id"],
            ["ivf_records.couple_id", "ivf_records.id"],
            name=op.f("embryos_couple_id_ivf_record_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "transfer_cycle_id"],
            ["cycles.couple_id", "cycles.id"],
            name=op.f("embryos_couple_id_transfer_cycle_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("embryos_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("embryos_pkey")),
    )
    op.create_index(
        op.f("embryos_couple_id_revision_idx"), "embryos", ["couple_id", "revision"], unique=False
    )
    op.create_index(
        op.f("embryos_ivf_record_id_couple_id_idx"),
        "embryos",
        ["ivf_record_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("ivf_record_id IS NOT NULL"),
    )
    op.create_index(
        op.f("embryos_transfer_cycle_id_couple_id_idx"),
        "embryos",
        ["transfer_cycle_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("transfer_cycle_id IS NOT NULL"),
    )
    op.create_table(
        "follicles",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("visit_id", sa.Text(), nullable=False),
        sa.Column("side", sa.Text(), nullable=False),
        sa.Column("size_mm", sa.Double(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint("side IN ('left', 'right')", name=op.f("follicles_side_check")),
        sa.CheckConstraint("size_mm BETWEEN 0 AND 100", name=op.f("follicles_size_mm_check")),
        sa.ForeignKeyConstraint(
            ["couple_id", "visit_id"],
            ["visits.couple_id", "visits.id"],
            name=op.f("follicles_couple_id_visit_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("follicles_couple_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("follicles_pkey")),
    )
    op.create_index(
        op.f("follicles_couple_id_revision_idx"),
        "follicles",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("follicles_visit_id_couple_id_idx"),
        "follicles",
        ["visit_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("visit_id IS NOT NULL"),
    )
    op.create_table(
        "lab_values",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("visit_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("comparator", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint("comparator IN ('<', '>')", name=op.f("lab_values_comparator_check")),
        sa.CheckConstraint("value BETWEEN 0 AND 10000000", name=op.f("lab_values_value_check")),
        sa.ForeignKeyConstraint(
            ["couple_id", "visit_id"],
            ["visits.couple_id", "visits.id"],
            name=op.f("lab_values_couple_id_visit_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("lab_values_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("lab_values_pkey")),
    )
    op.create_index(
        op.f("lab_values_couple_id_revision_idx"),
        "lab_values",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("lab_values_visit_id_couple_id_idx"),
        "lab_values",
        ["visit_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("visit_id IS NOT NULL"),
    )
    op.create_table(
        "medication_schedules",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "end_date >= start_date", name=op.f("medication_schedules_end_date_check")
        ),
        sa.CheckConstraint(
            "interval_days BETWEEN 1 AND 90", name=op.f("medication_schedules_interval_days_check")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "plan_id"],
            ["medication_plans.couple_id", "medication_plans.id"],
            name=op.f("medication_schedules_couple_id_plan_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("medication_schedules_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("medication_schedules_pkey")),
    )
    op.create_index(
        op.f("medication_schedules_couple_id_revision_idx"),
        "medication_schedules",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("medication_schedules_plan_id_couple_id_idx"),
        "medication_schedules",
        ["plan_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("plan_id IS NOT NULL"),
    )
    op.create_table(
        "semen_analyses",
        sa.Column("couple_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("visit_id", sa.Text(), nullable=False),
        sa.Column("volume_ml", sa.Double(), nullable=True),
        sa.Column("concentration_m_per_ml", sa.Double(), nullable=True),
        sa.Column("motility_pct", sa.Double(), nullable=True),
        sa.Column("morphology_pct", sa.Double(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.CheckConstraint(
            "concentration_m_per_ml BETWEEN 0 AND 10000",
            name=op.f("semen_analyses_concentration_m_per_ml_check"),
        ),
        sa.CheckConstraint(
            "morphology_pct BETWEEN 0 AND 100", name=op.f("semen_analyses_morphology_pct_check")
        ),
        sa.CheckConstraint(
            "motility_pct BETWEEN 0 AND 100", name=op.f("semen_analyses_motility_pct_check")
        ),
        sa.CheckConstraint(
            "volume_ml BETWEEN 0 AND 100", name=op.f("semen_analyses_volume_ml_check")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "visit_id"],
            ["visits.couple_id", "visits.id"],
            name=op.f("semen_analyses_couple_id_visit_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("semen_analyses_couple_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("semen_analyses_pkey")),
    )
    op.create_index(
        op.f("semen_analyses_couple_id_revision_idx"),
        "semen_analyses",
        ["couple_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("semen_analyses_visit_id_couple_id_idx"),
        "semen_analyses",
        ["visit_id", "couple_id"],
        unique=False,
        postgresql_where=sa.text("visit_id IS NOT NULL"),
    )
    for column_name in ("patient_id", "partner_id"):
        op.create_foreign_key(
            op.f(f"couples_id_{column_name}_fkey"),
            "couples",
            "users",
            ["id", column_name],
            ["couple_id", "id"],
            deferrable=True,
            initially="DEFERRED",
        )


def downgrade() -> None:
    for column_name in ("patient_id", "partner_id"):
        op.drop_constraint(op.f(f"couples_id_{column_name}_fkey"), "couples")
    op.drop_table("semen_analyses")
    op.drop_table("medication_schedules")
    op.drop_table("lab_values")
    op.drop_table("follicles")
    op.drop_table("embryos")
    op.drop_table("dose_logs")
    op.drop_table("costs")
    op.drop_table("visits")
    op.drop_table("sessions")
    op.drop_table("pregnancy_tests")
    op.drop_table("medication_plans")
    op.drop_table("ivf_records")
    op.drop_table("invites")
    op.drop_table("claims")
    op.drop_table("calendar_events")
    op.drop_table("users")
    op.drop_table("tombstones")
    op.drop_table("mutation_receipts")
    op.drop_table("cycles")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("couples")

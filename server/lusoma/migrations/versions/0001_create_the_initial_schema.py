"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "restores",
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_user_created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("restored_at", name=op.f("pk_restores")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.String(length=64), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("record_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "personal_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=16), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("location", sa.String(length=80), nullable=True),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start", sa.String(length=5), nullable=False),
        sa.Column("end", sa.String(length=5), nullable=False),
        sa.Column("recurrence", sa.String(length=16), nullable=False),
        sa.Column("recurrence_start_date", sa.Date(), nullable=True),
        sa.Column("recurrence_end_date", sa.Date(), nullable=True),
        sa.Column("excluded_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind IN ('work', 'personal')", name=op.f("ck_personal_events_kind")),
        sa.CheckConstraint(
            "recurrence IN ('weekly', 'biweekly', 'once')",
            name=op.f("ck_personal_events_recurrence"),
        ),
        sa.CheckConstraint('"end" <> start', name=op.f("ck_personal_events_duration")),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_personal_events_weekday")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_personal_events_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_personal_events")),
    )
    op.create_index(
        op.f("ix_personal_events_user_id_revision"),
        "personal_events",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution", sa.String(length=120), nullable=False),
        sa.Column("programme", sa.String(length=120), nullable=False),
        sa.Column("current_semester_id", sa.Uuid(), nullable=True),
        sa.Column("week_start", sa.String(length=3), nullable=False),
        sa.Column("use24h", sa.Boolean(), nullable=False),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column("grade_scale", sa.String(length=16), nullable=False),
        sa.Column("class_reminder_offset_min", sa.Integer(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "grade_scale IN ('standard', 'failBelow50')", name=op.f("ck_profiles_grade_scale")
        ),
        sa.CheckConstraint("week_start IN ('mon', 'sun')", name=op.f("ck_profiles_week_start")),
        sa.CheckConstraint("id = user_id", name=op.f("ck_profiles_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_profiles")),
    )
    op.create_index(
        op.f("ix_profiles_user_id_revision"), "profiles", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "semesters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("teaching_end_date", sa.Date(), nullable=True),
        sa.Column("breaks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("end_date > start_date", name=op.f("ck_semesters_date_order")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_semesters_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_semesters")),
    )
    op.create_index(
        op.f("ix_semesters_user_id_revision"), "semesters", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.String(length=32), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "entity", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_revision"), "tombstones", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "write_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(length=16), nullable=False),
        sa.Column("error_code", sa.String(length=32), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_write_receipts_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_write_receipts")),
    )
    op.create_table(
        "class_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_code", sa.String(length=12), nullable=False),
        sa.Column("course_name", sa.String(length=80), nullable=False),
        sa.Column("lecturer", sa.String(length=80), nullable=True),
        sa.Column("room", sa.String(length=80), nullable=True),
        sa.Column("color", sa.String(length=7), nullable=False),
        sa.Column("source", sa.String(length=16), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start", sa.String(length=5), nullable=False),
        sa.Column("end", sa.String(length=5), nullable=False),
        sa.Column("recurrence", sa.String(length=16), nullable=False),
        sa.Column("recurrence_start_date", sa.Date(), nullable=True),
        sa.Column("recurrence_end_date", sa.Date(), nullable=True),
        sa.Column("excluded_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("semester_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "recurrence IN ('weekly', 'biweekly', 'once')", name=op.f("ck_class_entries_recurrence")
        ),
        sa.CheckConstraint("source IN ('manual', 'scan')", name=op.f("ck_class_entries_source")),
        sa.CheckConstraint('"end" > start', name=op.f("ck_class_entries_time_order")),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_class_entries_weekday")),
        sa.ForeignKeyConstraint(
            ["user_id", "semester_id"],
            ["semesters.user_id", "semesters.id"],
            name=op.f("fk_class_entries_semesters"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_class_entries_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_class_entries")),
    )
    op.create_index(
        op.f("ix_class_entries_user_id_revision"),
        "class_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "course_results",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_code", sa.String(length=12), nullable=False),
        sa.Column("course_name", sa.String(length=80), nullable=False),
        sa.Column("credit_units", sa.Double(), nullable=False),
        sa.Column("mark", sa.Double(), nullable=False),
        sa.Column("is_retake", sa.Boolean(), nullable=False),
        sa.Column("semester_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "credit_units BETWEEN 1 AND 10", name=op.f("ck_course_results_credit_units")
        ),
        sa.CheckConstraint("mark BETWEEN 0 AND 100", name=op.f("ck_course_results_mark")),
        sa.ForeignKeyConstraint(
            ["user_id", "semester_id"],
            ["semesters.user_id", "semesters.id"],
            name=op.f("fk_course_results_semesters"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_course_results_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_course_results")),
    )
    op.create_index(
        op.f("ix_course_results_user_id_revision"),
        "course_results",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "deadlines",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_code", sa.String(length=12), nullable=True),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notes", sa.String(length=500), nullable=True),
        sa.Column("reminder_offsets_min", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("semester_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "reminder_offsets_min <@ ARRAY[10080, 1440, 180, 60]",
            name=op.f("ck_deadlines_reminder_offsets"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "semester_id"],
            ["semesters.user_id", "semesters.id"],
            name=op.f("fk_deadlines_semesters"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deadlines_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_deadlines")),
    )
    op.create_index(
        op.f("ix_deadlines_user_id_revision"), "deadlines", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "exams",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_code", sa.String(length=12), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue", sa.String(length=80), nullable=True),
        sa.Column("notes", sa.String(length=500), nullable=True),
        sa.Column("reminder_offsets_min", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("semester_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_exams_time_order")),
        sa.CheckConstraint(
            "reminder_offsets_min <@ ARRAY[10080, 1440, 180, 60]",
            name=op.f("ck_exams_reminder_offsets"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "semester_id"],
            ["semesters.user_id", "semesters.id"],
            name=op.f("fk_exams_semesters"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exams_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_exams")),
    )
    op.create_index(
        op.f("ix_exams_user_id_revision"), "exams", ["user_id", "revision"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_exams_user_id_revision"), table_name="exams")
    op.drop_table("exams")
    op.drop_index(op.f("ix_deadlines_user_id_revision"), table_name="deadlines")
    op.drop_table("deadlines")
    op.drop_index(op.f("ix_course_results_user_id_revision"), table_name="course_results")
    op.drop_table("course_results")
    op.drop_index(op.f("ix_class_entries_user_id_revision"), table_name="class_entries")
    op.drop_table("class_entries")
    op.drop_table("write_receipts")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_tombstones_user_id_revision"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_semesters_user_id_revision"), table_name="semesters")
    op.drop_table("semesters")
    op.drop_index(op.f("ix_profiles_user_id_revision"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_personal_events_user_id_revision"), table_name="personal_events")
    op.drop_table("personal_events")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("restores")

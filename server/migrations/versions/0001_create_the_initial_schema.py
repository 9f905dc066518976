"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def create_broker_schema() -> None:
    """The tables and queue of kombu's SQLAlchemy transport, used when REDIS_URL is not set.

    kombu would create them on first use, which fails when two processes do so at once.
    """
    op.execute("""
        CREATE SCHEMA jobs
        CREATE SEQUENCE queue_id_sequence
        CREATE SEQUENCE message_id_sequence
        CREATE TABLE kombu_queue (id integer PRIMARY KEY, name varchar(200) UNIQUE)
        CREATE TABLE kombu_message (
            id integer PRIMARY KEY,
            visible boolean,
            timestamp timestamp,
            payload text NOT NULL,
            version smallint NOT NULL,
            queue_id integer REFERENCES kombu_queue
        )
    """)
    op.execute("INSERT INTO jobs.kombu_queue VALUES (nextval('jobs.queue_id_sequence'), 'celery')")


def upgrade() -> None:
    create_broker_schema()
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("search_name", sa.String(), nullable=False),
        sa.Column("book", sa.Enum("cevsen", "quran", "hizb", name="book"), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("equal", "turn", "open", "perMember", name="distribution_mode"),
            nullable=False,
        ),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("invite_code", sa.String(length=6), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("expected_members", sa.Integer(), nullable=True),
        sa.Column("current_round_id", sa.Uuid(), nullable=False),
        sa.Column("has_open_parts", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(book = 'cevsen' AND mode IN ('equal', 'turn', 'open'))"
            " OR (book = 'quran' AND mode = 'open') OR (book = 'hizb' AND mode = 'perMember')",
            name=op.f("ck_groups_book_mode"),
        ),
        sa.CheckConstraint(
            "(mode = 'equal') = (expected_members IS NOT NULL)"
            " AND expected_members BETWEEN 1 AND 100",
            name=op.f("ck_groups_expected_members"),
        ),
        sa.CheckConstraint("char_length(name) >= 3", name=op.f("ck_groups_name_length")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("current_round_id", name=op.f("uq_groups_current_round_id")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_groups_invite_code")),
    )
    op.execute("""
        CREATE FUNCTION list_short_substrings(name text) RETURNS text[]
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
            SELECT array_agg(substr(name, start, size))
            FROM generate_series(1, length(name)) AS start, generate_series(1, 2) AS size
        $$
    """)
    op.create_index(
        "ix_groups_short_substrings",
        "groups",
        [sa.literal_column("list_short_substrings(search_name::text)")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_groups_public_order",
        "groups",
        ["has_open_parts", "created_at", "id"],
        unique=False,
        postgresql_include=["search_name"],
        postgresql_where=sa.text("is_public"),
    )
    op.create_index(
        "ix_groups_public_book_order",
        "groups",
        ["book", "has_open_parts", "created_at", "id"],
        unique=False,
        postgresql_include=["search_name"],
        postgresql_where=sa.text("is_public"),
    )
    op.create_index(
        "ix_groups_public_search_name",
        "groups",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_where=sa.text("is_public"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.String(length=30), nullable=False),
        sa.Column("recovery_code_hash", sa.String(), nullable=False),
        sa.Column("language", sa.Enum("tr", "en", "nl", name="language"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("recovery_code_hash", name=op.f("uq_users_recovery_code_hash")),
    )
    op.create_table(
        "counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("passage_id", sa.String(length=80), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "target >= 1 AND count BETWEEN 0 AND target", name=op.f("ck_counters_count")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "passage_id", name=op.f("pk_counters")),
    )
    op.create_table(
        "live_sessions",
        sa.Column("code", sa.String(length=6), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=False),
        sa.Column("book", sa.Enum("cevsen", "quran", "hizb", name="book"), nullable=False),
        sa.Column("page", sa.String(length=40), nullable=False),
        sa.Column("audio_on", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["host_id"], ["users.id"], name=op.f("fk_live_sessions_host_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_live_sessions")),
    )
    op.create_index(op.f("ix_live_sessions_host_id"), "live_sessions", ["host_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("turn_order", sa.Integer(), nullable=False),
        sa.Column("hizb_plan_days", sa.Integer(), nullable=True),
        sa.Column("hizb_start_date", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "(hizb_plan_days IS NULL) = (hizb_start_date IS NULL)"
            " AND hizb_plan_days IN (7, 15, 32)",
            name=op.f("ck_memberships_hizb_plan"),
        ),
        sa.CheckConstraint("turn_order >= 1", name=op.f("ck_memberships_turn_order")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_memberships_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "group_id", "turn_order", name=op.f("uq_memberships_group_id_turn_order")
        ),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "positions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("book", sa.Enum("cevsen", "quran", "hizb", name="book"), nullable=False),
        sa.Column("ref_id", sa.String(length=40), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_positions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "book", name=op.f("pk_positions")),
    )
    op.create_table(
        "rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("status", sa.Enum("active", "complete", name="round_status"), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'complete') = (completed_at IS NOT NULL)", name=op.f("ck_rounds_completion")
        ),
        sa.CheckConstraint("number >= 1", name=op.f("ck_rounds_number")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_rounds_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rounds")),
        sa.UniqueConstraint("group_id", "number", name=op.f("uq_rounds_group_id_number")),
    )
    op.create_index(
        "ix_rounds_active_group_id",
        "rounds",
        ["group_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "solo_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("book", sa.Enum("cevsen", "quran", "hizb", name="book"), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.CheckConstraint("book IN ('cevsen', 'quran')", name=op.f("ck_solo_plans_book")),
        sa.CheckConstraint("days BETWEEN 7 AND 60", name=op.f("ck_solo_plans_days")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_solo_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_solo_plans")),
    )
    op.create_index(op.f("ix_solo_plans_user_id"), "solo_plans", ["user_id"], unique=False)
    op.create_table(
        "hizb_progress",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("plan_days", sa.Integer(), nullable=False),
        sa.Column("day_index", sa.Integer(), nullable=False),
        sa.Column("status", sa.Enum("due", "read", "missed", name="day_status"), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'read') = (read_at IS NOT NULL)", name=op.f("ck_hizb_progress_read_mark")
        ),
        sa.CheckConstraint(
            "plan_days IN (7, 15, 32) AND day_index BETWEEN 1 AND plan_days",
            name=op.f("ck_hizb_progress_day_index"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id", "user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("fk_hizb_progress_group_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", "date", name=op.f("pk_hizb_progress")),
    )
    op.create_table(
        "parts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("state", sa.Enum("open", "claimed", "read", name="part_state"), nullable=False),
        sa.Column("claimed_by", sa.Uuid(), nullable=True),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("via_print", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(state = 'read') = (read_at IS NOT NULL) AND (state = 'read' OR NOT via_print)",
            name=op.f("ck_parts_read_mark"),
        ),
        sa.CheckConstraint(
            "CASE state WHEN 'open' THEN claimed_by IS NULL AND claimed_at IS NULL"
            " WHEN 'claimed' THEN claimed_by IS NOT NULL AND claimed_at IS NOT NULL ELSE true END",
            name=op.f("ck_parts_owner"),
        ),
        sa.CheckConstraint("index BETWEEN 1 AND 100", name=op.f("ck_parts_index")),
        sa.CheckConstraint("version >= 1", name=op.f("ck_parts_version")),
        sa.ForeignKeyConstraint(
            ["claimed_by"], ["users.id"], name=op.f("fk_parts_claimed_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_parts_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parts")),
        sa.UniqueConstraint("round_id", "index", name=op.f("uq_parts_round_id_index")),
    )
    op.create_index(op.f("ix_parts_claimed_by"), "parts", ["claimed_by"], unique=False)
    op.create_index(
        "ix_parts_open_round_id",
        "parts",
        ["round_id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    # Writers of parts hold their group's lock, so the function sees every committed change.
    op.execute("""
        CREATE FUNCTION update_has_open_parts() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE groups SET has_open_parts = NOT has_open_parts
            WHERE current_round_id = ANY (ARRAY(SELECT DISTINCT round_id FROM changed_parts))
                AND has_open_parts <> EXISTS (
                    SELECT FROM parts WHERE round_id = groups.current_round_id AND state = 'open'
                );
            RETURN NULL;
        END $$
    """)
    for event in ("insert", "update"):
        op.execute(
            f"CREATE TRIGGER update_has_open_parts_after_{event} AFTER {event} ON parts"
            " REFERENCING NEW TABLE AS changed_parts"
            " FOR EACH STATEMENT EXECUTE FUNCTION update_has_open_parts()"
        )
    op.create_table(
        "solo_plan_segments",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column("from_ref", sa.String(length=40), nullable=False),
        sa.Column("to_ref", sa.String(length=40), nullable=False),
        sa.Column("status", sa.Enum("due", "read", "missed", name="day_status"), nullable=False),
        sa.CheckConstraint("day BETWEEN 1 AND 60", name=op.f("ck_solo_plan_segments_day")),
        sa.ForeignKeyConstraint(
            ["plan_id"],
            ["solo_plans.id"],
            name=op.f("fk_solo_plan_segments_plan_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("plan_id", "day", name=op.f("pk_solo_plan_segments")),
    )
    op.create_foreign_key(
        "fk_groups_current_round_id",
        "groups",
        "rounds",
        ["current_round_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        "fk_groups_id_admin_id",
        "groups",
        "memberships",
        ["id", "admin_id"],
        ["group_id", "user_id"],
        initially="DEFERRED",
        deferrable=True,
    )


def downgrade() -> None:
    op.execute("DROP SCHEMA jobs CASCADE")
    op.execute(
        "DROP TABLE solo_plan_segments, solo_plans, hizb_progress, positions, counters,"
        " live_sessions, parts, rounds, memberships, groups, users"
    )
    op.execute("DROP FUNCTION list_short_substrings, update_has_open_parts")
    op.execute("DROP TYPE book, day_status, distribution_mode, language, part_state, round_status")

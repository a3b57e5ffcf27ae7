"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "articles",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("language", sa.String(length=8), nullable=False),
        sa.Column("title", sa.String(length=150), nullable=False),
        sa.Column("summary", sa.String(length=300), nullable=False),
        sa.Column("body_markdown", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("image_path", sa.String(length=255), nullable=True),
        sa.Column("published_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_articles_language_published_at"),
        "articles",
        ["language", "published_at"],
        unique=False,
    )
    op.create_index(op.f("ix_articles_published_at"), "articles", ["published_at"], unique=False)
    op.create_table(
        "courses",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("alternate_names", sa.JSON(), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("region", sa.String(length=200), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("source", sa.String(length=80), nullable=False),
        sa.Column("source_key", sa.String(length=190), nullable=False),
        sa.Column("attribution", sa.String(length=200), nullable=False),
        sa.Column("booking_url", sa.String(length=500), nullable=True),
        sa.Column("booking_phone", sa.String(length=40), nullable=True),
        sa.Column("trip_notes", sa.Text(), nullable=True),
        sa.Column("photo_path", sa.String(length=255), nullable=True),
        sa.Column("terrain_path", sa.String(length=255), nullable=True),
        sa.Column("orthophoto_path", sa.String(length=255), nullable=True),
        sa.Column("terrain_resolution_m", sa.Double(), nullable=True),
        sa.Column("orthophoto_attribution", sa.String(length=200), nullable=True),
        sa.Column("hole_count", sa.Integer(), nullable=True),
        sa.Column("has_gps_maps", sa.Boolean(), nullable=False),
        sa.Column("map_digest", sa.String(length=32), nullable=True),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("boundary", mysql.LONGTEXT(), nullable=True),
        sa.Column("orthophoto_coverage", mysql.LONGTEXT(), nullable=True),
        sa.Column("scenery", mysql.LONGTEXT(), nullable=False),
        sa.Column("scorecards", mysql.LONGTEXT(), nullable=False),
        sa.CheckConstraint(
            "NOT is_published OR (lat IS NOT NULL AND lng IS NOT NULL)",
            name=op.f("ck_courses_location"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("source_key", name=op.f("uq_courses_source_key")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_courses_map_digest"), "courses", ["map_digest"], unique=False)
    op.create_table(
        "deleted_rounds",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "kakao_logins",
        sa.Column("state", sa.String(length=64), nullable=False),
        sa.Column("nonce", sa.String(length=64), nullable=False),
        sa.Column("provider_code_verifier", sa.String(length=128), nullable=False),
        sa.Column("app_code_challenge", sa.String(length=43), nullable=False),
        sa.Column("locale", sa.String(length=8), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("subject", sa.String(length=255), nullable=True),
        sa.Column("app_code_hash", sa.String(length=64), nullable=True),
        sa.PrimaryKeyConstraint("state"),
        sa.UniqueConstraint("app_code_hash", name=op.f("uq_kakao_logins_app_code_hash")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_kakao_logins_expires_at"), "kakao_logins", ["expires_at"], unique=False
    )
    op.create_table(
        "pending_unlinks",
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("subject"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_pending_unlinks_expires_at"), "pending_unlinks", ["expires_at"], unique=False
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(length=64), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "search_revisions",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("token", sa.String(length=36), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("locale", sa.String(length=8), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "store_receipts",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("is_redeemed", sa.Boolean(), nullable=False),
        sa.Column("is_refunded", sa.Boolean(), nullable=False),
        sa.Column("refund_changed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("display_name", sa.String(length=40), nullable=True),
        sa.Column("locale", sa.String(length=8), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deletion_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("author_id", sa.String(length=36), nullable=True),
        sa.Column("affected_user_id", sa.String(length=36), nullable=True),
        sa.Column("course_id", sa.String(length=36), nullable=True),
        sa.ForeignKeyConstraint(
            ["affected_user_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_affected_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_audit_entries_course_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_audit_entries_affected_user_id"),
        "audit_entries",
        ["affected_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_author_id"), "audit_entries", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_course_id_created_at"),
        "audit_entries",
        ["course_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_table(
        "clubs",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=8), nullable=False),
        sa.Column("typed_distance_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_clubs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "external_identities",
        sa.Column("provider", sa.String(length=16), nullable=False),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_external_identities_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_external_identities_user_id"), "external_identities", ["user_id"], unique=False
    )
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_favourites_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "course_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_favourites_course_id"), "favourites", ["course_id"], unique=False)
    op.create_table(
        "forecasts",
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("viewed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("attempted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("fetched_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_forecasts_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("course_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_forecasts_viewed_at"), "forecasts", ["viewed_at"], unique=False)
    op.create_table(
        "green_scans",
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("green_key", sa.String(length=64), nullable=False),
        sa.Column("path", sa.String(length=255), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_green_scans_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("course_id", "green_key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "layouts",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("source_name", sa.String(length=80), nullable=True),
        sa.Column("tee_ratings", mysql.LONGTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_layouts_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_layouts_course_id"), "layouts", ["course_id"], unique=False)
    op.create_table(
        "pending_consumptions",
        sa.Column("receipt_id", sa.String(length=64), nullable=False),
        sa.Column("product_id", sa.String(length=64), nullable=False),
        sa.Column("purchase_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["receipt_id"], ["store_receipts.id"], name=op.f("fk_pending_consumptions_receipt_id")
        ),
        sa.PrimaryKeyConstraint("receipt_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "restaurants",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("phone", sa.String(length=40), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_restaurants_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_restaurants_course_id"), "restaurants", ["course_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(length=1000), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_reviews_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reviews_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "course_id", name=op.f("uq_reviews_user_id_course_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_reviews_course_id_created_at"),
        "reviews",
        ["course_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "rounds",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("owner_id", sa.String(length=36), nullable=True),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("course_name", sa.String(length=200), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("nines", mysql.LONGTEXT(), nullable=False),
        sa.Column("tee", sa.String(length=80), nullable=True),
        sa.Column("start_hole", sa.Integer(), nullable=False),
        sa.Column("is_competition", sa.Boolean(), nullable=False),
        sa.Column("invite_code", sa.String(length=10), nullable=False),
        sa.Column("state", sa.String(length=16), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("finished_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_activity_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("plan_edits", mysql.LONGTEXT(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_rounds_course_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_rounds_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("invite_code", name=op.f("uq_rounds_invite_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_rounds_course_id"), "rounds", ["course_id"], unique=False)
    op.create_index(op.f("ix_rounds_owner_id"), "rounds", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_rounds_state_last_activity_at"),
        "rounds",
        ["state", "last_activity_at"],
        unique=False,
    )
    op.create_table(
        "staff_grants",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_staff_grants_course_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_staff_grants_course_id"), "staff_grants", ["course_id"], unique=False)
    op.create_index(op.f("ix_staff_grants_user_id"), "staff_grants", ["user_id"], unique=False)
    op.create_table(
        "support_conversations",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("last_sender", sa.String(length=8), nullable=False),
        sa.Column("last_text", sa.String(length=2000), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_support_conversations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_support_conversations_last_sender_updated_at"),
        "support_conversations",
        ["last_sender", "updated_at"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "watch_passes",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("receipt_id", sa.String(length=64), nullable=False),
        sa.Column("type", sa.String(length=8), nullable=False),
        sa.Column("purchased_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("activated_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["receipt_id"], ["store_receipts.id"], name=op.f("fk_watch_passes_receipt_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watch_passes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("receipt_id", name=op.f("uq_watch_passes_receipt_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_watch_passes_user_id"), "watch_passes", ["user_id"], unique=False)
    op.create_table(
        "weather_slots",
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("time", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=False),
        sa.Column("wind_ms", sa.Double(), nullable=False),
        sa.Column("wind_dir_deg", sa.Integer(), nullable=False),
        sa.Column("rain_pct", sa.Integer(), nullable=True),
        sa.Column("condition", sa.String(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_weather_slots_course_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("course_id", "time"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "holes",
        sa.Column("layout_id", sa.String(length=36), nullable=False),
        sa.Column("number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("par", sa.Integer(), nullable=False),
        sa.Column("stroke_index", sa.Integer(), nullable=True),
        sa.Column("geometry", mysql.LONGTEXT(), nullable=True),
        sa.Column("tee_lengths", mysql.LONGTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["layout_id"], ["layouts.id"], name=op.f("fk_holes_layout_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("layout_id", "number"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "pin_positions",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("layout_id", sa.String(length=36), nullable=False),
        sa.Column("hole_number", sa.Integer(), nullable=False),
        sa.Column("green_key", sa.String(length=64), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("elev_m", sa.Double(), nullable=True),
        sa.Column("effective_from", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("published_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("published_by", sa.String(length=36), nullable=True),
        sa.Column("cancelled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_pin_positions_course_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["layout_id"],
            ["layouts.id"],
            name=op.f("fk_pin_positions_layout_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["published_by"],
            ["users.id"],
            name=op.f("fk_pin_positions_published_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_pin_positions_course",
        "pin_positions",
        ["course_id", "cancelled_at", "effective_from"],
        unique=False,
    )
    op.create_index(
        "ix_pin_positions_hole",
        "pin_positions",
        ["layout_id", "hole_number", "effective_from", "published_at", "cancelled_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pin_positions_published_by"), "pin_positions", ["published_by"], unique=False
    )
    op.create_table(
        "review_reports",
        sa.Column("review_id", sa.String(length=36), nullable=False),
        sa.Column("reporter_id", sa.String(length=36), nullable=False),
        sa.Column("reason", sa.String(length=16), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("dismissed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_review_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["reviews.id"],
            name=op.f("fk_review_reports_review_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("review_id", "reporter_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_review_reports_dismissed_at"), "review_reports", ["dismissed_at"], unique=False
    )
    op.create_index(
        op.f("ix_review_reports_reporter_id"), "review_reports", ["reporter_id"], unique=False
    )
    op.create_table(
        "round_players",
        sa.Column("round_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=True),
        sa.Column("guest_name", sa.String(length=30), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("active_user_id", sa.String(length=36), nullable=True),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("scored_hole_count", sa.Integer(), nullable=False),
        sa.Column("strokes", sa.Integer(), nullable=False),
        sa.Column("to_par", sa.Integer(), nullable=False),
        sa.Column("putts", sa.Integer(), nullable=False),
        sa.Column("putted_hole_count", sa.Integer(), nullable=False),
        sa.Column("penalties", sa.Integer(), nullable=False),
        sa.Column("fairway_hit_count", sa.Integer(), nullable=False),
        sa.Column("fairway_attempt_count", sa.Integer(), nullable=False),
        sa.Column("green_hit_count", sa.Integer(), nullable=False),
        sa.Column("scramble_count", sa.Integer(), nullable=False),
        sa.Column("scramble_attempt_count", sa.Integer(), nullable=False),
        sa.Column("under_par_count", sa.Integer(), nullable=False),
        sa.Column("par_count", sa.Integer(), nullable=False),
        sa.Column("bogey_count", sa.Integer(), nullable=False),
        sa.Column("over_bogey_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_round_players_round_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_round_players_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", "id"),
        sa.UniqueConstraint("active_user_id", name=op.f("uq_round_players_active_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_round_players_totals",
        "round_players",
        [
            "user_id",
            "scored_hole_count",
            "active_user_id",
            "strokes",
            "putts",
            "putted_hole_count",
            "fairway_hit_count",
            "fairway_attempt_count",
            "green_hit_count",
            "scramble_count",
            "scramble_attempt_count",
            "under_par_count",
            "par_count",
            "bogey_count",
            "over_bogey_count",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_round_players_user_id_started_at_round_id"),
        "round_players",
        ["user_id", "started_at", "round_id"],
        unique=False,
    )
    op.create_table(
        "support_messages",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("sender", sa.String(length=8), nullable=False),
        sa.Column("text", sa.String(length=2000), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["support_conversations.user_id"],
            name=op.f("fk_support_messages_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_support_messages_user_id_created_at"),
        "support_messages",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "hole_scores",
        sa.Column("round_id", sa.String(length=36), nullable=False),
        sa.Column("player_id", sa.String(length=36), nullable=False),
        sa.Column("hole", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("strokes", sa.Integer(), nullable=True),
        sa.Column("putts", sa.Integer(), nullable=True),
        sa.Column("penalties", sa.Integer(), nullable=False),
        sa.Column("fairway_hit", sa.String(length=8), nullable=False),
        sa.Column("miss_direction", sa.String(length=8), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("edit", mysql.LONGTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["round_players.round_id", "round_players.id"],
            name=op.f("fk_hole_scores_round_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("round_id", "player_id", "hole"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "shots",
        sa.Column("round_id", sa.String(length=36), nullable=False),
        sa.Column("player_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("hole", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("recorded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("source", sa.String(length=8), nullable=False),
        sa.Column("club", sa.String(length=30), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("edit", mysql.LONGTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["round_players.round_id", "round_players.id"],
            name=op.f("fk_shots_round_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("round_id", "player_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "video_exports",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("round_id", sa.String(length=36), nullable=False),
        sa.Column("player_id", sa.String(length=36), nullable=False),
        sa.Column("options", mysql.LONGTEXT(), nullable=False),
        sa.Column("storyboard_digest", sa.String(length=32), nullable=False),
        sa.Column("state", sa.String(length=16), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("claimable_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["round_players.round_id", "round_players.id"],
            name=op.f("fk_video_exports_round_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_video_exports_expires_at"), "video_exports", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_video_exports_state_claimable_at"),
        "video_exports",
        ["state", "claimable_at"],
        unique=False,
    )

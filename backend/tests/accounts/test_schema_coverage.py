"""Fails when a new table is not accounted for by account deletion."""

from pinward.database import Base

# Tables whose rows do not go by cascade with the user, and what removes the user from them.
TABLES_CLEARED_BY_CODE = {
    "kakao_logins": "delete_expired_logins",
    "pending_unlinks": "send_pending_unlinks",
    "rate_limit_counters": "delete_expired_counters",
    "reviews": "delete_user_reviews",
    "rounds": "remove_user_from_rounds",
    "sign_in_codes": "request_deletion",
}

# These may refer to a user only by a key that the database sets to null.
TABLES_WITHOUT_USER_DATA = {
    "articles",
    "audit_entries",
    "courses",
    "deleted_rounds",
    "forecasts",
    "green_scans",
    "holes",
    "layouts",
    "pending_consumptions",
    "pin_positions",
    "restaurants",
    "search_revisions",
    "store_receipts",
    "weather_slots",
}


def is_deleted_with_user(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE" and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


def test_every_table_cascades_from_users_or_is_listed():
    remaining_tables = {
        table.name for table in Base.metadata.sorted_tables if not is_deleted_with_user(table)
    }

    assert remaining_tables == TABLES_CLEARED_BY_CODE.keys() | TABLES_WITHOUT_USER_DATA


def test_no_foreign_key_blocks_the_purge():
    blocking_keys = [
        str(key.parent)
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if is_deleted_with_user(key.column.table)
        and key.ondelete not in ("CASCADE", "SET NULL")
        and table.name not in TABLES_CLEARED_BY_CODE
    ]

    assert blocking_keys == []

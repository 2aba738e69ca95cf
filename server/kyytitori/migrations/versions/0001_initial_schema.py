"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "suspended",
                name="companystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column("billing_email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("license_number", sa.Text(), nullable=False),
        sa.Column("license_file_key", sa.Text(), nullable=True),
        sa.Column("license_content_type", sa.Text(), nullable=True),
        sa.Column("tariff_base_cents", sa.Integer(), nullable=True),
        sa.Column("tariff_per_km_cents", sa.Integer(), nullable=True),
        sa.Column("tariff_per_minute_cents", sa.Integer(), nullable=True),
        sa.Column("tariff_minimum_cents", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_index(
        "uq_companies_business_id",
        "companies",
        ["business_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'pending' AND business_id <> ''"),
    )
    op.create_table(
        "daily_metrics",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("answered_count", sa.Integer(), nullable=False),
        sa.Column("immediate_answered_count", sa.Integer(), nullable=False),
        sa.Column("first_offer_seconds_total", sa.BigInteger(), nullable=False),
        sa.Column("completed_trip_count", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_daily_metrics")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("owner_id", "route", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
    )
    op.create_table(
        "place_addresses",
        sa.Column("street_id", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("letter", sa.Text(collation="C"), nullable=False),
        sa.Column("postal_code", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint(
            "street_id", "number", "letter", "postal_code", name=op.f("pk_place_addresses")
        ),
    )
    op.create_index(
        "ix_place_addresses_position",
        "place_addresses",
        [sa.literal_column("point(lng, degrees(asinh(tand(lat))))")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "place_datasets",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("credits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_place_datasets")),
    )
    op.create_table(
        "place_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("municipality_code", sa.Text(collation="C"), nullable=False),
        sa.Column("keywords", sa.Text(), nullable=False),
        sa.Column("weight", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("term", "place_id", name=op.f("pk_place_terms")),
    )
    op.create_index(
        op.f("ix_place_terms_municipality_code_term"),
        "place_terms",
        ["municipality_code", "term"],
        unique=False,
    )
    op.create_index(
        "ix_place_terms_prominent",
        "place_terms",
        ["term"],
        unique=False,
        postgresql_where=sa.text("weight >= 26"),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("name_fi", sa.Text(), nullable=False),
        sa.Column("name_sv", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("municipality_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("postal_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_duplicate", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(
        "ix_places_hub_position",
        "places",
        [sa.literal_column("point(lng, degrees(asinh(tand(lat))))")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "category IN ('airport', 'railway_station', 'metro_station', 'bus_station') AND NOT is_duplicate"
        ),
    )
    op.create_index(
        "ix_places_locality_position",
        "places",
        [sa.literal_column("point(lng, degrees(asinh(tand(lat))))")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "category IN ('municipality', 'district', 'locality') AND NOT is_duplicate"
        ),
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mails")),
    )
    op.create_index(
        op.f("ix_queued_mails_next_attempt_at"), "queued_mails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_created_at"),
        "rate_limit_events",
        ["key", "created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "companyApproved",
                "companyChangesRequested",
                "companySuspended",
                "companyReinstated",
                "reviewHidden",
                "tripCompleted",
                "tripCancelled",
                "reportResolved",
                "deletionProcessed",
                "statementMarkedPaid",
                "statementMarkedUnpaid",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_audit_entries_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_created_at"),
        "audit_entries",
        ["action", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False
    )
    op.create_table(
        "queued_attachments",
        sa.Column("mail_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["mail_id"],
            ["queued_mails.id"],
            name=op.f("fk_queued_attachments_mail_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("mail_id", "position", name=op.f("pk_queued_attachments")),
    )
    op.create_table(
        "statements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("trip_count", sa.Integer(), nullable=False),
        sa.Column("fare_total_cents", sa.BigInteger(), nullable=False),
        sa.Column("fee_total_cents", sa.Integer(), nullable=False),
        sa.Column("vat_percent", sa.Numeric(), nullable=False),
        sa.Column("vat_cents", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "payment", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("pdf", sa.LargeBinary(), nullable=False),
        sa.Column("csv", sa.LargeBinary(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "total_cents = fee_total_cents + vat_cents", name=op.f("ck_statements_total_is_sum")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_statements_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statements")),
        sa.UniqueConstraint("company_id", "month", name=op.f("uq_statements_company_id_month")),
        sa.UniqueConstraint("number", name=op.f("uq_statements_number")),
    )
    op.create_index(op.f("ix_statements_issued_at"), "statements", ["issued_at"], unique=False)
    op.create_index(op.f("ix_statements_month"), "statements", ["month"], unique=False)
    op.create_index(
        "ix_statements_unpaid",
        "statements",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NULL"),
    )
    op.create_index(
        "ix_statements_unpaid_order",
        "statements",
        ["issued_at"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("rider", "driver", "companyAdmin", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fi", "sv", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_company_id"), "users", ["company_id"], unique=False)
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("features", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("seats BETWEEN 1 AND 8", name=op.f("ck_vehicles_seats_range")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_vehicles_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_index(
        "uq_vehicles_company_id_plate",
        "vehicles",
        ["company_id", "plate"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(user_id, operator_id) = 1", name=op.f("ck_auth_sessions_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_auth_sessions_operator_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "done", name="deletionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_index(
        op.f("ix_deletion_requests_status_created_at"),
        "deletion_requests",
        ["status", "created_at"],
        unique=False,
    )
    op.create_table(
        "drivers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_seats", sa.Integer(), nullable=True),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("return_to_lat", sa.Double(), nullable=True),
        sa.Column("return_to_lng", sa.Double(), nullable=True),
        sa.Column("return_to_label", sa.Text(), nullable=True),
        sa.Column("rating_avg", sa.Double(), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("on_time_percent", sa.Integer(), nullable=True),
        sa.Column("cancelled_percent", sa.Integer(), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("radius_km BETWEEN 5 AND 100", name=op.f("ck_drivers_radius_range")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_drivers_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_drivers_user_id")),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_drivers_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_drivers")),
    )
    op.create_index(op.f("ix_drivers_company_id"), "drivers", ["company_id"], unique=False)
    op.create_table(
        "invite_codes",
        sa.Column("code", sa.String(length=8), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invite_codes_company_id")
        ),
        sa.ForeignKeyConstraint(["used_by"], ["users.id"], name=op.f("fk_invite_codes_used_by")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_invite_codes")),
    )
    op.create_index(
        op.f("ix_invite_codes_company_id"), "invite_codes", ["company_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "newOffer",
                "offerAccepted",
                "driverArrived",
                "ratingPrompt",
                "tripCancelled",
                "confirmationReminder",
                "confirmationMissing",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "saved_places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("home", "work", "other", name="savedplacekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_places_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_places")),
    )
    op.create_index(op.f("ix_saved_places_user_id"), "saved_places", ["user_id"], unique=False)
    op.create_table(
        "trip_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("pickup_lat", sa.Double(), nullable=True),
        sa.Column("pickup_lng", sa.Double(), nullable=True),
        sa.Column("pickup_label", sa.Text(), nullable=False),
        sa.Column("pickup_area", sa.Text(), nullable=False),
        sa.Column("drop_lat", sa.Double(), nullable=True),
        sa.Column("drop_lng", sa.Double(), nullable=True),
        sa.Column("drop_label", sa.Text(), nullable=False),
        sa.Column("drop_area", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("pickup_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("passengers", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("required_features", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("distance_km", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("reached_driver_count", sa.Integer(), nullable=False),
        sa.Column("repeats_trip_id", sa.Uuid(), nullable=True),
        sa.Column(
            "excluded_driver_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "expired",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "passengers BETWEEN 1 AND 8", name=op.f("ck_trip_requests_passengers_range")
        ),
        sa.ForeignKeyConstraint(["rider_id"], ["users.id"], name=op.f("fk_trip_requests_rider_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_requests")),
    )
    op.create_index(
        op.f("ix_trip_requests_created_at"), "trip_requests", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_trip_requests_expires_at"),
        "trip_requests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_trip_requests_region_distance_km_created_at"),
        "trip_requests",
        ["region", "distance_km", "created_at"],
        unique=False,
        postgresql_include=["id"],
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_index(
        op.f("ix_trip_requests_rider_id_created_at"),
        "trip_requests",
        ["rider_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_trip_requests_open_per_rider",
        "trip_requests",
        ["rider_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_auth_session_id"), "device_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "driver_blocks",
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.user_id"], name=op.f("fk_driver_blocks_driver_id")
        ),
        sa.ForeignKeyConstraint(["rider_id"], ["users.id"], name=op.f("fk_driver_blocks_rider_id")),
        sa.PrimaryKeyConstraint("rider_id", "driver_id", name=op.f("pk_driver_blocks")),
    )
    op.create_index(
        op.f("ix_driver_blocks_driver_id"), "driver_blocks", ["driver_id"], unique=False
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("eta_min", sa.Integer(), nullable=False),
        sa.Column("empty_km_saved", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "withdrawn",
                "accepted",
                "rejected",
                name="offerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("eta_min BETWEEN 1 AND 180", name=op.f("ck_offers_eta_range")),
        sa.CheckConstraint(
            "price_cents BETWEEN 500 AND 100000", name=op.f("ck_offers_price_range")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_offers_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.user_id"], name=op.f("fk_offers_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["trip_requests.id"], name=op.f("fk_offers_request_id")
        ),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_offers_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_driver_id_created_at"), "offers", ["driver_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_offers_request_id"), "offers", ["request_id"], unique=False)
    op.create_index(
        op.f("ix_offers_vehicle_id"),
        "offers",
        ["vehicle_id"],
        unique=False,
        postgresql_where=sa.text("status = 'sent'"),
    )
    op.create_index(
        "uq_offers_sent_per_driver",
        "offers",
        ["driver_id", "request_id"],
        unique=True,
        postgresql_where=sa.text("status = 'sent'"),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "assigned",
                "arrived",
                "onboard",
                "completed",
                "cancelledByRider",
                "cancelledByDriver",
                "noShow",
                name="tripstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("final_price_cents", sa.Integer(), nullable=True),
        sa.Column("high_price_agreed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("departure_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("promised_pickup_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("estimated_drop_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("active_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmation_warning_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_on_time", sa.Boolean(), nullable=True),
        sa.Column("onboard_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column(
            "cancelled_by_platform", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("driver_id"), "="),
            (sa.text("tstzrange(departure_at, estimated_drop_at)"), "&&"),
            where=sa.text("ended_at IS NULL"),
            using="gist",
            name="ex_trips_driver_id_overlap",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("vehicle_id"), "="),
            (sa.text("tstzrange(departure_at, estimated_drop_at)"), "&&"),
            where=sa.text("ended_at IS NULL"),
            using="gist",
            name="ex_trips_vehicle_id_overlap",
        ),
        sa.CheckConstraint(
            "(status = 'completed') = (final_price_cents IS NOT NULL)",
            name=op.f("ck_trips_priced_when_completed"),
        ),
        sa.CheckConstraint(
            "(status IN ('assigned', 'arrived', 'onboard')) = (ended_at IS NULL)",
            name=op.f("ck_trips_ended_when_finished"),
        ),
        sa.CheckConstraint(
            "final_price_cents BETWEEN 1 AND price_cents", name=op.f("ck_trips_final_price_range")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_trips_company_id")),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.user_id"], name=op.f("fk_trips_driver_id")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_trips_offer_id")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["trip_requests.id"], name=op.f("fk_trips_request_id")
        ),
        sa.ForeignKeyConstraint(["rider_id"], ["users.id"], name=op.f("fk_trips_rider_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_trips_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_trips_offer_id")),
        sa.UniqueConstraint("request_id", name=op.f("uq_trips_request_id")),
    )
    op.create_index(
        op.f("ix_trips_company_id_completed_at"),
        "trips",
        ["company_id", "completed_at"],
        unique=False,
    )
    op.create_index(op.f("ix_trips_completed_at"), "trips", ["completed_at"], unique=False)
    op.create_index(
        "ix_trips_driver_id_cancelled",
        "trips",
        ["driver_id", "promised_pickup_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NOT NULL AND completed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_trips_driver_id_completed_at"),
        "trips",
        ["driver_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trips_driver_id_ended_at"), "trips", ["driver_id", "ended_at"], unique=False
    )
    op.create_index(
        op.f("ix_trips_driver_id_promised_pickup_at"),
        "trips",
        ["driver_id", "promised_pickup_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trips_promised_pickup_at"),
        "trips",
        ["promised_pickup_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_trips_rider_id_cancelled",
        "trips",
        ["rider_id", "promised_pickup_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NOT NULL AND completed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_trips_rider_id_ended_at"), "trips", ["rider_id", "ended_at"], unique=False
    )
    op.create_index(
        op.f("ix_trips_rider_id_promised_pickup_at"),
        "trips",
        ["rider_id", "promised_pickup_at"],
        unique=False,
    )
    op.create_table(
        "call_access_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("callee_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["callee_id"], ["users.id"], name=op.f("fk_call_access_codes_callee_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_call_access_codes_trip_id")
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_call_access_codes")),
        sa.UniqueConstraint(
            "trip_id", "callee_id", name=op.f("uq_call_access_codes_trip_id_callee_id")
        ),
    )
    op.create_table(
        "fee_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("invoiced", sa.Boolean(), nullable=False),
        sa.CheckConstraint("amount_cents >= 50", name=op.f("ck_fee_entries_minimum_amount")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_fee_entries_company_id")
        ),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_fee_entries_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fee_entries")),
        sa.UniqueConstraint("trip_id", name=op.f("uq_fee_entries_trip_id")),
    )
    op.create_index(
        op.f("ix_fee_entries_company_id_month"),
        "fee_entries",
        ["company_id", "month"],
        unique=False,
    )
    op.create_index(
        "ix_fee_entries_uninvoiced",
        "fee_entries",
        ["company_id", "month"],
        unique=False,
        postgresql_where=sa.text("NOT invoiced"),
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("comment_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars_range")),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.user_id"], name=op.f("fk_ratings_driver_id")
        ),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_ratings_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("trip_id", name=op.f("uq_ratings_trip_id")),
    )
    op.create_index(
        op.f("ix_ratings_driver_id_created_at"),
        "ratings",
        ["driver_id", "created_at"],
        unique=False,
        postgresql_include=["stars"],
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("trip", "review", "stuckTrip", name="reportkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_reports_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_created_at"), "reports", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_reports_kind_created_at"), "reports", ["kind", "created_at"], unique=False
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_trip_id"), "reports", ["trip_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reports_trip_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(
        "ix_reports_open", table_name="reports", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_reports_kind_created_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_created_at"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        op.f("ix_ratings_driver_id_created_at"), table_name="ratings", postgresql_include=["stars"]
    )
    op.drop_table("ratings")
    op.drop_index(
        "ix_fee_entries_uninvoiced",
        table_name="fee_entries",
        postgresql_where=sa.text("NOT invoiced"),
    )
    op.drop_index(op.f("ix_fee_entries_company_id_month"), table_name="fee_entries")
    op.drop_table("fee_entries")
    op.drop_table("call_access_codes")
    op.drop_index(op.f("ix_trips_rider_id_promised_pickup_at"), table_name="trips")
    op.drop_index(op.f("ix_trips_rider_id_ended_at"), table_name="trips")
    op.drop_index(
        "ix_trips_rider_id_cancelled",
        table_name="trips",
        postgresql_where=sa.text("ended_at IS NOT NULL AND completed_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_trips_promised_pickup_at"),
        table_name="trips",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index(op.f("ix_trips_driver_id_promised_pickup_at"), table_name="trips")
    op.drop_index(op.f("ix_trips_driver_id_ended_at"), table_name="trips")
    op.drop_index(op.f("ix_trips_driver_id_completed_at"), table_name="trips")
    op.drop_index(
        "ix_trips_driver_id_cancelled",
        table_name="trips",
        postgresql_where=sa.text("ended_at IS NOT NULL AND completed_at IS NULL"),
    )
    op.drop_index(op.f("ix_trips_completed_at"), table_name="trips")
    op.drop_index(op.f("ix_trips_company_id_completed_at"), table_name="trips")
    op.drop_table("trips")
    op.drop_index(
        "uq_offers_sent_per_driver",
        table_name="offers",
        postgresql_where=sa.text("status = 'sent'"),
    )
    op.drop_index(
        op.f("ix_offers_vehicle_id"),
        table_name="offers",
        postgresql_where=sa.text("status = 'sent'"),
    )
    op.drop_index(op.f("ix_offers_request_id"), table_name="offers")
    op.drop_index(op.f("ix_offers_driver_id_created_at"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(op.f("ix_driver_blocks_driver_id"), table_name="driver_blocks")
    op.drop_table("driver_blocks")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_auth_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(
        "uq_trip_requests_open_per_rider",
        table_name="trip_requests",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_trip_requests_rider_id_created_at"), table_name="trip_requests")
    op.drop_index(
        op.f("ix_trip_requests_region_distance_km_created_at"),
        table_name="trip_requests",
        postgresql_include=["id"],
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.drop_index(
        op.f("ix_trip_requests_expires_at"),
        table_name="trip_requests",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_trip_requests_created_at"), table_name="trip_requests")
    op.drop_table("trip_requests")
    op.drop_index(op.f("ix_saved_places_user_id"), table_name="saved_places")
    op.drop_table("saved_places")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_invite_codes_company_id"), table_name="invite_codes")
    op.drop_table("invite_codes")
    op.drop_index(op.f("ix_drivers_company_id"), table_name="drivers")
    op.drop_table("drivers")
    op.drop_index(op.f("ix_deletion_requests_status_created_at"), table_name="deletion_requests")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "uq_vehicles_company_id_plate",
        table_name="vehicles",
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.drop_table("vehicles")
    op.drop_index(op.f("ix_users_company_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(
        "ix_statements_unpaid_order",
        table_name="statements",
        postgresql_where=sa.text("paid_at IS NULL"),
    )
    op.drop_index(
        "ix_statements_unpaid", table_name="statements", postgresql_where=sa.text("paid_at IS NULL")
    )
    op.drop_index(op.f("ix_statements_month"), table_name="statements")
    op.drop_index(op.f("ix_statements_issued_at"), table_name="statements")
    op.drop_table("statements")
    op.drop_table("queued_attachments")
    op.drop_index(op.f("ix_audit_entries_target_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_action_created_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_events_key_created_at"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_index(op.f("ix_queued_mails_next_attempt_at"), table_name="queued_mails")
    op.drop_table("queued_mails")
    op.drop_index(
        "ix_places_locality_position",
        table_name="places",
        postgresql_using="gist",
        postgresql_where=sa.text(
            "category IN ('municipality', 'district', 'locality') AND NOT is_duplicate"
        ),
    )
    op.drop_index(
        "ix_places_hub_position",
        table_name="places",
        postgresql_using="gist",
        postgresql_where=sa.text(
            "category IN ('airport', 'railway_station', 'metro_station', 'bus_station') AND NOT is_duplicate"
        ),
    )
    op.drop_table("places")
    op.drop_index(
        "ix_place_terms_prominent",
        table_name="place_terms",
        postgresql_where=sa.text("weight >= 26"),
    )
    op.drop_index(op.f("ix_place_terms_municipality_code_term"), table_name="place_terms")
    op.drop_table("place_terms")
    op.drop_table("place_datasets")
    op.drop_index(
        "ix_place_addresses_position", table_name="place_addresses", postgresql_using="gist"
    )
    op.drop_table("place_addresses")
    op.drop_table("operators")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_table("daily_metrics")
    op.drop_index(
        "uq_companies_business_id",
        table_name="companies",
        postgresql_where=sa.text("status <> 'pending' AND business_id <> ''"),
    )
    op.drop_table("companies")

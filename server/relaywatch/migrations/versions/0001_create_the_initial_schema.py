"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("event_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("severity", sa.Text(), nullable=False),
        sa.Column("sound", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("transport", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(op.f("ix_deliveries_device_id"), "deliveries", ["device_id"], unique=False)
    op.create_index(
        "ix_deliveries_due",
        "deliveries",
        ["transport", "due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_deliveries_notification_id"), "deliveries", ["notification_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("channel_kind", sa.Text(), nullable=True),
        sa.Column("channel_index", sa.SmallInteger(), nullable=True),
        sa.Column("value", sa.Boolean(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("state_text", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("user_name", sa.Text(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("member_name", sa.Text(), nullable=True),
        sa.Column("command_result", sa.Text(), nullable=True),
        sa.Column("connection_change", sa.Text(), nullable=True),
        sa.Column("severity", sa.Text(), nullable=True),
        sa.Column("sound", sa.Boolean(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ack_by", sa.Uuid(), nullable=True),
        sa.Column("ack_by_name", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        "ix_events_ack_by", "events", ["ack_by"], unique=False, postgresql_where=sa.text("ack_by IS NOT NULL")
    )
    op.create_index(
        "ix_events_active_alarms",
        "events",
        ["device_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("severity = 'alarm' AND (cleared_at IS NULL OR ack_at IS NULL)"),
    )
    op.create_index(
        "ix_events_alarms",
        "events",
        ["device_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("severity IS NOT NULL"),
    )
    op.create_index(
        "ix_events_history",
        "events",
        ["device_id", "type", sa.literal_column("coalesce(channel_index, 0)"), "at", "id"],
        unique=False,
        postgresql_include=["value", "channel_index"],
    )
    op.create_index(
        "ix_events_member_id", "events", ["member_id"], unique=False, postgresql_where=sa.text("member_id IS NOT NULL")
    )
    op.create_index(
        "ix_events_user_id", "events", ["user_id"], unique=False, postgresql_where=sa.text("user_id IS NOT NULL")
    )
    op.create_table(
        "heartbeats",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_heartbeats")),
    )
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_attempts")),
    )
    op.create_index(op.f("ix_rate_limit_attempts_expires_at"), "rate_limit_attempts", ["expires_at"], unique=False)
    op.create_index(op.f("ix_rate_limit_attempts_key"), "rate_limit_attempts", ["key"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("first_sign_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "devices",
        sa.Column("serial", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("claim_code_hash", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_operator_id", sa.Uuid(), nullable=True),
        sa.Column("last_operated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("partner_serial", sa.String(length=12, collation="C"), nullable=True),
        sa.Column("cross_map", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("partner_cross_map", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("link_loss_state", sa.Text(), nullable=False),
        sa.Column("config_version", sa.Integer(), nullable=False),
        sa.Column("confirmed_config_version", sa.Integer(), nullable=False),
        sa.Column("firmware", sa.Text(), nullable=True),
        sa.Column("net_type", sa.Text(), nullable=True),
        sa.Column("ssid", sa.Text(), nullable=True),
        sa.Column("supports_wireless_setup", sa.Boolean(), nullable=False),
        sa.Column("supports_wired_pair", sa.Boolean(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("boot_id", sa.Text(), nullable=True),
        sa.Column("last_seq", sa.BigInteger(), nullable=False),
        sa.Column("inputs", sa.Integer(), nullable=False),
        sa.Column("outputs", sa.Integer(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("state_version", sa.BigInteger(), nullable=False),
        sa.Column("offline_event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["last_operator_id"], ["users.id"], name=op.f("fk_devices_last_operator_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_devices_owner_id")),
        sa.ForeignKeyConstraint(["partner_serial"], ["devices.serial"], name=op.f("fk_devices_partner_serial")),
        sa.PrimaryKeyConstraint("serial", name=op.f("pk_devices")),
        sa.UniqueConstraint("partner_serial", name=op.f("uq_devices_partner_serial")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_sessions_token_hash")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "alarm_rules",
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("input_index", sa.SmallInteger(), nullable=False),
        sa.Column("trigger", sa.Text(), nullable=False),
        sa.Column("debounce_sec", sa.SmallInteger(), nullable=False),
        sa.Column("severity", sa.Text(), nullable=False),
        sa.Column("sound", sa.Boolean(), nullable=False),
        sa.Column("armed_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("held_value", sa.Boolean(), nullable=True),
        sa.Column("edge_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edge_uptime_ms", sa.BigInteger(), nullable=True),
        sa.Column("report_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("uncleared_event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.serial"], name=op.f("fk_alarm_rules_device_id")),
        sa.PrimaryKeyConstraint("device_id", "input_index", name=op.f("pk_alarm_rules")),
    )
    op.create_index(
        "ix_alarm_rules_report_due_at",
        "alarm_rules",
        ["report_due_at"],
        unique=False,
        postgresql_where=sa.text("report_due_at IS NOT NULL"),
    )
    op.create_table(
        "channels",
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("index", sa.SmallInteger(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("on_text", sa.Text(), nullable=False),
        sa.Column("off_text", sa.Text(), nullable=False),
        sa.Column("critical", sa.Boolean(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.serial"], name=op.f("fk_channels_device_id")),
        sa.PrimaryKeyConstraint("device_id", "kind", "index", name=op.f("pk_channels")),
    )
    op.create_table(
        "commands",
        sa.Column("cmd_id", sa.Uuid(), nullable=False),
        sa.Column("serial", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("output_index", sa.SmallInteger(), nullable=False),
        sa.Column("value", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["serial"], ["devices.serial"], name=op.f("fk_commands_serial")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_commands_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("cmd_id", name=op.f("pk_commands")),
    )
    op.create_index(op.f("ix_commands_sent_at"), "commands", ["sent_at"], unique=False)
    op.create_index(op.f("ix_commands_serial"), "commands", ["serial"], unique=False)
    op.create_index(op.f("ix_commands_user_id"), "commands", ["user_id"], unique=False)
    op.create_index(
        "uq_commands_pending",
        "commands",
        ["serial", "output_index"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "flood_windows",
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("input_index", sa.SmallInteger(), nullable=False),
        sa.Column("severity", sa.Text(), nullable=False),
        sa.Column("firing_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suppressed_count", sa.Integer(), nullable=False),
        sa.Column("summary_event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.serial"], name=op.f("fk_flood_windows_device_id")),
        sa.PrimaryKeyConstraint("device_id", "input_index", "severity", name=op.f("pk_flood_windows")),
    )
    op.create_index(
        "ix_flood_windows_due",
        "flood_windows",
        ["notified_at"],
        unique=False,
        postgresql_where=sa.text("summary_event_id IS NOT NULL"),
    )
    op.create_table(
        "memberships",
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.serial"], name=op.f("fk_memberships_device_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("device_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "net_configs",
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("net_config_id", sa.Uuid(), nullable=False),
        sa.Column("net_type", sa.Text(), nullable=False),
        sa.Column("ssid", sa.Text(), nullable=False),
        sa.Column("encrypted_password", sa.LargeBinary(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.serial"], name=op.f("fk_net_configs_device_id")),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_net_configs")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("sound_on", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_push_tokens_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "reminders",
        sa.Column("device_id", sa.String(length=12, collation="C"), nullable=False),
        sa.Column("input_index", sa.SmallInteger(), nullable=False),
        sa.Column("first_alarm_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.serial"], name=op.f("fk_reminders_device_id")),
        sa.PrimaryKeyConstraint("device_id", "input_index", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_due_at"), "reminders", ["due_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reminders_due_at"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_table("push_tokens")
    op.drop_table("net_configs")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(
        "ix_flood_windows_due", table_name="flood_windows", postgresql_where=sa.text("summary_event_id IS NOT NULL")
    )
    op.drop_table("flood_windows")
    op.drop_index("uq_commands_pending", table_name="commands", postgresql_where=sa.text("state = 'pending'"))
    op.drop_index(op.f("ix_commands_user_id"), table_name="commands")
    op.drop_index(op.f("ix_commands_serial"), table_name="commands")
    op.drop_index(op.f("ix_commands_sent_at"), table_name="commands")
    op.drop_table("commands")
    op.drop_table("channels")
    op.drop_index(
        "ix_alarm_rules_report_due_at", table_name="alarm_rules", postgresql_where=sa.text("report_due_at IS NOT NULL")
    )
    op.drop_table("alarm_rules")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("devices")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_attempts_key"), table_name="rate_limit_attempts")
    op.drop_index(op.f("ix_rate_limit_attempts_expires_at"), table_name="rate_limit_attempts")
    op.drop_table("rate_limit_attempts")
    op.drop_table("heartbeats")
    op.drop_index("ix_events_user_id", table_name="events", postgresql_where=sa.text("user_id IS NOT NULL"))
    op.drop_index("ix_events_member_id", table_name="events", postgresql_where=sa.text("member_id IS NOT NULL"))
    op.drop_index("ix_events_history", table_name="events", postgresql_include=["value", "channel_index"])
    op.drop_index("ix_events_alarms", table_name="events", postgresql_where=sa.text("severity IS NOT NULL"))
    op.drop_index(
        "ix_events_active_alarms",
        table_name="events",
        postgresql_where=sa.text("severity = 'alarm' AND (cleared_at IS NULL OR ack_at IS NULL)"),
    )
    op.drop_index("ix_events_ack_by", table_name="events", postgresql_where=sa.text("ack_by IS NOT NULL"))
    op.drop_table("events")
    op.drop_index(op.f("ix_deliveries_notification_id"), table_name="deliveries")
    op.drop_index("ix_deliveries_due", table_name="deliveries", postgresql_where=sa.text("due_at IS NOT NULL"))
    op.drop_index(op.f("ix_deliveries_device_id"), table_name="deliveries")
    op.drop_table("deliveries")

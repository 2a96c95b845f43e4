from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import SERIAL_TYPE, Model
from relaywatch.protocol import CHANNEL_COUNT, DeviceMode, LinkLossState, NetType

OFFLINE_TIMEOUT = timedelta(seconds=60)


def create_empty_cross_map() -> list[int | None]:
    return [None] * CHANNEL_COUNT


def is_online(last_seen_at: datetime | None, now: datetime) -> bool:
    return last_seen_at is not None and now - last_seen_at < OFFLINE_TIMEOUT


class Device(Model):
    """A provisioned module. The row outlives its owners: removing a device resets it to unclaimed."""

    __tablename__ = "devices"

    serial: Mapped[str] = mapped_column(SERIAL_TYPE, primary_key=True)
    secret_hash: Mapped[str]
    claim_code_hash: Mapped[str]
    # NULL while unclaimed.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The time of the latest claim. Buffered readings from before it belong to an earlier owner.
    claimed_at: Mapped[datetime | None]
    name: Mapped[str] = mapped_column(default="")
    last_operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    last_operated_at: Mapped[datetime | None]

    mode: Mapped[DeviceMode] = mapped_column(default="multi")
    partner_serial: Mapped[str | None] = mapped_column(ForeignKey("devices.serial"), unique=True)
    # cross_map[i] is the partner's output that this device's input i + 1 drives.
    cross_map: Mapped[list[int | None]] = mapped_column(ARRAY(SmallInteger), default=create_empty_cross_map)
    # partner_cross_map[i] is this device's output that the partner's input i + 1 drives.
    partner_cross_map: Mapped[list[int | None]] = mapped_column(ARRAY(SmallInteger), default=create_empty_cross_map)
    link_loss_state: Mapped[LinkLossState] = mapped_column(default="off")
    config_version: Mapped[int] = mapped_column(default=1)
    confirmed_config_version: Mapped[int] = mapped_column(default=0)

    firmware: Mapped[str | None]
    net_type: Mapped[NetType | None]
    ssid: Mapped[str | None]
    supports_wireless_setup: Mapped[bool] = mapped_column(default=True)
    supports_wired_pair: Mapped[bool] = mapped_column(default=True)

    connection_id: Mapped[UUID | None]
    boot_id: Mapped[str | None]
    last_seq: Mapped[int] = mapped_column(BigInteger, default=0)
    inputs: Mapped[int] = mapped_column(default=0)
    outputs: Mapped[int] = mapped_column(default=0)
    # The time of the newest reading, not of its arrival. NULL before the first report.
    last_seen_at: Mapped[datetime | None]
    state_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # The uncleared "Device offline" event, if there is one.
    offline_event_id: Mapped[UUID | None]

"""Wireless setup: request, `netConfig` frame, `hello` on the new network, and the report that confirms it."""

import logging
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import delete, select, update

from relaywatch.auth.models import User
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.errors import ConflictError, NotFoundError
from relaywatch.events.service import log_config_event, log_event
from relaywatch.members.access import lock_owned_device
from relaywatch.net_config.encryption import decrypt_password, encrypt_password
from relaywatch.net_config.models import NetConfig, NetConfigState
from relaywatch.net_config.schemas import NetConfigRequestSchema
from relaywatch.protocol import NetConfigFrame, NetType
from relaywatch.realtime.publisher import publish_device_updated, publish_to_gateways

logger = logging.getLogger(__name__)

CONFIRMATION_TIMEOUT = timedelta(seconds=120)
# A later `hello` is not accepted, because the confirming report could follow the timeout. The device then rolls back.
ACCEPTANCE_TIMEOUT = timedelta(seconds=115)
NET_TYPE_NAMES: dict[NetType | None, str] = {"wifi": "Wi-Fi", "modem": "Modem", None: "Unknown"}


def request_net_config(user: User, serial: str, request: NetConfigRequestSchema, now: datetime) -> NetConfig:
    """Replace any earlier request."""
    device = lock_owned_device(user, serial)
    if not device.supports_wireless_setup:
        raise ConflictError("notSupported", "This device has no wireless setup")
    delete_net_config(device.serial)
    net_config = NetConfig(
        device_id=device.serial,
        net_type=request.net_type,
        ssid=request.ssid,
        encrypted_password=encrypt_password(request.password.get_secret_value()),
        requested_at=now,
    )
    db.session.add(net_config)
    log_config_event(device.serial, user, f"Network change requested: {describe_change(device, net_config)}", now)
    publish_to_gateways(device.serial, "netConfig")
    publish_device_updated(device.serial)
    return net_config


def require_net_config(serial: str) -> NetConfig:
    net_config = db.session.get(NetConfig, serial)
    if net_config is None:
        raise NotFoundError("netConfigNotFound", "No network change has been requested")
    return net_config


def take_net_config_frames(serials: Collection[str], now: datetime) -> dict[str, NetConfigFrame]:
    """Return each pending request once, so that a device that has rolled back does not leave its network again."""
    rows = db.session.execute(
        update(NetConfig)
        .where(NetConfig.device_id.in_(serials), NetConfig.state == "pending", ~NetConfig.is_sent)
        .where(NetConfig.requested_at > now - ACCEPTANCE_TIMEOUT)
        .values(is_sent=True)
        .returning(NetConfig.__table__)
    )
    frames = {}
    for row in rows:
        try:
            password = decrypt_password(row.encrypted_password)
        except InvalidToken:
            logger.warning("The net config of serial=%s will time out: SECRET_KEY has changed", row.device_id)
            continue
        frames[row.device_id] = NetConfigFrame(
            net_config_id=row.net_config_id, net_type=row.net_type, ssid=row.ssid, password=password
        )
    return frames


def accept_net_config(serial: str, net_config_id: UUID, now: datetime) -> bool:
    """Return whether `welcome` echoes the id that `hello` carries. The caller holds the device row's lock.

    An accepted id stays accepted after the timeout. The device has been told to keep the settings, so if only the
    confirming report was lost, its next connection corrects the stored network.
    """
    net_config = find_unconfirmed_net_config(serial, net_config_id)
    if net_config is None:
        return False
    if net_config.state == "pending" and now - net_config.requested_at < ACCEPTANCE_TIMEOUT:
        net_config.is_accepted = True
    return net_config.is_accepted


def confirm_net_config(serial: str, net_config_id: UUID, now: datetime) -> None:
    """Record the first report after a `welcome` that echoed the id. The caller holds the device row's lock."""
    net_config = find_unconfirmed_net_config(serial, net_config_id)
    if net_config is None:
        return
    device = db.session.get_one(Device, serial)
    device.net_type, device.ssid = net_config.net_type, net_config.ssid
    close_net_config(net_config, "confirmed", f"Network changed to {describe_network(net_config)}", now)


def expire_net_configs(now: datetime) -> None:
    net_configs = db.session.scalars(
        select(NetConfig)
        .join(Device)
        .where(NetConfig.state == "pending", NetConfig.requested_at <= now - CONFIRMATION_TIMEOUT)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for net_config in net_configs:
        close_net_config(net_config, "timeout", f"Network change to {describe_network(net_config)} timed out", now)


def delete_net_config(serial: str) -> None:
    db.session.execute(delete(NetConfig).where(NetConfig.device_id == serial))


def find_unconfirmed_net_config(serial: str, net_config_id: UUID) -> NetConfig | None:
    statement = select(NetConfig).filter_by(device_id=serial, net_config_id=net_config_id)
    return db.session.scalar(statement.where(NetConfig.state != "confirmed"))


def close_net_config(net_config: NetConfig, state: NetConfigState, event_text: str, now: datetime) -> None:
    net_config.state = state
    net_config.encrypted_password = None
    log_event(net_config.device_id, "config", event_text, now)
    publish_device_updated(net_config.device_id)


def describe_change(device: Device, net_config: NetConfig) -> str:
    return f"{describe_network(device)} → {describe_network(net_config)}"


def describe_network(network: Device | NetConfig) -> str:
    name = NET_TYPE_NAMES[network.net_type]
    return f'{name} "{network.ssid}"' if network.ssid else name

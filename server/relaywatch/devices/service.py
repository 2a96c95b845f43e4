"""Provisioning, claiming and renaming devices."""

import secrets
from datetime import datetime, timedelta
from functools import cache

from gevent.pool import Pool
from sqlalchemy import select

from relaywatch.auth.models import User
from relaywatch.channels.models import build_default_channels
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.devices.schemas import DeviceClaimSchema, DeviceCredentialsSchema
from relaywatch.errors import ConflictError, InvalidInputError
from relaywatch.events.service import log_config_event
from relaywatch.hashing import (
    begin_hashing_transaction,
    check_code,
    generate_code,
    generate_token,
    hash_code,
    hash_token,
)
from relaywatch.members.access import lock_devices, lock_owned_device
from relaywatch.members.service import add_membership
from relaywatch.rate_limits.service import RateLimit
from relaywatch.realtime.publisher import publish_device_updated, publish_to_gateways

# Without 0, O, 1 and I, which are hard to tell apart on a printed label.
SERIAL_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
SERIAL_LENGTH = 12
PROVISIONING_THREAD_COUNT = 4

FAILURES_PER_USER = RateLimit("claimFailuresPerUser", 5, timedelta(hours=1), "tooManyAttempts", "Too many wrong codes.")
FAILURES_PER_SERIAL = RateLimit(
    "claimFailuresPerSerial", 20, timedelta(days=1), "tooManyAttempts", "Too many wrong codes for this device."
)


def generate_credentials() -> DeviceCredentialsSchema:
    serial = "".join(secrets.choice(SERIAL_ALPHABET) for _ in range(SERIAL_LENGTH))
    return DeviceCredentialsSchema(serial=serial, claim_code=generate_code(), secret=generate_token())


def provision_devices(count: int) -> list[DeviceCredentialsSchema]:
    """Store `count` unclaimed devices and return their credentials, which cannot be read again."""
    all_credentials = [generate_credentials() for _ in range(count)]
    code_hashes = Pool(PROVISIONING_THREAD_COUNT).map(hash_code, [item.claim_code for item in all_credentials])
    db.session.add_all(
        Device(serial=credentials.serial, secret_hash=hash_token(credentials.secret), claim_code_hash=code_hash)
        for credentials, code_hash in zip(all_credentials, code_hashes, strict=True)
    )
    return all_credentials


def claim_device(user: User, claim: DeviceClaimSchema, now: datetime) -> None:
    """Make `user` the owner. This commits, because a wrong code has to count even though the request fails."""
    with begin_hashing_transaction():
        FAILURES_PER_USER.require_capacity(user.email, now)
        FAILURES_PER_SERIAL.require_capacity(claim.serial, now)
        if check_claim_code(claim.serial, claim.claim_code):
            assign_first_owner(user, claim, now)
            return
        FAILURES_PER_USER.record_attempt(user.email, now)
        FAILURES_PER_SERIAL.record_attempt(claim.serial, now)
    raise InvalidInputError("codeMismatch", "Code does not match")


def check_claim_code(serial: str, claim_code: str) -> bool:
    code_hash = db.session.scalar(select(Device.claim_code_hash).where(Device.serial == serial))
    return check_code(code_hash or get_unmatchable_hash(), claim_code)


@cache
def get_unmatchable_hash() -> str:
    """An unknown serial is checked against this, so that the response time does not reveal which serials exist."""
    return hash_code(generate_token())


def assign_first_owner(user: User, claim: DeviceClaimSchema, now: datetime) -> None:
    lock_devices(claim.serial)
    device = db.session.get_one(Device, claim.serial, populate_existing=True)
    if device.owner_id is not None:
        raise ConflictError("alreadyClaimed", "Device already claimed")
    device.owner_id = user.id
    device.claimed_at = now
    device.name = claim.name
    db.session.add_all(build_default_channels(device.serial))
    add_membership(device, user, "owner")
    log_config_event(device.serial, user, f'Device added as "{claim.name}"', now)
    # The next report becomes the baseline of the new history.
    device.last_seen_at = None
    publish_to_gateways(device.serial, "reportRequest")


def rename_device(user: User, serial: str, name: str, now: datetime) -> None:
    device = lock_owned_device(user, serial)
    if name == device.name:
        return
    log_config_event(serial, user, f'Device name: "{device.name}" → "{name}"', now)
    device.name = name
    publish_device_updated(serial)

"""Credentials of simulated modules. They derive from the serial, so the database is all that a later run needs."""

import secrets

from werkzeug.security import generate_password_hash

from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.hashing import hash_token

# A claim code that anyone can derive gains nothing from a slow hash.
CLAIM_CODE_HASH_METHOD = "pbkdf2:sha256:1"


def derive_secret(serial: str) -> str:
    return hash_token(f"secret:{serial}")


def derive_claim_code(serial: str) -> str:
    return str(int(hash_token(f"claim-code:{serial}"), 16))[-6:]


def is_simulated(device: Device) -> bool:
    return device.secret_hash == hash_token(derive_secret(device.serial))


def provision_simulated_device() -> Device:
    serial = f"RW{secrets.token_hex(5).upper()}"
    device = Device(
        serial=serial,
        secret_hash=hash_token(derive_secret(serial)),
        claim_code_hash=generate_password_hash(derive_claim_code(serial), CLAIM_CODE_HASH_METHOD),
    )
    db.session.add(device)
    db.session.flush()
    return device

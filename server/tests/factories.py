"""Committed rows for tests. Each function needs an application context."""

import secrets

from flask import current_app
from werkzeug.security import generate_password_hash

from relaywatch.auth.models import User
from relaywatch.auth.sessions import create_session
from relaywatch.channels.models import build_default_channels
from relaywatch.database import db, get_database_time
from relaywatch.devices.models import Device
from relaywatch.events.models import Event
from relaywatch.hashing import hash_token
from relaywatch.members.models import Membership

DEVICE_SECRET = "device-secret-for-tests-0123456789abcdefghi"
CLAIM_CODE = "123456"
CLAIM_CODE_HASH = generate_password_hash(CLAIM_CODE, method="pbkdf2:sha256:1")


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_user(**columns):
    defaults = {
        "email": f"user-{secrets.token_hex(6)}@example.com",
        "display_name": "Test user",
        "first_sign_in_at": get_database_time(),
    }
    return save_row(User(**defaults | columns))


def create_unclaimed_device(**columns):
    defaults = {
        "serial": secrets.token_hex(6).upper(),
        "secret_hash": hash_token(DEVICE_SECRET),
        "claim_code_hash": CLAIM_CODE_HASH,
    }
    return save_row(Device(**defaults | columns))


def create_device(owner, **columns):
    device = create_unclaimed_device(**{"owner_id": owner.id, "name": "Pump station"} | columns)
    db.session.add_all(build_default_channels(device.serial))
    save_row(Membership(device=device, user=owner, role="owner"))
    return device


def create_member(device, role, **user_columns):
    user = create_user(**user_columns)
    save_row(Membership(device=device, user=user, role=role))
    return user


def create_event(device, **columns):
    defaults = {"device_id": device.serial, "type": "config", "text": "Test event", "at": get_database_time()}
    return save_row(Event(**defaults | columns))


def create_token(user):
    token = create_session(user)
    db.session.commit()
    return token


def create_client(user):
    """Return an HTTP test client that is signed in as `user`."""
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
    return client

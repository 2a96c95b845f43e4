"""The rows that a run starts with. Each device has its own owner, who gets email, and all operators, who get pushes."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass, field

from flask_migrate import upgrade
from pydantic import SecretStr
from sqlalchemy import delete, insert

from benchmarks.support.fleet import FleetDevice, provision_fleet
from fault_run.checker.evidence import Rule
from relaywatch.alarms.models import AlarmRule
from relaywatch.app import create_app
from relaywatch.auth.models import User, UserSession
from relaywatch.config import Settings
from relaywatch.database import db, get_database_time
from relaywatch.hashing import hash_token
from relaywatch.members.models import Membership
from relaywatch.notifications.models import Platform, PushToken

RULES = [Rule(1, "on", 0, "alarm"), Rule(2, "on", 2, "alarm"), Rule(3, "off", 1, "alarm"), Rule(4, "change", 0, "info")]
# No rule is triggered at the start.
INITIAL_INPUTS = sum(1 << (rule.input_index - 1) for rule in RULES if rule.trigger == "off")


@dataclass(frozen=True)
class Operator:
    platform: Platform
    session_token: str = field(default_factory=secrets.token_urlsafe)

    @property
    def push_token(self) -> str:
        return f"{self.platform}-phone"


def provision_database(database_url: str, device_count: int, operators: Sequence[Operator]) -> dict[str, FleetDevice]:
    """Migrate and fill the database. Return the devices by their owner's email address."""
    app = create_app(Settings(database_url=database_url, secret_key=SecretStr(secrets.token_hex(32))))
    with app.app_context():
        upgrade()
        fleet = provision_fleet(device_count)
        serials = [device.serial for device in fleet]
        replace_rules(serials)
        for operator in operators:
            insert_operator(operator, serials)
        devices_by_address = {db.session.get_one(User, device.owner_id).email: device for device in fleet}
        db.session.commit()
        db.engine.dispose()
    return devices_by_address


def replace_rules(serials: Sequence[str]) -> None:
    db.session.execute(delete(AlarmRule))
    rows = [{"device_id": serial, "sound": True, **rule._asdict()} for serial in serials for rule in RULES]
    db.session.execute(insert(AlarmRule), rows)


def insert_operator(operator: Operator, serials: Sequence[str]) -> None:
    user = User(email=f"{operator.platform}@example.com", first_sign_in_at=get_database_time())
    session = UserSession(user=user, token_hash=hash_token(operator.session_token))
    db.session.add(session)
    db.session.flush()
    db.session.add(
        PushToken(session_id=session.id, token=operator.push_token, platform=operator.platform, sound_on=True)
    )
    db.session.add_all(Membership(device_id=serial, user_id=user.id, role="operator") for serial in serials)

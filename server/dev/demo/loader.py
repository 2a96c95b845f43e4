from datetime import datetime

from sqlalchemy import exists, select

from dev.demo.definitions import DemoChannel, DemoRule, DemoSite
from dev.demo.history import HISTORY_DURATION, HistoryWriter
from dev.demo.sites import DEMO_SITES, DEMO_USER_NAMES
from dev.module_credentials import provision_simulated_device
from relaywatch.alarms.models import AlarmRule
from relaywatch.auth.models import User
from relaywatch.channels.models import Channel, build_default_channels
from relaywatch.database import db, get_database_time
from relaywatch.devices.models import Device
from relaywatch.events.service import log_event
from relaywatch.members.models import Membership, Role

DEMO_EMAIL_DOMAIN = "example.com"
UNCLAIMED_MODULE_COUNT = 2


def get_demo_email(role: Role, email_domain: str) -> str:
    return f"{role}@{email_domain}"


def has_demo_data() -> bool:
    # Device rows outlive removal and account deletion, so nothing done in the app loads the data a second time.
    return bool(db.session.scalar(select(exists(Device))))


def load_demo_data(email_domain: str = DEMO_EMAIL_DOMAIN) -> dict[Role, User]:
    now = get_database_time()
    users = {
        role: User(email=get_demo_email(role, email_domain), display_name=name, first_sign_in_at=now - HISTORY_DURATION)
        for role, name in DEMO_USER_NAMES.items()
    }
    db.session.add_all(users.values())
    for site in DEMO_SITES:
        create_site(site, users, now)
    for _ in range(UNCLAIMED_MODULE_COUNT):
        provision_simulated_device()
    db.session.commit()
    return users


def create_site(site: DemoSite, users: dict[Role, User], now: datetime) -> None:
    claimed_at = now - HISTORY_DURATION
    device = provision_simulated_device()
    device.owner_id, device.name, device.net_type = users["owner"].id, site.name, site.net_type
    device.inputs, device.outputs, device.last_seen_at = get_idle_mask(site.inputs), get_idle_mask(site.outputs), now
    for role, user in users.items():
        db.session.add(Membership(device=device, user=user, role=role, added_at=claimed_at))
    log_event(device.serial, "connection", "Device connected", claimed_at, connection_change="firstReport")
    history = HistoryWriter(device, create_channels(device.serial, site), [users["owner"], users["operator"]], now)
    for activity in site.activities:
        history.write_activity(activity)


def get_idle_mask(definitions: list[DemoChannel]) -> int:
    return sum(definition.idle_value << bit for bit, definition in enumerate(definitions))


def create_channels(serial: str, site: DemoSite) -> dict[str, tuple[Channel, DemoChannel]]:
    """Store all 32 channels with their rules, and return the labelled ones by label."""
    definitions = {"in": dict(enumerate(site.inputs, 1)), "out": dict(enumerate(site.outputs, 1))}
    labelled_channels = {}
    for channel in build_default_channels(serial):
        db.session.add(channel)
        if definition := definitions[channel.kind].get(channel.index):
            channel.label, channel.on_text, channel.off_text = definition.label, definition.on_text, definition.off_text
            channel.color, channel.critical = definition.color, definition.critical
            labelled_channels[definition.label] = (channel, definition)
            if definition.rule:
                db.session.add(build_rule(channel, definition.rule))
    return labelled_channels


def build_rule(channel: Channel, rule: DemoRule) -> AlarmRule:
    return AlarmRule(
        device_id=channel.device_id,
        input_index=channel.index,
        trigger=rule.trigger,
        debounce_sec=rule.debounce_sec,
        severity=rule.severity,
        sound=rule.severity == "alarm",
    )

"""Rules, readings and push tokens for the tests of alarms and notifications."""

import secrets
from datetime import timedelta

from sqlalchemy import select

from relaywatch.alarms.evaluation import evaluate_readings
from relaywatch.alarms.rules import update_rules
from relaywatch.alarms.schemas import AlarmRuleUpdateSchema
from relaywatch.alarms.service import apply_transitions
from relaywatch.database import db
from relaywatch.events.models import Event
from relaywatch.gateway.ingestion import InputReading
from tests import factories

DEFAULT_RULE = {"inputIndex": 1, "trigger": "on", "debounceSec": 0, "severity": "alarm", "sound": True}


def save_rule(device, user, now, **fields):
    update_rules(device, user, [AlarmRuleUpdateSchema(**DEFAULT_RULE | fields)], now)
    db.session.commit()


def list_events(event_type):
    statement = select(Event).where(Event.type == event_type).order_by(Event.at, Event.id)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def register_token(client, **fields):
    body = {"token": secrets.token_hex(16), "platform": "android", "soundOn": True} | fields
    assert client.put("/me/push-token", json=body).status_code == 200
    return body["token"]


def register_phone(user, **fields):
    """Sign `user` in on another phone and return its push token."""
    return register_token(factories.create_client(user), **fields)


class InputSource:
    """Evaluates readings of input 1. Times are seconds after `start_time`."""

    def __init__(self, device, owner, start_time):
        self.device = device
        self.owner = owner
        self.start_time = start_time

    def get_time(self, offset_sec):
        return self.start_time + timedelta(seconds=offset_sec)

    def save_rule(self, offset_sec=0, **fields):
        save_rule(self.device, self.owner, self.get_time(offset_sec), **fields)

    def build_reading(self, offset_sec, value, follows_gap=False):
        return InputReading(self.get_time(offset_sec), round(offset_sec * 1000), int(value), follows_gap)

    def store_readings(self, readings):
        self.device.inputs = readings[-1].inputs
        apply_transitions(evaluate_readings({self.device.serial: readings}), readings[-1].at)
        db.session.commit()
        db.session.expire_all()

    def report_value(self, offset_sec, value, follows_gap=False):
        self.store_readings([self.build_reading(offset_sec, value, follows_gap)])

    def report_pulses(self, *offsets_sec):
        for offset_sec in offsets_sec:
            self.store_readings([self.build_reading(offset_sec, True), self.build_reading(offset_sec, False)])

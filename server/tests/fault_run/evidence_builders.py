"""Evidence for the checker's tests. Times are seconds after the device's first boot."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fault_run.checker import check_device
from fault_run.checker.evidence import Boot, DeviceEvidence, Edge

START_TIME = datetime(2027, 1, 8, 12, tzinfo=UTC)
OWNER_ADDRESS = "owner@example.com"


def get_time(second):
    return START_TIME + timedelta(seconds=second)


def format_time(second):
    return None if second is None else get_time(second).isoformat()


def build_edge(second, value, channel=("in", 1), **fields):
    return Edge(get_time(second), channel, value, **fields)


def build_boot(second, edges=(), on_channels=()):
    return Boot(get_time(second), frozenset(on_channels), edges)


def build_event(event_type, second, **fields):
    optional_keys = ["channelKind", "channelIndex", "value", "connectionChange", "severity", "startedAt", "clearedAt"]
    required_fields = {"id": str(uuid4()), "type": event_type, "at": format_time(second), "text": "Door – Open"}
    return dict.fromkeys(optional_keys) | required_fields | fields


def build_input_event(second, value, index=1):
    return build_event("input", second, channelKind="in", channelIndex=index, value=value)


def build_restart_event(second):
    return build_event("connection", second, connectionChange="restarted")


def list_violation_kinds(edges=(), **fields):
    defaults = {
        "serial": "DEV000000000",
        "rules": [],
        "push_tokens": [],
        "email_address": OWNER_ADDRESS,
        "boots": [build_boot(0, edges)],
        "timing_error": timedelta(0),
        "outages": [],
        "sent_commands": [],
        "events": [],
        "stored_commands": {},
        "notifications": [],
        "connections_by_phone": {},
    }
    return [violation.kind for violation in check_device(DeviceEvidence(**defaults | fields))]

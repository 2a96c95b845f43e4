"""Runs the evaluator on the stored rules. The gateway calls this for every batch of reports."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from typing import Any

import msgspec
from sqlalchemy import any_, bindparam, func, select, text, update

from relaywatch.alarms.evaluator import Reading, Rule, RuleState, Transition, evaluate_reading, get_debounce_end
from relaywatch.alarms.models import AlarmRule
from relaywatch.bulk_writes import BulkWrite, queue_write
from relaywatch.database import db
from relaywatch.devices.models import OFFLINE_TIMEOUT, Device
from relaywatch.realtime.publisher import publish_to_gateways

REPORT_REQUEST_INTERVAL = timedelta(seconds=1)

# This omits a rule that has no running debounce and whose input has `held_value` in every reading.
SELECT_AFFECTED_RULES = text("""
    SELECT device_id, input_index, trigger, debounce_sec, armed_at, held_value, edge_at, edge_uptime_ms
    FROM json_to_recordset(:masks) AS masks(serial text, on_mask integer, off_mask integer)
    JOIN alarm_rules ON device_id = serial
    WHERE trigger <> 'none' AND (
        held_value IS NULL
        OR edge_at IS NOT NULL
        OR (CASE WHEN held_value THEN off_mask ELSE on_mask END) & (1 << (input_index - 1)) <> 0
    )
""")
UPDATE_RULE_STATES = BulkWrite(
    "alarm_rules",
    """
    UPDATE alarm_rules
    SET held_value = states.held_value, edge_at = states.edge_at, edge_uptime_ms = states.edge_uptime_ms,
        report_due_at = states.report_due_at
    FROM json_to_recordset(:alarm_rules) AS states(
        serial text, input_index smallint,
        held_value boolean, edge_at timestamptz, edge_uptime_ms bigint, report_due_at timestamptz
    )
    WHERE device_id = serial AND alarm_rules.input_index = states.input_index
    """,
)

DUE_SERIALS = select(AlarmRule.device_id).where(AlarmRule.report_due_at <= bindparam("now")).scalar_subquery()
# With IN instead of the array, PostgreSQL may scan all devices and look up the rules of each.
LOCK_DEVICES_WITH_DUE_REPORT = (
    select(Device.serial)
    .where(Device.serial == any_(func.array(DUE_SERIALS)), Device.last_seen_at > bindparam("seen_after"))
    .with_for_update(key_share=True, skip_locked=True)
)


def evaluate_readings(readings_by_serial: Mapping[str, Sequence[Reading]]) -> dict[tuple[str, int], list[Transition]]:
    """Store the rules' new states and return their transitions, which the caller passes to `apply_transitions`.

    The caller holds the device rows' locks and passes each device's readings in order.
    """
    changed_states: list[dict[str, Any]] = []
    transitions_by_rule: dict[tuple[str, int], list[Transition]] = {}
    for serial, rule, stored_state in load_affected_rules(readings_by_serial):
        state = stored_state
        for reading in readings_by_serial[serial]:
            state, transitions = evaluate_reading(rule, state, reading)
            if transitions:
                transitions_by_rule.setdefault((serial, rule.input_index), []).extend(transitions)
        if state != stored_state:
            changed_states.append(build_state_row(serial, rule, state))
    queue_write(UPDATE_RULE_STATES, changed_states)
    return transitions_by_rule


def load_affected_rules(readings_by_serial: Mapping[str, Sequence[Reading]]) -> list[tuple[str, Rule, RuleState]]:
    masks = [build_mask_row(serial, readings) for serial, readings in readings_by_serial.items()]
    rows = db.session.execute(SELECT_AFFECTED_RULES, {"masks": msgspec.json.encode(masks).decode()}).all()
    return [
        (serial, Rule(input_index, trigger, debounce_sec, armed_at), RuleState(held_value, edge_at, edge_uptime_ms))
        for serial, input_index, trigger, debounce_sec, armed_at, held_value, edge_at, edge_uptime_ms in rows
    ]


def build_mask_row(serial: str, readings: Sequence[Reading]) -> dict[str, Any]:
    """Return the inputs that are ON in any of the readings, and those that are OFF in any."""
    on_mask = off_mask = 0
    for reading in readings:
        on_mask |= reading.inputs
        off_mask |= ~reading.inputs
    return {"serial": serial, "on_mask": on_mask, "off_mask": off_mask}


def build_state_row(serial: str, rule: Rule, state: RuleState) -> dict[str, Any]:
    return {
        "serial": serial,
        "input_index": rule.input_index,
        "held_value": state.held_value,
        "edge_at": state.edge_at,
        "edge_uptime_ms": state.edge_uptime_ms,
        "report_due_at": get_debounce_end(rule, state),
    }


def request_debounce_reports(now: datetime) -> None:
    """Ask for a report wherever a debounce has ended: only a report proves that the state held.

    The request repeats until a report ends the debounce. An offline device is not asked, as it reports on its return.
    """
    serials = db.session.scalars(LOCK_DEVICES_WITH_DUE_REPORT, {"now": now, "seen_after": now - OFFLINE_TIMEOUT}).all()
    if not serials:
        return
    db.session.execute(
        update(AlarmRule)
        .where(AlarmRule.device_id.in_(serials), AlarmRule.report_due_at <= now)
        .values(report_due_at=now + REPORT_REQUEST_INTERVAL)
    )
    for serial in serials:
        publish_to_gateways(serial, "reportRequest")

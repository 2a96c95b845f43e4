"""No silent alarm, and no false one: each due alarm is in History once, and is cleared when its cause ends."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from itertools import zip_longest
from typing import NamedTuple

from fault_run.checker.evidence import DeviceEvidence, Outage, Payload, Rule, Violation, parse_time
from fault_run.checker.history import CLOCK_TOLERANCE, StoredEdge

OFFLINE_TIMEOUT = timedelta(seconds=60)
# An outage of this length must raise the offline alarm.
ALARMING_OUTAGE = OFFLINE_TIMEOUT + timedelta(seconds=10)
# The silence around an outage: the report interval before it, and the longest backoff after it.
REPORT_INTERVAL = timedelta(seconds=20)
MAX_BACKOFF = timedelta(seconds=15)


class Period(NamedTuple):
    """The time for which an input kept one value. `end` is None if it still has that value."""

    start: StoredEdge
    end: StoredEdge | None


def check_input_alarms(device: DeviceEvidence, stored_edges: Sequence[StoredEdge]) -> Iterator[Violation]:
    unmatched_alarms = [event for event in device.events if event["type"] == "alarm"]
    for rule in device.rules:
        debounce = timedelta(seconds=rule.debounce_sec)
        for period in list_triggering_periods(rule, stored_edges):
            min_duration, max_duration = get_duration_bounds(device, period)
            alarm = next((alarm for alarm in unmatched_alarms if is_alarm_of_period(alarm, period)), None)
            if alarm and max_duration >= debounce:
                unmatched_alarms.remove(alarm)
                yield from check_clearing(device, alarm, has_ended=bool(period.end) or rule.trigger == "change")
            elif min_duration >= debounce:
                yield Violation("missing alarm", device.serial, f"{rule} after {period.start.edge}")
    for alarm in unmatched_alarms:
        yield Violation("false or duplicated alarm", device.serial, f"{alarm['text']!r} at {alarm['at']}")


def list_triggering_periods(rule: Rule, stored_edges: Sequence[StoredEdge]) -> list[Period]:
    edges = [stored_edge for stored_edge in stored_edges if stored_edge.edge.channel == ("in", rule.input_index)]
    periods = [Period(start, end) for start, end in zip_longest(edges, edges[1:])]
    if rule.trigger == "change":
        return periods
    return [period for period in periods if period.start.edge.value == (rule.trigger == "on")]


def get_duration_bounds(device: DeviceEvidence, period: Period) -> tuple[timedelta, timedelta]:
    """Return the least and the most that the device's reports can prove. A reboot restarts the count."""
    if period.end is None:
        return timedelta.max, timedelta.max
    started_at, ended_at = period.start.edge.at, period.end.edge.at
    booted_at = max(boot.started_at for boot in device.boots if boot.started_at <= ended_at)
    tolerance = device.timing_error + CLOCK_TOLERANCE
    return max(ended_at - max(started_at, booted_at) - tolerance, timedelta(0)), ended_at - started_at + tolerance


def is_alarm_of_period(alarm: Payload, period: Period) -> bool:
    if (("in", alarm["channelIndex"]), alarm["value"]) != (period.start.edge.channel, period.start.edge.value):
        return False
    started_at = parse_time(alarm, "startedAt")
    return period.start.stored_at <= started_at and (period.end is None or started_at <= period.end.stored_at)


def check_clearing(device: DeviceEvidence, alarm: Payload, *, has_ended: bool) -> Iterator[Violation]:
    if bool(alarm["clearedAt"]) != has_ended:
        detail = f"{alarm['text']!r} at {alarm['at']} has clearedAt {alarm['clearedAt']}"
        yield Violation("wrong clearing", device.serial, detail)


def check_offline_alarms(device: DeviceEvidence) -> Iterator[Violation]:
    """Only an outage of the device's own link justifies the alarm; no outage of the server does."""
    unmatched_alarms = [event for event in device.events if event["connectionChange"] == "offline"]
    for outage in device.outages:
        if alarm := next((alarm for alarm in unmatched_alarms if is_alarm_of_outage(alarm, outage)), None):
            unmatched_alarms.remove(alarm)
            yield from check_clearing(device, alarm, has_ended=True)
        elif outage.ended_at - outage.started_at >= ALARMING_OUTAGE:
            yield Violation("missing offline alarm", device.serial, f"outage from {outage.started_at.isoformat()}")
    for alarm in unmatched_alarms:
        yield Violation("false offline alarm", device.serial, f"at {alarm['at']}, last report {alarm['startedAt']}")


def is_alarm_of_outage(alarm: Payload, outage: Outage) -> bool:
    earliest_time = outage.started_at - REPORT_INTERVAL + OFFLINE_TIMEOUT - CLOCK_TOLERANCE
    return earliest_time <= parse_time(alarm) <= outage.ended_at + MAX_BACKOFF

"""Compares the state machine with an oracle that sees the whole signal at once."""

from datetime import UTC, datetime, timedelta
from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from relaywatch.alarms.evaluator import Rule, RuleState, evaluate_reading, is_triggering
from relaywatch.gateway.ingestion import InputReading
from tests import factories
from tests.alarms.helpers import InputSource, list_events

START_TIME = datetime(2027, 1, 1, tzinfo=UTC)

rules = st.builds(
    Rule,
    input_index=st.sampled_from([1, 16]),
    trigger=st.sampled_from(["on", "off", "change"]),
    debounce_sec=st.sampled_from([0, 1, 5, 60]),
    armed_at=st.just(START_TIME),
)


@st.composite
def generate_readings(draw):
    intervals_ms = st.sampled_from([0, 1, 100, 999, 1000, 4999, 5000, 20_000, 60_000])
    masks = st.sampled_from([0x0000, 0x0001, 0x7FFE, 0x8000, 0xFFFF])
    gaps = st.sampled_from([False] * 9 + [True])
    readings, uptime_ms = [], 0
    for interval_ms, inputs, follows_gap in draw(st.lists(st.tuples(intervals_ms, masks, gaps), min_size=5)):
        uptime_ms += interval_ms
        readings.append(InputReading(START_TIME + timedelta(milliseconds=uptime_ms), uptime_ms, inputs, follows_gap))
    return readings


def split_into_runs(rule, readings):
    """Return each stretch of one value as [value, start, the time until which it is known to have held]."""
    runs = []
    for reading in readings:
        value = reading.inputs & 2 ** (rule.input_index - 1) != 0
        if runs and not reading.follows_gap:
            runs[-1][2] = reading.at
        if not runs or reading.follows_gap or runs[-1][0] != value:
            runs.append([value, reading.at, reading.at])
    return runs


def list_expected_alarms(rule, readings):
    """Return (value, started_at, at, cleared_at) for each alarm."""
    debounce = timedelta(seconds=rule.debounce_sec)
    runs = split_into_runs(rule, readings)
    if rule.trigger == "change":
        held_runs = [runs[0]] + [[value, start, end] for value, start, end in runs if end - start >= debounce]
        changes = [run for previous_run, run in pairwise(held_runs) if run[0] != previous_run[0]]
        return [(value, start, start + debounce, start + debounce) for value, start, _ in changes]

    alarms_by_clearing_run = {}
    for index, (value, start, end) in enumerate(runs):
        if value == (rule.trigger == "on") and end - start >= debounce:
            clearing_index = next((later for later in range(index, len(runs)) if runs[later][0] != value), None)
            cleared_at = None if clearing_index is None else runs[clearing_index][1]
            alarms_by_clearing_run.setdefault(clearing_index, (value, start, start + debounce, cleared_at))
    return list(alarms_by_clearing_run.values())


def list_raised_transitions(rule, readings):
    state, raised_transitions = RuleState(held_value=None), []
    for reading in readings:
        state, transitions = evaluate_reading(rule, state, reading)
        raised_transitions += [item for item in transitions if is_triggering(rule.trigger, item.value)]
    return raised_transitions


@settings(max_examples=500)
@given(rules, generate_readings())
def test_evaluator_matches_oracle(rule, readings):
    assert list_raised_transitions(rule, readings) == [alarm[:3] for alarm in list_expected_alarms(rule, readings)]


@settings(max_examples=50)
@given(rule=rules, readings=generate_readings(), batch_size=st.integers(1, 6))
def test_stored_alarms_match_oracle_at_any_batch_size(owner, rule, readings, batch_size):
    source = InputSource(factories.create_device(owner), owner, START_TIME)
    source.save_rule(inputIndex=rule.input_index, trigger=rule.trigger, debounceSec=rule.debounce_sec)

    for index in range(0, len(readings), batch_size):
        source.store_readings(readings[index : index + batch_size])

    alarms = [alarm for alarm in list_events("alarm") if alarm.device_id == source.device.serial]
    stored_alarms = [(alarm.value, alarm.started_at, alarm.at, alarm.cleared_at) for alarm in alarms]
    assert stored_alarms == list_expected_alarms(rule, readings)


def test_link_delay_does_not_lengthen_a_pulse():
    rule = Rule(input_index=1, trigger="on", debounce_sec=5, armed_at=START_TIME)
    rising_edge = InputReading(START_TIME, uptime_ms=0, inputs=1, follows_gap=False)
    delayed_falling_edge = InputReading(START_TIME + timedelta(seconds=8), uptime_ms=3000, inputs=0, follows_gap=False)

    assert list_raised_transitions(rule, [rising_edge, delayed_falling_edge]) == []

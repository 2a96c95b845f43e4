"""The alarm state machine: pure functions of a rule, its state and a reading."""

from datetime import datetime, timedelta
from typing import NamedTuple, Protocol

from relaywatch.protocol import AlarmTrigger, get_channel_value


class Reading(Protocol):
    @property
    def at(self) -> datetime: ...

    @property
    def uptime_ms(self) -> int: ...

    @property
    def inputs(self) -> int: ...

    @property
    def follows_gap(self) -> bool:
        """Whether the inputs before this reading are unknown, as after a restart or lost reports."""


class Rule(NamedTuple):
    input_index: int
    trigger: AlarmTrigger
    debounce_sec: int
    armed_at: datetime


class RuleState(NamedTuple):
    # The debounced value of the input. None until the input is known.
    held_value: bool | None
    # When the input left `held_value`. None unless a debounce is running.
    edge_at: datetime | None = None
    # The same instant on the device's clock. None if saving the rule started the debounce.
    edge_uptime_ms: int | None = None


class Transition(NamedTuple):
    """The input took `value` at `edge_at` and held it until `at`, the end of its debounce."""

    value: bool
    edge_at: datetime
    at: datetime


def is_triggering(trigger: AlarmTrigger, value: bool) -> bool:
    """Whether a transition to `value` raises an alarm. Any other transition clears one."""
    return trigger in ("change", "on" if value else "off")


def create_initial_state(rule: Rule, value: bool) -> RuleState:
    """Return the state of a rule whose input has `value` at `armed_at`."""
    if rule.trigger != "change" and is_triggering(rule.trigger, value):
        return RuleState(not value, rule.armed_at)
    return RuleState(value)


def get_debounce_end(rule: Rule, state: RuleState) -> datetime | None:
    return None if state.edge_at is None else state.edge_at + timedelta(seconds=rule.debounce_sec)


def evaluate_reading(rule: Rule, state: RuleState, reading: Reading) -> tuple[RuleState, list[Transition]]:
    """Return the state after `reading` and the transitions that the reading proves, oldest first."""
    value = get_channel_value(reading.inputs, rule.input_index)
    if reading.at < rule.armed_at:
        return create_initial_state(rule, value), []
    if state.held_value is None:
        state = RuleState(create_initial_state(rule, value).held_value)
    elif reading.follows_gap:
        state = RuleState(state.held_value)

    # The device reports every change, so the previous value held until this reading, even if the reading ends it.
    state, earlier_transitions = complete_debounce(rule, state, reading)
    if value == state.held_value:
        return RuleState(value), earlier_transitions
    if state.edge_at is None:
        state = RuleState(state.held_value, reading.at, reading.uptime_ms)
    state, immediate_transitions = complete_debounce(rule, state, reading)
    return state, earlier_transitions + immediate_transitions


def complete_debounce(rule: Rule, state: RuleState, reading: Reading) -> tuple[RuleState, list[Transition]]:
    if state.edge_at is None:
        return state, []
    value = not state.held_value
    debounce = timedelta(seconds=rule.debounce_sec if is_triggering(rule.trigger, value) else 0)
    if state.edge_uptime_ms is None:
        held_duration = reading.at - state.edge_at
    else:
        # `at` includes an estimate of the link's delay, which changes between connections. The uptime does not.
        held_duration = timedelta(milliseconds=reading.uptime_ms - state.edge_uptime_ms)
    if held_duration < debounce:
        return state, []
    return RuleState(value), [Transition(value, state.edge_at, min(state.edge_at + debounce, reading.at))]

"""Reading and changing a device's alarm rules."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import select

from relaywatch.alarms.evaluator import Rule, RuleState, create_initial_state, get_debounce_end
from relaywatch.alarms.models import AlarmRule
from relaywatch.alarms.schemas import AlarmRuleUpdateSchema
from relaywatch.alarms.service import clear_alarm
from relaywatch.auth.models import User
from relaywatch.channels.models import Channel
from relaywatch.channels.service import list_channels
from relaywatch.database import db
from relaywatch.devices.config_version import publish_config_change
from relaywatch.devices.models import Device
from relaywatch.events.models import Event
from relaywatch.events.service import log_config_event
from relaywatch.protocol import CHANNEL_COUNT, AlarmRuleConfig, get_channel_value


def list_rules(serial: str) -> list[AlarmRule]:
    """Return a rule for each input. One that has never been saved is not in the database session."""
    stored_rules = db.session.scalars(select(AlarmRule).where(AlarmRule.device_id == serial))
    rules = {rule.input_index: rule for rule in stored_rules}
    return [rules.get(index) or build_default_rule(serial, index) for index in range(1, CHANNEL_COUNT + 1)]


def build_default_rule(serial: str, input_index: int) -> AlarmRule:
    return AlarmRule(
        device_id=serial, input_index=input_index, trigger="none", debounce_sec=0, severity="alarm", sound=True
    )


def get_rule_configs(serials: Collection[str]) -> dict[str, list[AlarmRuleConfig]]:
    """Return the rules for each device's `config` frame."""
    rows = db.session.execute(
        select(AlarmRule.__table__)
        .where(AlarmRule.device_id.in_(serials), AlarmRule.trigger != "none")
        .order_by(AlarmRule.input_index)
    )
    configs: dict[str, list[AlarmRuleConfig]] = {serial: [] for serial in serials}
    for row in rows:
        configs[row.device_id].append(AlarmRuleConfig.model_validate(row._asdict()))
    return configs


def update_rules(device: Device, user: User, updates: Sequence[AlarmRuleUpdateSchema], now: datetime) -> None:
    """Save the rules that differ from the stored ones. The caller holds the device row's lock."""
    rules = {rule.input_index: rule for rule in list_rules(device.serial)}
    changes = [item for item in updates if item != AlarmRuleUpdateSchema.model_validate(rules[item.input_index])]
    input_channels = {channel.index: channel for channel in list_channels(device.serial) if channel.kind == "in"}
    for change in changes:
        rule, channel = rules[change.input_index], input_channels[change.input_index]
        # The other fields of a rule without a trigger have no effect.
        if rule.trigger != "none" or change.trigger != "none":
            text = f"{channel.label} alarm rule: {describe_rule(rule, channel)} → {describe_rule(change, channel)}"
            log_config_event(device.serial, user, text, now, channel=channel)
        update_rule(rule, change, device, now)
    if changes:
        publish_config_change(device)


def update_rule(rule: AlarmRule, change: AlarmRuleUpdateSchema, device: Device, now: datetime) -> None:
    is_rearmed = requires_rearming(rule, change)
    if is_rearmed:
        clear_rule_alarm(rule, now)
        rule.armed_at = now
    definition = Rule(change.input_index, change.trigger, change.debounce_sec, rule.armed_at)
    stored_state = RuleState(rule.held_value, rule.edge_at, rule.edge_uptime_ms)
    state = get_armed_state(definition, device) if is_rearmed else stored_state

    rule.trigger, rule.debounce_sec = change.trigger, change.debounce_sec
    rule.severity, rule.sound = change.severity, change.sound
    rule.held_value, rule.edge_at, rule.edge_uptime_ms = state
    rule.report_due_at = get_debounce_end(definition, state)
    db.session.add(rule)


def requires_rearming(rule: AlarmRule, change: AlarmRuleUpdateSchema) -> bool:
    # A condition that is present when its severity rises must become an active alarm.
    is_escalated = rule.severity == "info" and change.severity == "alarm"
    return rule.trigger == "none" or rule.trigger != change.trigger or is_escalated


def get_armed_state(rule: Rule, device: Device) -> RuleState:
    if device.last_seen_at is None:
        return RuleState(held_value=None)
    return create_initial_state(rule, get_channel_value(device.inputs, rule.input_index))


def clear_rule_alarm(rule: AlarmRule, now: datetime) -> None:
    if rule.uncleared_event_id is not None:
        clear_alarm(db.session.get_one(Event, rule.uncleared_event_id), now)
        rule.uncleared_event_id = None


def describe_rule(rule: AlarmRule | AlarmRuleUpdateSchema, channel: Channel) -> str:
    """Return text such as "Alarm when Open for 5 s, with sound"."""
    if rule.trigger == "none":
        return "None"
    state_text = "changed" if rule.trigger == "change" else channel.get_state_text(rule.trigger == "on")
    duration = f" for {rule.debounce_sec} s" if rule.debounce_sec else ""
    return f"{rule.severity.capitalize()} when {state_text}{duration}, {'with sound' if rule.sound else 'silent'}"

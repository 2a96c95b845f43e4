"""Raising, clearing and acknowledging alarms."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, select

from relaywatch.alarms.evaluator import Transition, is_triggering
from relaywatch.alarms.models import AlarmRule
from relaywatch.alarms.schemas import AlarmQuerySchema
from relaywatch.auth.models import User
from relaywatch.channels.models import Channel
from relaywatch.database import db
from relaywatch.errors import NotFoundError
from relaywatch.events.models import IS_LISTED_ALARM, Event
from relaywatch.events.queries import NEWEST_FIRST, list_alarm_events
from relaywatch.events.schemas import EventPageSchema
from relaywatch.events.service import log_channel_event
from relaywatch.members.access import list_member_serials, lock_devices, reject_viewer, require_member
from relaywatch.members.models import Membership
from relaywatch.notifications.service import delete_device_notifications, notify_input_alarms
from relaywatch.realtime.publisher import publish_alarm, publish_device_updated, publish_event


def apply_transitions(transitions_by_rule: Mapping[tuple[str, int], Sequence[Transition]], now: datetime) -> None:
    """Log the alarms that the transitions raise, with their notifications, and clear those that they end.

    The keys of `transitions_by_rule` are a serial and an input index.
    """
    serials = {serial for serial, _ in transitions_by_rule}
    is_rule_channel = and_(
        Channel.device_id == AlarmRule.device_id, Channel.kind == "in", Channel.index == AlarmRule.input_index
    )
    rows = db.session.execute(
        select(AlarmRule, Channel, Event)
        .join_from(AlarmRule, Channel, is_rule_channel)
        .outerjoin(Event, Event.id == AlarmRule.uncleared_event_id)
        .where(AlarmRule.device_id.in_(serials), AlarmRule.input_index.in_({index for _, index in transitions_by_rule}))
    ).all()
    alarms = []
    for rule, channel, uncleared_alarm in rows:
        transitions = transitions_by_rule.get((rule.device_id, rule.input_index), [])
        alarms += apply_rule_transitions(rule, channel, uncleared_alarm, transitions)
    for serial in serials:
        publish_device_updated(serial)
    if alarms:
        notify_input_alarms(alarms, now)


def apply_rule_transitions(
    rule: AlarmRule, channel: Channel, uncleared_alarm: Event | None, transitions: Sequence[Transition]
) -> list[Event]:
    alarms = []
    for transition in transitions:
        if is_triggering(rule.trigger, transition.value):
            alarm = raise_alarm(rule, channel, transition)
            alarms.append(alarm)
            uncleared_alarm = None if alarm.cleared_at else alarm
        elif uncleared_alarm is not None:
            clear_alarm(uncleared_alarm, transition.at)
            uncleared_alarm = None
    rule.uncleared_event_id = uncleared_alarm.id if uncleared_alarm else None
    return alarms


def raise_alarm(rule: AlarmRule, channel: Channel, transition: Transition) -> Event:
    alarm = log_channel_event(
        channel,
        "alarm",
        transition.value,
        transition.at,
        severity=rule.severity,
        sound=rule.sound,
        started_at=transition.edge_at,
        # A change is not a lasting condition, so there is nothing to clear later.
        cleared_at=transition.at if rule.trigger == "change" else None,
    )
    publish_alarm(rule.device_id, alarm.id)
    return alarm


def clear_alarm(alarm: Event, at: datetime) -> None:
    alarm.cleared_at = max(at, alarm.at)
    publish_event(alarm.device_id, alarm.id)


def list_alarms(user: User, query: AlarmQuerySchema) -> EventPageSchema:
    serials = [require_member(user, query.serial).device_id] if query.serial else list_member_serials(user.id)
    return list_alarm_events(serials, query.active_only, query)


def acknowledge_alarm(user: User, event_id: UUID, now: datetime) -> Event:
    alarms = acknowledge_alarms(user, [event_id], now)
    if not alarms:
        raise NotFoundError("alarmNotFound", "Alarm not found")
    return alarms[0]


def acknowledge_alarms(user: User, event_ids: Sequence[UUID], now: datetime) -> Sequence[Event]:
    """Acknowledge all of the alarms or, if `user` is a viewer of any, none. The first acknowledgement stands.

    An id that is not an alarm on one of the user's devices is omitted from the result.
    """
    is_requested = and_(Event.id.in_(event_ids), IS_LISTED_ALARM)
    is_member = and_(Membership.device_id == Event.device_id, Membership.user_id == user.id)
    serials = set(db.session.scalars(select(Event.device_id).join(Membership, is_member).where(is_requested)))
    lock_devices(*serials)
    rows = db.session.execute(
        select(Event, Membership.role)
        .join(Membership, is_member)
        .where(is_requested, Event.device_id.in_(serials))
        .order_by(*NEWEST_FIRST)
    ).all()
    for _, role in rows:
        reject_viewer(role)

    alarms = [alarm for alarm, _ in rows]
    unacknowledged_alarms = [alarm for alarm in alarms if alarm.ack_at is None]
    for alarm in unacknowledged_alarms:
        alarm.ack_at, alarm.ack_by, alarm.ack_by_name = now, user.id, user.name
        publish_event(alarm.device_id, alarm.id)
    for serial in {alarm.device_id for alarm in unacknowledged_alarms}:
        publish_device_updated(serial)
    return alarms


def delete_device_alarms(serial: str) -> None:
    db.session.execute(delete(AlarmRule).where(AlarmRule.device_id == serial))
    delete_device_notifications(serial)

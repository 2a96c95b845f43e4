"""Writes the events that a site's activities would have produced, and leaves the device in their final state."""

import random
from collections.abc import Iterator
from datetime import datetime, timedelta

from dev.demo.definitions import DemoActivity, DemoChannel
from relaywatch.alarms.models import AlarmRule
from relaywatch.auth.models import User
from relaywatch.channels.models import Channel
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.events.service import log_channel_event

HISTORY_DURATION = timedelta(days=7)
# Between the channels of one activity, such as a pump's output and its status input.
RESPONSE_DELAY = timedelta(seconds=2)
COMMAND_LATENCY = timedelta(milliseconds=180)
JITTER_RATIO = 0.25


class HistoryWriter:
    def __init__(
        self, device: Device, channels: dict[str, tuple[Channel, DemoChannel]], operators: list[User], now: datetime
    ) -> None:
        self._device = device
        self._channels = channels
        self._operators = operators
        self._now = now
        self._random = random.Random(device.name)

    def write_activity(self, activity: DemoActivity) -> None:
        for start, end in sorted(self._generate_periods(activity)):
            user = self._random.choice(self._operators) if activity.is_commanded else None
            for position, label in enumerate(activity.labels):
                channel, definition = self._channels[label]
                delay = position * RESPONSE_DELAY
                self._write_edge(channel, not definition.idle_value, start + delay, user)
                if end:
                    self._write_edge(channel, definition.idle_value, end + delay, user)
                if definition.rule:
                    self._write_alarm(channel, start + delay, end + delay if end else None)

    def _generate_periods(self, activity: DemoActivity) -> Iterator[tuple[datetime, datetime | None]]:
        start = self._now - self._add_jitter(activity.duration if activity.is_ongoing else activity.interval) / 2
        if activity.is_ongoing:
            yield start, None
            start -= self._add_jitter(activity.interval)
        while start > self._now - HISTORY_DURATION:
            yield start, start + self._add_jitter(activity.duration)
            start -= self._add_jitter(activity.interval)

    def _add_jitter(self, duration: timedelta) -> timedelta:
        return duration * self._random.uniform(1 - JITTER_RATIO, 1 + JITTER_RATIO)

    def _write_edge(self, channel: Channel, value: bool, at: datetime, user: User | None) -> None:
        if channel.kind == "in":
            self._device.inputs ^= 1 << (channel.index - 1)
            log_channel_event(channel, "input", value, at)
            return
        self._device.outputs ^= 1 << (channel.index - 1)
        if user:
            self._write_command(channel, value, at, user)
        else:
            log_channel_event(channel, "output", value, at)

    def _write_command(self, channel: Channel, value: bool, at: datetime, user: User) -> None:
        event = log_channel_event(channel, "command", value, at - COMMAND_LATENCY, user_id=user.id, user_name=user.name)
        event.command_result, event.started_at, event.ack_at = "acked", at, at
        if self._device.last_operated_at is None or self._device.last_operated_at < at:
            self._device.last_operator_id, self._device.last_operated_at = user.id, at

    def _write_alarm(self, channel: Channel, start: datetime, end: datetime | None) -> None:
        rule = db.session.get_one(AlarmRule, (channel.device_id, channel.index))
        raised_at = start + timedelta(seconds=rule.debounce_sec)
        if end and end < raised_at:
            return
        event = log_channel_event(channel, "alarm", rule.trigger == "on", raised_at, started_at=start, cleared_at=end)
        event.severity, event.sound = rule.severity, rule.sound
        if end:
            user = self._random.choice(self._operators)
            event.ack_by, event.ack_by_name = user.id, user.name
            event.ack_at = raised_at + timedelta(minutes=self._random.uniform(1, 4))
        else:
            rule.held_value, rule.uncleared_event_id = event.value, event.id

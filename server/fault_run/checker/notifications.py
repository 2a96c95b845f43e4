"""No silent alarm: each alarm reaches each member's sink at least once, by itself or counted in a flood summary."""

import re
from collections.abc import Callable, Iterator, Sequence

from fault_run.checker.evidence import DeviceEvidence, Payload, Violation, parse_time

SUMMARY_PATTERN = re.compile(r"\((\d+) more times?\)$")


def check_notifications(device: DeviceEvidence) -> Iterator[Violation]:
    events = [
        event
        for event in device.events
        if event["type"] == "alarm" or event["connectionChange"] in ("offline", "online")
    ]
    for token in device.push_tokens:
        yield from check_recipient(device, token, events, get_push_reference)
    mailed_events = [event for event in events if event["severity"] == "alarm"]
    yield from check_recipient(device, device.email_address, mailed_events, get_email_reference)


def get_push_reference(event: Payload) -> str:
    return str(event["id"])


def get_email_reference(event: Payload) -> str:
    return f"{parse_time(event):%Y-%m-%d %H:%M:%S}"


def check_recipient(
    device: DeviceEvidence, recipient: str, events: Sequence[Payload], get_reference: Callable[[Payload], str]
) -> Iterator[Violation]:
    notified_ids: set[str] = set()
    for notification in device.notifications:
        # A reminder is no substitute for the first notification.
        if notification.recipient != recipient or notification.message.startswith("Not acknowledged"):
            continue
        named_events = [
            event
            for event in events
            if notification.message.startswith(event["text"]) and get_reference(event) == notification.event_reference
        ]
        if not named_events:
            yield Violation("notification without alarm", device.serial, str(notification))
        for event in named_events:
            notified_ids.update(list_covered_ids(notification.message, event, events))
    for event in events:
        if event["id"] not in notified_ids:
            yield Violation("missing notification", device.serial, f"{event['text']!r} at {event['at']} to {recipient}")


def list_covered_ids(message: str, named_event: Payload, events: Sequence[Payload]) -> list[str]:
    """A summary names the newest alarm of an input, and its count includes the ones directly before it."""
    summary = SUMMARY_PATTERN.search(message)
    alarm_count = int(summary[1]) if summary else 1
    event_ids = [event["id"] for event in events if event["channelIndex"] == named_event["channelIndex"]]
    return event_ids[: event_ids.index(named_event["id"]) + 1][-alarm_count:]

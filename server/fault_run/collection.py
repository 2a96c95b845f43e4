"""Gathers the checker's evidence from the simulators, the API, the sinks and the phones."""

import re
from collections import defaultdict
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus

from dev.api_client import ApiClient, parse_response
from dev.local_stack import LocalStack
from fault_run.checker.evidence import DeviceEvidence, Notification, Payload, PhoneConnection
from fault_run.phone import Phone
from fault_run.provisioning import RULES
from fault_run.recorded_device import RecordedDevice
from fault_run.system import System

PAGE_SIZE = 200
THREAD_COUNT = 4
EMAIL_TIME_PATTERN = re.compile(r"\d{4}-\d\d-\d\d \d\d:\d\d:\d\d")


def collect_evidence(system: System) -> list[DeviceEvidence]:
    connections = {phone.operator.push_token: group_connections_by_serial(phone) for phone in system.phones}

    def collect_device_evidence(device: RecordedDevice) -> DeviceEvidence:
        with ApiClient(system.stack.get_url(), device.owner_token) as client:
            return DeviceEvidence(
                serial=device.serial,
                rules=RULES,
                push_tokens=list(connections),
                email_address=device.owner_address,
                events=fetch_history(client, device.serial),
                stored_commands=dict(fetch_commands(client, device)),
                boots=system.runner.call(device.list_boots),
                timing_error=device.timing_error,
                outages=device.outages,
                sent_commands=device.sent_commands,
                notifications=list_notifications(system.stack, device),
                connections_by_phone={name: by_serial[device.serial] for name, by_serial in connections.items()},
            )

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(collect_device_evidence, system.devices))


def fetch_history(client: ApiClient, serial: str) -> list[Payload]:
    events: list[Payload] = []
    cursor = None
    while True:
        page = client.get(f"/devices/{serial}/events", limit=PAGE_SIZE, cursor=cursor)
        events += page["items"]
        if not (cursor := page["nextCursor"]):
            return events[::-1]


def fetch_commands(client: ApiClient, device: RecordedDevice) -> Iterator[tuple[str, Payload]]:
    """A command that a fault kept from the server, or that the server refused, is not found."""
    for command in device.sent_commands:
        response = client.request("GET", f"/devices/{device.serial}/commands/{command.cmd_id}")
        if response.status_code != HTTPStatus.NOT_FOUND:
            yield command.cmd_id, parse_response(response)


def list_notifications(stack: LocalStack, device: RecordedDevice) -> list[Notification]:
    pushes = [
        Notification(push.token, push.message, push.body["eventId"])
        for push in stack.push_sink.pushes
        if push.body["serial"] == device.serial
    ]
    emails = [
        Notification(mail.recipient, mail.subject.partition(": ")[2], EMAIL_TIME_PATTERN.findall(mail.body)[0])
        for mail in stack.mail_sink.get_messages(device.owner_address)
    ]
    return pushes + emails


def group_connections_by_serial(phone: Phone) -> dict[str, list[PhoneConnection]]:
    connections = defaultdict(list)
    for fetched_devices, events in phone.connection_logs:
        ready_at = next(event.received_at for event in events if event.name == "ready")
        states = {device["serial"]: [device] for device in fetched_devices}
        event_ids = defaultdict(set)
        for event in events:
            if event.name in ("state", "presence"):
                states[event.payload["serial"]].append(event.payload)
            elif event.name == "event":
                event_ids[event.payload["deviceId"]].add(event.payload["id"])
        for serial, device_states in states.items():
            connections[serial].append(PhoneConnection(ready_at, device_states, frozenset(event_ids[serial])))
    return connections

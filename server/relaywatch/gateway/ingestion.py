"""Turns the uploads of one batch into device state, events, command results and alarms, in one transaction."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from uuid_utils.compat import uuid7

from relaywatch.alarms.evaluation import evaluate_readings
from relaywatch.alarms.offline import mark_online_devices
from relaywatch.alarms.service import apply_transitions
from relaywatch.channels.models import ChannelKind
from relaywatch.commands.results import CommandRow, apply_acknowledgement, load_unanswered_commands, store_results
from relaywatch.devices.queries import build_device_state
from relaywatch.events.channel_events import ChannelEvent, log_channel_events
from relaywatch.events.models import ConnectionChange, EventType
from relaywatch.gateway.device_rows import DeviceRow, lock_device_rows, update_device_rows
from relaywatch.gateway.gaps import GapEvent, build_gap_event, find_gap, log_gap_events
from relaywatch.gateway.schemas import PartnerStateSchema
from relaywatch.gateway.uploads import Upload, UploadResult
from relaywatch.net_config.service import confirm_net_config
from relaywatch.protocol import ReportFrame, get_channel_value, set_channel_value
from relaywatch.realtime.publisher import publish_device_updated, publish_states, publish_to_gateways

MILLISECOND = timedelta(milliseconds=1)
# An older reading is history, and drives no output of the partner.
PARTNER_STATE_LIFETIME = timedelta(seconds=5)

EVENT_TYPES: dict[ChannelKind, EventType] = {"in": "input", "out": "output"}


@dataclass(slots=True)
class InputReading:
    at: datetime
    uptime_ms: int
    inputs: int
    follows_gap: bool


def ingest_uploads(uploads: Sequence[Upload], now: datetime) -> list[UploadResult]:
    """Return the result of each upload. The caller commits, and only then acknowledges those that are stored."""
    batch = IngestionBatch(uploads, now)
    results = [batch.apply_upload(upload) for upload in uploads]
    batch.store_changes()
    return results


class IngestionBatch:
    """Applies reports to the locked rows in memory, and collects what `store_changes` then writes."""

    def __init__(self, uploads: Sequence[Upload], now: datetime) -> None:
        self._now = now
        self._devices = lock_device_rows([upload.serial for upload in uploads])
        self._commands = load_unanswered_commands(
            [report.cmd_id for upload in uploads for report in upload.reports if report.cmd_id]
        )
        self._changes: list[ChannelEvent] = []
        self._gap_events: list[GapEvent] = []
        self._readings: dict[str, list[InputReading]] = {}
        self._answered_commands: list[CommandRow] = []

    def apply_upload(self, upload: Upload) -> UploadResult:
        device = self._devices.get(upload.serial)
        if device is None:
            return "locked"
        if device.connection_id != upload.connection_id:
            return "replaced"
        if upload.config_version == device.config_version != device.confirmed_config_version:
            device.confirmed_config_version = device.config_version
            publish_device_updated(device.serial)
        if upload.net_config_id and upload.reports:
            confirm_net_config(device.serial, upload.net_config_id, self._now)
        for report in upload.reports:
            if report.seq > device.last_seq or upload.boot_id != device.boot_id:
                self._apply_report(device, upload, report)
        return "stored"

    def _apply_report(self, device: DeviceRow, upload: Upload, report: ReportFrame) -> None:
        read_at = upload.booted_at + report.uptime_ms * MILLISECOND
        if device.last_seen_at is None and device.claimed_at and read_at < device.claimed_at:
            # An earlier owner's reading is acknowledged and discarded.
            device.boot_id, device.last_seq = upload.boot_id, report.seq
            return
        # A better estimate of the device's clock moves times back, and must not reorder its history.
        at = max(read_at, device.last_seen_at or read_at)
        if device.is_claimed:
            self._record_history(device, find_gap(device, upload.boot_id, report.seq), report, at)
        if device.net_partner_serial and self._now - at < PARTNER_STATE_LIFETIME:
            state = PartnerStateSchema(
                serial=device.serial, inputs=report.inputs, expires_at=at + PARTNER_STATE_LIFETIME
            )
            publish_to_gateways(device.net_partner_serial, "partnerState", state)
        device.boot_id, device.last_seq = upload.boot_id, report.seq
        device.inputs, device.outputs, device.last_seen_at = report.inputs, report.outputs, at
        device.state_version += 1

    def _record_history(
        self, device: DeviceRow, gap: ConnectionChange | None, report: ReportFrame, at: datetime
    ) -> None:
        if gap:
            self._gap_events.append(build_gap_event(device, gap, at))
        if gap == "firstReport":
            device.inputs, device.outputs = report.inputs, report.outputs
        if report.cmd_id and (command := self._commands.pop((device.serial, report.cmd_id), None)):
            self._record_acknowledgement(device, command, report, at)
        if report.inputs != device.inputs:
            self._changes.extend(list_changes(device.serial, "in", device.inputs, report.inputs, at))
        if report.outputs != device.outputs:
            self._changes.extend(list_changes(device.serial, "out", device.outputs, report.outputs, at))
        reading = InputReading(at, report.uptime_ms, report.inputs, follows_gap=gap is not None)
        self._readings.setdefault(device.serial, []).append(reading)

    def _record_acknowledgement(
        self, device: DeviceRow, command: CommandRow, report: ReportFrame, at: datetime
    ) -> None:
        apply_acknowledgement(command, report, device.outputs, at, self._now)
        self._answered_commands.append(command)
        if command.ack_at:
            device.last_operator_id, device.last_operated_at = command.user_id, command.ack_at
        if command.switched_at:
            # The command's own event records this change, so it gets no output event.
            device.outputs = set_channel_value(device.outputs, command.output_index, command.value)

    def store_changes(self) -> None:
        # This is the last query of a usual batch, so all of the writes that follow share a round trip.
        transitions_by_rule = evaluate_readings(self._readings) if self._readings else {}
        update_device_rows(self._devices.values())
        log_gap_events(self._gap_events)
        log_channel_events(self._changes)
        # `state` precedes `command.update`, so a switch that stops being pending already has its new value.
        publish_states(build_device_state(self._devices[serial], self._now) for serial in self._readings)
        store_results(self._answered_commands)
        if returned_serials := [serial for serial in self._readings if self._devices[serial].is_marked_offline]:
            mark_online_devices(returned_serials, self._now)
        if transitions_by_rule:
            apply_transitions(transitions_by_rule, self._now)


def list_changes(serial: str, kind: ChannelKind, old_mask: int, new_mask: int, at: datetime) -> Iterator[ChannelEvent]:
    changed_mask = old_mask ^ new_mask
    for index in range(1, changed_mask.bit_length() + 1):
        if get_channel_value(changed_mask, index):
            value = get_channel_value(new_mask, index)
            yield {
                "id": uuid7(),
                "serial": serial,
                "type": EVENT_TYPES[kind],
                "kind": kind,
                "index": index,
                "value": value,
                "at": at,
            }

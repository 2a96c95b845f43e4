"""Sends devices the frames that other processes ask for, and those due after `welcome` or a listening gap."""

from datetime import datetime
from typing import Any

from flask import Flask
from sqlalchemy import select

from relaywatch.alarms.rules import get_rule_configs
from relaywatch.commands.schemas import CommandDeliverySchema
from relaywatch.commands.service import list_unexpired_commands
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.gateway.clocks import DatabaseClock
from relaywatch.gateway.connections import REPLACED, Connection, ConnectionsBySerial
from relaywatch.gateway.schemas import PartnerStateSchema
from relaywatch.gateway.transactions import open_transaction
from relaywatch.net_config.service import take_net_config_frames
from relaywatch.protocol import CommandFrame, ConfigFrame, PartnerStateFrame, ReportRequestFrame
from relaywatch.realtime.listener import Message
from relaywatch.realtime.publisher import publish_to_gateways

RESEND_BATCH_SIZE = 250


class Dispatcher:
    def __init__(self, app: Flask, connections: ConnectionsBySerial, clock: DatabaseClock) -> None:
        self._app = app
        self._connections = connections
        self._clock = clock

    def dispatch_messages(self, messages: list[Message]) -> None:
        """Every gateway receives every message, and acts on those for its own connections."""
        for name, serial, payload in messages:
            if connection := self._connections.get(serial):
                self._dispatch_message(connection, name, payload)

    def _dispatch_message(self, connection: Connection, name: str, payload: Any) -> None:
        match name:
            case "command":
                self._send_command(connection, CommandDeliverySchema.model_validate(payload))
            case "partnerState":
                self._send_partner_state(connection, PartnerStateSchema.model_validate(payload))
            case "reportRequest":
                connection.socket.send_frame(ReportRequestFrame())
            case "config":
                self._send_configs([connection.serial])
            case "netConfig":
                self._send_net_configs([connection.serial])
            case "connected" if payload["replacedConnectionId"] == str(connection.id):
                connection.abort(REPLACED)

    def recover_from_listening_gap(self) -> None:
        connections = list(self._connections.values())
        for start_index in range(0, len(connections), RESEND_BATCH_SIZE):
            batch = connections[start_index : start_index + RESEND_BATCH_SIZE]
            self.send_due_frames([connection.serial for connection in batch])
            # A missed `reportRequest` would delay an alarm until the device's next periodic report.
            for connection in batch:
                connection.socket.send_frame(ReportRequestFrame())

    def send_due_frames(self, serials: list[str]) -> None:
        """Send `config`, unexpired commands and an unsent `netConfig`. Later changes arrive as messages."""
        if serials:
            self._send_configs(serials)
            self._send_unexpired_commands(serials)
            self._send_net_configs(serials)

    def _send_configs(self, serials: list[str]) -> None:
        with open_transaction(self._app):
            for serial, config in build_config_frames(serials).items():
                if connection := self._connections.get(serial):
                    send_config(connection, config)

    def _send_unexpired_commands(self, serials: list[str]) -> None:
        with open_transaction(self._app):
            for command in list_unexpired_commands(serials, self._clock.get_time()):
                if connection := self._connections.get(command.serial):
                    self._send_command(connection, CommandDeliverySchema.model_validate(command))

    def _send_net_configs(self, serials: list[str]) -> None:
        with open_transaction(self._app):
            frames = take_net_config_frames(serials, self._clock.get_time())
        for serial, frame in frames.items():
            if connection := self._connections.get(serial):
                connection.socket.send_frame(frame)

    def _send_command(self, connection: Connection, command: CommandDeliverySchema) -> None:
        # A reboot erases the device's record of executed cmdIds, so a command from before it could run twice.
        if self._get_uptime_ms(connection, command.sent_at) < 0:
            return
        connection.socket.send_frame(
            CommandFrame(
                cmd_id=command.cmd_id,
                output_index=command.output_index,
                value=command.value,
                deadline_uptime_ms=self._get_uptime_ms(connection, command.expires_at),
            )
        )

    def _send_partner_state(self, connection: Connection, state: PartnerStateSchema) -> None:
        if connection.partner_serial == state.serial:
            deadline_uptime_ms = self._get_uptime_ms(connection, state.expires_at)
            connection.socket.send_frame(PartnerStateFrame(inputs=state.inputs, deadline_uptime_ms=deadline_uptime_ms))

    def _get_uptime_ms(self, connection: Connection, at: datetime) -> int:
        return connection.clock.to_uptime_ms(self._clock.to_monotonic_time(at))


def send_config(connection: Connection, config: ConfigFrame) -> None:
    # The authenticator and the listener load configs concurrently, and the older one can finish last.
    if config.config_version < connection.config_version:
        return
    connection.config_version, connection.partner_serial = config.config_version, config.partner_serial
    connection.socket.send_frame(config)
    if config.mode == "netPair" and config.partner_serial:
        # The driven outputs then follow at once, not at the partner's next periodic report.
        publish_to_gateways(config.partner_serial, "reportRequest")


def build_config_frames(serials: list[str]) -> dict[str, ConfigFrame]:
    # The version is read before the rules, so the rules are never older than the version that the device confirms.
    devices = db.session.scalars(select(Device).where(Device.serial.in_(serials))).all()
    rule_configs = get_rule_configs(serials)
    return {
        device.serial: ConfigFrame(
            config_version=device.config_version,
            mode=device.mode,
            partner_serial=device.partner_serial,
            cross_map=device.cross_map,
            partner_cross_map=device.partner_cross_map,
            link_loss_state=device.link_loss_state,
            alarm_rules=rule_configs[device.serial],
        )
        for device in devices
    }

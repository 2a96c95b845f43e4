"""One running simulator for each simulated device in the database."""

import threading

from flask import Flask
from sqlalchemy import select

from dev.module_credentials import derive_secret, is_simulated
from dev.simulator import DeviceSimulator, SimulatorRunner, WiredBus
from relaywatch.database import db
from relaywatch.device_client import GatewayAddress
from relaywatch.devices.models import Device


class SwitchableWiredBus(WiredBus):
    def __init__(self) -> None:
        super().__init__()
        self._unwired_serials: set[str] = set()

    def is_wired(self, serial: str) -> bool:
        return serial not in self._unwired_serials

    def set_wired(self, serial: str, is_wired: bool) -> None:
        if is_wired:
            self._unwired_serials.discard(serial)
        else:
            self._unwired_serials.add(serial)

    def send_inputs(self, sender_serial: str, receiver_serial: str, inputs: int) -> None:
        if self.is_wired(sender_serial) and self.is_wired(receiver_serial):
            super().send_inputs(sender_serial, receiver_serial, inputs)


class ModuleRegistry:
    def __init__(self, app: Flask, runner: SimulatorRunner, gateway_address: GatewayAddress) -> None:
        self.app = app
        self.runner = runner
        self.wired_bus = SwitchableWiredBus()
        self.simulators: dict[str, DeviceSimulator] = {}
        self._gateway_address = gateway_address
        self._start_lock = threading.Lock()

    def start_new_simulators(self) -> None:
        """Start the missing simulators in their last reported state, and wait for their first reports."""
        with self._start_lock:
            with self.app.app_context():
                devices = db.session.scalars(select(Device).where(Device.serial.not_in(list(self.simulators))))
                new_simulators = [self._create_simulator(device) for device in devices if is_simulated(device)]
                db.session.commit()
            for simulator in new_simulators:
                self.simulators[simulator.serial] = simulator
                self.runner.start_simulator(simulator)
            for simulator in new_simulators:
                self.runner.wait_until_synced(simulator)

    def _create_simulator(self, device: Device) -> DeviceSimulator:
        simulator = DeviceSimulator(
            device.serial,
            derive_secret(device.serial),
            self._gateway_address,
            inputs=device.inputs,
            outputs=device.outputs,
            net_type=device.net_type or "wifi",
            wired_bus=self.wired_bus,
        )
        # Demo history belongs to the first boot, so that it does not end in "Device restarted".
        device.boot_id = device.boot_id or simulator.boot_id
        return simulator

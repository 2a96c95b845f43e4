"""The input changes, local switching, alarms and commands that continue through all faults."""

import threading
import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID

from fault_run.checker.evidence import SentCommand
from fault_run.provisioning import RULES
from fault_run.recorded_device import RecordedDevice
from fault_run.system import System
from relaywatch.protocol import CHANNEL_COUNT, get_channel_value

# The app always asks for 8 s. The shorter lifetimes let a short stall outlast a deadline.
COMMAND_LIFETIMES_SEC = (0.5, 2, 8)
PULSE_DURATIONS_SEC = (0.01, 0.1, 0.7, 1.5, 2.5, 4)
# Keeps an input under the flood limit, whose summary a short run would have to wait a minute for.
MIN_ALARM_INTERVAL_SEC = 25


class Workload:
    def __init__(self, system: System, random: Random) -> None:
        self._system = system
        self._random = random
        self._next_alarm_times: dict[tuple[str, int], float] = {}

    def run(self, stop_requested: threading.Event) -> None:
        rates_per_sec = {self._toggle_input: 30, self._toggle_output: 2, self._trigger_rule: 3, self._send_command: 5}
        while not stop_requested.wait(1 / sum(rates_per_sec.values())):
            [run_action] = self._random.choices(list(rates_per_sec), list(rates_per_sec.values()))
            self._system.runner.call(run_action, self._random.choice(self._system.devices))

    def _toggle_input(self, device: RecordedDevice) -> None:
        device.toggle_input(self._random.randint(len(RULES) + 1, CHANNEL_COUNT))

    def _toggle_output(self, device: RecordedDevice) -> None:
        device.toggle_output(self._random.randint(1, CHANNEL_COUNT))

    def _trigger_rule(self, device: RecordedDevice) -> None:
        rule, duration_sec = self._random.choice(RULES), self._random.choice(PULSE_DURATIONS_SEC)
        if time.monotonic() < self._next_alarm_times.get((device.serial, rule.input_index), 0):
            return
        self._next_alarm_times[device.serial, rule.input_index] = time.monotonic() + MIN_ALARM_INTERVAL_SEC
        if rule.trigger == "change":
            device.toggle_input(rule.input_index)
        else:
            device.pulse_input(rule.input_index, duration_sec)

    def _send_command(self, device: RecordedDevice) -> None:
        output_index = self._random.randint(1, CHANNEL_COUNT)
        now = datetime.now(UTC)
        command = SentCommand(
            cmd_id=str(UUID(int=self._random.getrandbits(128), version=4)),
            serial=device.serial,
            output_index=output_index,
            value=not get_channel_value(device.outputs, output_index),
            created_at=now,
            expires_at=now + timedelta(seconds=self._random.choice(COMMAND_LIFETIMES_SEC)),
        )
        device.sent_commands.append(command)
        self._random.choice(self._system.phones).send_command(command)


@contextmanager
def run_workload(system: System, random: Random) -> Iterator[None]:
    stop_requested = threading.Event()
    with ThreadPoolExecutor(1) as executor:
        result = executor.submit(Workload(system, random).run, stop_requested)
        try:
            yield
        finally:
            stop_requested.set()
        result.result()
    time.sleep(max(PULSE_DURATIONS_SEC))

"""The faults. Each function injects one, keeps it for its duration, and undoes it."""

import os
import signal
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from random import Random
from typing import Literal, NamedTuple

from dev.simulator import LinkState
from fault_run.checker.evidence import Outage
from fault_run.cluster import ShutdownMode
from fault_run.provisioning import RULES
from fault_run.recorded_device import RecordedDevice
from fault_run.system import GATEWAY_NAMES, PROCESS_NAMES, System

# A fault of single devices affects one in so many.
DEVICE_SAMPLE_DIVISOR = 10
FLOOD_EDGE_COUNT = 20
ACKNOWLEDGEMENT_DELAY_SEC = 14


@dataclass(frozen=True)
class Injection:
    system: System
    random: Random
    duration_sec: float


class Fault(NamedTuple):
    name: str
    # Two faults with the same target never overlap.
    target: str
    inject: Callable[[Injection], None]


def kill_processes(names: Sequence[str], injection: Injection) -> None:
    injection.system.stack.kill(*names)
    time.sleep(injection.duration_sec)
    injection.system.stack.start(*names)


def suspend_process(name: str, injection: Injection) -> None:
    process_id = injection.system.stack.get_pid(name)
    os.kill(process_id, signal.SIGSTOP)
    time.sleep(injection.duration_sec)
    os.kill(process_id, signal.SIGCONT)


def stop_database(mode: ShutdownMode, injection: Injection) -> None:
    injection.system.cluster.stop(mode)
    time.sleep(injection.duration_sec)
    injection.system.cluster.start()


def terminate_listeners(injection: Injection) -> None:
    """End only the LISTEN connections, once a second, so that writes continue during each listening gap."""
    for _ in range(round(injection.duration_sec)):
        injection.system.cluster.terminate_listeners()
        time.sleep(1)


def stall_links(link_kind: str, injection: Injection) -> None:
    for proxy in injection.system.proxies[link_kind]:
        proxy.hold()
    time.sleep(injection.duration_sec)
    for proxy in injection.system.proxies[link_kind]:
        proxy.release()


def cut_links(link_kind: str, injection: Injection) -> None:
    """Lose the replies first, so that the sender cannot know what has been stored."""
    for proxy in injection.system.proxies[link_kind]:
        proxy.hold("toClient")
    time.sleep(injection.duration_sec)
    for proxy in injection.system.proxies[link_kind]:
        proxy.cut()
        proxy.release()


def isolate_gateway(injection: Injection) -> None:
    """Stall the database link of one gateway, and make all devices reconnect to the port that both share."""
    [database_proxy] = injection.system.proxies["gateway.2 database"]
    [device_proxy] = injection.system.proxies["device"]
    database_proxy.hold()
    device_proxy.cut()
    time.sleep(injection.duration_sec)
    database_proxy.release()


def fail_sink(transport: Literal["mail", "push"], injection: Injection) -> None:
    sink = injection.system.stack.mail_sink if transport == "mail" else injection.system.stack.push_sink
    sink.is_failing = True
    time.sleep(injection.duration_sec)
    sink.is_failing = False


def disconnect_devices(injection: Injection) -> None:
    with interrupt_device_links(sample_devices(injection), injection):
        time.sleep(injection.duration_sec)


def reboot_devices(injection: Injection) -> None:
    """Reboot during an outage, which erases buffered reports."""
    devices = sample_devices(injection)
    with interrupt_device_links(devices, injection):
        time.sleep(injection.duration_sec)
        for device in devices:
            injection.system.runner.call(device.reboot)


def flood_alarms(injection: Injection) -> None:
    devices = sample_devices(injection)
    for _ in range(FLOOD_EDGE_COUNT):
        for device in devices:
            injection.system.runner.call(device.toggle_input, RULES[0].input_index)
        time.sleep(injection.duration_sec / FLOOD_EDGE_COUNT)


def delay_acknowledgements(injection: Injection) -> None:
    """Switch on command, but hold the reports for longer than the command timeout."""
    devices = sample_devices(injection)
    for _ in range(int(injection.duration_sec // ACKNOWLEDGEMENT_DELAY_SEC)):
        for device in devices:
            injection.system.runner.call(device.set_command_behavior, "holdAck")
        time.sleep(ACKNOWLEDGEMENT_DELAY_SEC)
        for device in devices:
            injection.system.runner.call(device.set_command_behavior, "execute")


def sample_devices(injection: Injection) -> list[RecordedDevice]:
    devices = injection.system.devices
    return injection.random.sample(devices, max(1, len(devices) // DEVICE_SAMPLE_DIVISOR))


@contextmanager
def interrupt_device_links(devices: Sequence[RecordedDevice], injection: Injection) -> Iterator[None]:
    link_states: list[LinkState] = ["down", "silent"]
    started_at = datetime.now(UTC)
    for device in devices:
        injection.system.runner.call(device.set_link_state, injection.random.choice(link_states))
    yield
    for device in devices:
        injection.system.runner.call(device.set_link_state, "up")
        device.outages.append(Outage(started_at, datetime.now(UTC)))


CRASH_DATABASE = Fault("crash PostgreSQL", "database", partial(stop_database, "immediate"))
STALL_DATABASE = Fault("stall database links", "database", partial(stall_links, "database"))
DISCONNECT_DEVICES = Fault("disconnect single devices", "single devices", disconnect_devices)
FAIL_MAIL = Fault("fail mail", "mail", partial(fail_sink, "mail"))
FAIL_PUSH = Fault("fail push", "push", partial(fail_sink, "push"))

SHORT_FAULTS = [
    *(Fault(f"kill {name}", name, partial(kill_processes, [name])) for name in PROCESS_NAMES),
    Fault("suspend gateway", "gateway", partial(suspend_process, "gateway")),
    CRASH_DATABASE,
    Fault("restart PostgreSQL", "database", partial(stop_database, "fast")),
    Fault("terminate listeners", "database", terminate_listeners),
    STALL_DATABASE,
    *(Fault(f"stall {kind} links", kind, partial(stall_links, kind)) for kind in ("device", "phone")),
    *(Fault(f"cut {kind} links", kind, partial(cut_links, kind)) for kind in ("database", "device", "phone")),
    DISCONNECT_DEVICES,
    Fault("reboot single devices", "single devices", reboot_devices),
    FAIL_MAIL,
    FAIL_PUSH,
]

# The faults of one item overlap, and last longer than the 60 s after which a device counts as offline.
LONG_FAULT_GROUPS = [
    [Fault("kill both gateways", "gateways", partial(kill_processes, GATEWAY_NAMES))],
    [
        DISCONNECT_DEVICES,
        Fault("flood alarms", "inputs", flood_alarms),
        Fault("delay acknowledgements", "commands", delay_acknowledgements),
        FAIL_MAIL,
        FAIL_PUSH,
    ],
    [Fault("isolate one gateway from PostgreSQL", "database", isolate_gateway)],
    [CRASH_DATABASE],
    [STALL_DATABASE],
]

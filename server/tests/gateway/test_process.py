"""Start-up, a shared port and shutdown of the gateway process."""

import socket
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import gevent

from dev.local_stack import LocalStack
from dev.ports import LOOPBACK_HOST, find_free_port
from dev.waiting import wait_until
from relaywatch.config import get_settings
from relaywatch.database import db, get_database_time
from relaywatch.gateway.listening import CHECK_INTERVAL_SEC, accept_devices
from relaywatch.health.service import list_stalled_loops
from relaywatch.members.access import lock_devices
from tests import factories
from tests.gateway.history import list_events


def test_deadline_loop_records_its_heartbeat(stack):
    stack.start("gateway")

    assert wait_until(lambda: "deadlineLoop" not in list_stalled_loops(get_database_time()))


def test_sigterm_stores_and_acknowledges_queued_reports(stack, owner, device, connect_device):
    stack.start("gateway")
    raw_device, other_raw_device = connect_device(device), connect_device(factories.create_device(owner))
    lock_devices(device.serial)
    raw_device.send_frames(raw_device.build_report(inputs=1))
    other_raw_device.store_report()

    with ThreadPoolExecutor() as executor:
        exit_code = executor.submit(stack.terminate, "gateway")
        wait_until(lambda: "Stopping" in stack.read_log("gateway"))
        db.session.rollback()

    assert exit_code.result() == 0
    raw_device.wait_until_acknowledged()
    assert len(list_events(device, "input")) == 1


def test_second_gateway_on_a_shared_port_takes_over(stack, device, connect_device):
    port = find_free_port()
    with LocalStack(stack.database_url, ports={"gateway": port, "gateway.2": port}) as shared_port_stack:
        shared_port_stack.start("gateway", "gateway.2")
        shared_port_stack.kill("gateway")

        connect_device(device, port).store_report(inputs=1)

    assert len(list_events(device, "input")) == 1


def test_gateway_exits_when_one_of_its_greenlets_ends(stack):
    script = "; ".join(
        [
            "from gevent import monkey",
            "monkey.patch_all()",
            "from relaywatch.gateway import process",
            "process.Authenticator.run = lambda self: 1 / 0",
            "process.run_gateway()",
        ]
    )
    environment = stack.environment | {"GATEWAY_PORT": "0"}

    result = subprocess.run(
        [sys.executable, "-c", script], env=environment, capture_output=True, text=True, timeout=120
    )

    assert result.returncode == 1
    assert "A greenlet of the gateway has ended" in result.stderr


def test_gateway_listens_only_while_the_database_answers(app):
    port = find_free_port()
    settings = get_settings().model_copy(update={"gateway_port": port})
    clock = SimpleNamespace(age_sec=0)
    acceptor = gevent.spawn(accept_devices, settings, SimpleNamespace(handle_socket=lambda *_: None), clock)

    def is_listening_at_age(age_sec):
        clock.age_sec = age_sec
        gevent.sleep(2 * CHECK_INTERVAL_SEC)
        with socket.socket() as client_socket:
            return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0

    results = [is_listening_at_age(age_sec) for age_sec in (9, 10, 0)]

    acceptor.kill()
    assert results == [True, False, True]

import os
import signal
import subprocess
import sys
from contextlib import contextmanager

import psutil
import pytest

from dev.api_client import ApiClient
from dev.child_process import has_exited
from dev.local_stack import SERVER_DIRECTORY, START_TIMEOUT_SEC, is_serving_http
from dev.ports import LOOPBACK_HOST, find_free_port
from dev.scratch_database import create_scratch_database
from dev.waiting import wait_until


def build_command(panel_port):
    ports = {"web": find_free_port(), "gateway": find_free_port(), "app": find_free_port(), "panel": panel_port}
    return [sys.executable, "-m", "dev", *(f"--{name}-port={port}" for name, port in ports.items())]


@contextmanager
def run_dev_entry(database_url):
    """Yield the process and a client of its panel, and then press Ctrl-C."""
    panel_port = find_free_port()
    environment = os.environ | {"DATABASE_URL": database_url}
    with (
        subprocess.Popen(build_command(panel_port), cwd=SERVER_DIRECTORY, env=environment) as process,
        ApiClient(f"http://{LOOPBACK_HOST}:{panel_port}/api") as panel,
    ):
        try:
            wait_until(lambda: process.poll() is not None or is_serving_http(panel.base_url), START_TIMEOUT_SEC)
            yield psutil.Process(process.pid), panel
        finally:
            process.send_signal(signal.SIGINT)


@pytest.fixture(scope="module")
def database_url():
    with create_scratch_database() as url:
        yield url


@pytest.fixture(scope="module")
def finished_run(database_url):
    """What a first run looked like just before Ctrl-C, with one input flipped."""
    with run_dev_entry(database_url) as (process, panel):
        panel.put(f"/modules/{panel.get('/modules')[0]['serial']}/channel", {"kind": "in", "index": 16, "value": True})
        processes = [process, *process.children(recursive=True)]
        return {
            "modules": panel.get("/modules"),
            "processes": processes,
            "connections": [connection for item in processes for connection in item.net_connections()],
        }


def get_inputs_by_serial(modules):
    return {module["serial"]: module["inputs"] for module in modules}


def test_first_run_connects_four_sites_and_two_unclaimed_modules(finished_run):
    names = [module["name"] for module in finished_run["modules"] if module["isConnected"]]

    assert names == ["Cold store", "North gate", "Pump station 2", "Reservoir", None, None]


def test_everything_listens_on_loopback(finished_run):
    hosts = {item.laddr.ip for item in finished_run["connections"] if item.status == psutil.CONN_LISTEN}

    assert hosts == {LOOPBACK_HOST}


def test_interrupt_ends_every_process(finished_run):
    assert [process for process in finished_run["processes"] if not has_exited(process)] == []


def test_second_run_resumes_the_same_modules(database_url, finished_run):
    with run_dev_entry(database_url) as (_, panel):
        assert get_inputs_by_serial(panel.get("/modules")) == get_inputs_by_serial(finished_run["modules"])


def test_unreachable_database_gives_one_line_of_advice():
    environment = os.environ | {"DATABASE_URL": f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/relaywatch_dev"}

    result = subprocess.run(
        build_command(find_free_port()), cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )

    [advice] = result.stderr.splitlines()
    assert "Start it, or set DATABASE_URL" in advice

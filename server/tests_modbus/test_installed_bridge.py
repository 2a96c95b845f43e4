"""The command from the built wheel, in a new virtual environment outside the checkout."""

import asyncio
import ssl
import subprocess
import venv
from pathlib import Path

import pytest
import trustme

from dev.simulator.bridge_process import run_bridge_process, write_bridge_config
from dev.simulator.modbus_simulator import READ_COILS, READ_DISCRETE_INPUTS
from tests.device_client.scripted_gateway import SECRET, SERIAL, serve_scripted_gateway

SERVER_DIRECTORY = Path(__file__).parents[1]


@pytest.fixture(scope="module")
def executable(tmp_path_factory):
    directory = tmp_path_factory.mktemp("installation")
    subprocess.run(["poetry", "build", "--format=wheel", "--output", directory], cwd=SERVER_DIRECTORY, check=True)
    venv.create(directory / "venv", with_pip=True, symlinks=True)
    [wheel_path] = directory.glob("*.whl")
    subprocess.run([directory / "venv/bin/pip", "install", "--quiet", "--no-compile", wheel_path], check=True)
    return directory / "venv/bin/relaywatch-bridge"


def write_config(directory, modbus_settings, **gateway_settings):
    gateway = {"host": "127.0.0.1", **gateway_settings}
    return write_bridge_config(
        directory, gateway=gateway, device={"serial": SERIAL, "secret": SECRET}, modbus=modbus_settings
    )


def run_read_channels(executable, config_path):
    command = [executable, "read-channels", "--config", config_path]
    return subprocess.run(command, cwd=config_path.parent, capture_output=True, text=True, check=False)


@pytest.fixture
async def running_bridge(executable, module, tmp_path):
    """The bridge's process, and its TLS connection to a scripted gateway."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    server_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(server_context)
    async with serve_scripted_gateway(server_context) as gateway:
        config_path = write_config(tmp_path, module.bridge_settings, port=gateway.port, ca_file="ca.pem")
        with run_bridge_process(config_path, executable) as process:
            yield process, await gateway.accept_device()


@pytest.mark.parametrize("module", ["tcp", "serial-rtu"], indirect=True)
async def test_bridge_reports_and_switches_over_tls(running_bridge, module):
    _, connection = running_bridge
    module.inputs[2] = True

    report = await connection.run_command(2, True)

    assert (report.inputs, report.outputs, module.coils[1]) == (0b100, 0b10, True)


async def test_sigterm_stops_the_bridge_and_leaves_outputs_unchanged(running_bridge, module):
    process, connection = running_bridge
    await connection.run_command(2, True)

    process.terminate()

    assert await asyncio.to_thread(process.wait, 30) == 0
    assert module.coils[1]


def test_read_channels_prints_every_channel_without_writing(executable, module, tmp_path):
    module.inputs[0] = module.coils[15] = True

    result = run_read_channels(executable, write_config(tmp_path, {**module.bridge_settings, "inverted_inputs": [3]}))

    lines = result.stdout.splitlines()
    assert len(lines) == 32
    assert [line for line in lines if " ON " in line] == [
        "Input   1  ON   address 100",
        "Input   3  ON   address 102, inverted",
        "Output 16  ON   address 31",
    ]
    assert module.request_counts == {READ_COILS: 1, READ_DISCRETE_INPUTS: 1}


def test_read_channels_names_the_keys_of_a_wrong_address(executable, module, tmp_path):
    result = run_read_channels(executable, write_config(tmp_path, {**module.bridge_settings, "input_start_address": 0}))

    assert result.returncode == 1
    assert "Modbus exception 2; check modbus.input_start_address and modbus.input_count" in result.stderr


def test_read_channels_fails_when_the_module_does_not_answer(executable, module, tmp_path):
    module.is_dead = True

    result = run_read_channels(executable, write_config(tmp_path, module.bridge_settings))

    assert (result.returncode, result.stdout) == (1, "")
    assert "no valid reply from unit 7 at 127.0.0.1" in result.stderr

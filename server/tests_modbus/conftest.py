import pytest

from dev.simulator.bridge_process import run_bridge_process, write_bridge_config
from dev.simulator.modbus_simulator import ModbusSimulator
from tests.factories import DEVICE_SECRET

pytest_plugins = ["tests.conftest"]


@pytest.fixture
def module(request):
    """A Modbus TCP module, or one with the framing that indirect parametrization gives."""
    with ModbusSimulator(getattr(request, "param", "tcp")) as module:
        yield module


@pytest.fixture
def client(stack, owner, device, connect_client):
    stack.start("web", "gateway")
    return connect_client(owner)


@pytest.fixture
def bridge_process(stack, device, module, client, tmp_path):
    """The bridge, connected to `module` and to the real gateway."""
    config_path = write_bridge_config(
        tmp_path,
        gateway={"host": "127.0.0.1", "port": stack.get_port("gateway"), "tls": False},
        device={"serial": device.serial, "secret": DEVICE_SECRET},
        modbus={**module.bridge_settings, "poll_interval_ms": 20},
    )
    with run_bridge_process(config_path) as process:
        client.wait_for_event("state", serial=device.serial, online=True)
        yield process

from contextlib import AsyncExitStack

import pytest

from dev.simulator import DeviceSimulator
from relaywatch.device_client import GatewayAddress, Timings
from tests.device_client.scripted_gateway import SECRET, SERIAL, run_in_background, serve_scripted_gateway


@pytest.fixture
async def gateway():
    async with serve_scripted_gateway() as gateway:
        yield gateway


@pytest.fixture
async def start_simulator(gateway):
    async with AsyncExitStack() as exit_stack:

        async def start_simulator(serial=SERIAL, outputs=0, wired_bus=None, **timing_overrides):
            timings = Timings(**{"initial_backoff_sec": 0.01, "max_backoff_sec": 0.05, **timing_overrides})
            address = GatewayAddress("127.0.0.1", gateway.port)
            simulator = DeviceSimulator(serial, SECRET, address, outputs=outputs, wired_bus=wired_bus, timings=timings)
            await exit_stack.enter_async_context(run_in_background(simulator.run()))
            return simulator

        yield start_simulator


@pytest.fixture
async def simulator(start_simulator):
    return await start_simulator()


@pytest.fixture
async def connection(gateway, simulator):
    """The simulator's connection, after the reports of its boot (seq 1) and of the welcome (seq 2)."""
    connection = await gateway.accept_device()
    await connection.receive_report(seq=2)
    await simulator.wait_until_synced()
    return connection

import asyncio
import logging
import signal
from contextlib import closing
from importlib.metadata import version

from relaywatch.bridge.config import BridgeConfig, ModbusConfig
from relaywatch.bridge.modbus_module import ModbusModule
from relaywatch.device_client import (
    DeviceClient,
    DeviceIdentity,
    GatewayAddress,
    NetworkSettings,
    Reading,
    Timings,
    UptimeClock,
    open_gateway_link,
    run_until_first_exit,
)

DRAIN_TIMEOUT_SEC = 3
DRAIN_POLL_INTERVAL_SEC = 0.02

logger = logging.getLogger(__name__)


async def run_bridge(config: BridgeConfig, gateway_address: GatewayAddress, timings: Timings) -> None:
    """Connect the module to the gateway until SIGTERM or SIGINT."""
    identity = DeviceIdentity(
        config.device.serial,
        config.device.secret,
        firmware=f"bridge {version('relaywatch')}",
        supports_wireless_setup=False,
        supports_wired_pair=False,
    )
    clock = UptimeClock()
    with closing(ModbusModule(config.modbus, clock)) as module:
        # The operating system manages the network, and `hello` has no netType for that.
        client = DeviceClient(
            identity, clock, module, lambda _: open_gateway_link(gateway_address), NetworkSettings("wifi"), timings
        )
        await run_until_first_exit(
            client.run(), _poll_module(client, config.modbus.poll_interval_ms / 1000), _wait_for_shutdown(client)
        )
    logger.info("stopped with %d unacknowledged reports", client.reports.unacknowledged_count)


async def read_module_once(config: ModbusConfig) -> Reading:
    with closing(ModbusModule(config, UptimeClock())) as module:
        return await module.read_channels()


async def _poll_module(client: DeviceClient, interval_sec: float) -> None:
    loop = asyncio.get_running_loop()
    while True:
        next_poll_time = loop.time() + interval_sec
        await client.channels.poll_channels()
        await asyncio.sleep(next_poll_time - loop.time())


async def _wait_for_shutdown(client: DeviceClient) -> None:
    """Return after a stop signal, once the buffered reports are acknowledged or cannot be delivered."""
    loop = asyncio.get_running_loop()
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        loop.add_signal_handler(signal_number, stop_requested.set)
    await stop_requested.wait()
    drain_deadline = loop.time() + DRAIN_TIMEOUT_SEC
    while client.is_connected and client.reports.unacknowledged_count and loop.time() < drain_deadline:
        await asyncio.sleep(DRAIN_POLL_INTERVAL_SEC)

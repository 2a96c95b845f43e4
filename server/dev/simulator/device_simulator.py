import asyncio

from dev.simulator.faults import CommandBehavior, FaultInjector, LinkState
from dev.simulator.hardware import SimulatedHardware, Transition
from dev.simulator.wired_bus import WiredBus
from relaywatch.device_client import (
    DeviceClient,
    DeviceIdentity,
    GatewayAddress,
    Link,
    NetworkSettings,
    Timings,
    run_until_first_exit,
)
from relaywatch.protocol import CHANNEL_COUNT, ConfigFrame, NetType, PartnerStateFrame, get_channel_value

FIRMWARE = "simulator 1.0.0"
PROTOCOL_TIMINGS = Timings()
WIRED_SEND_INTERVAL_SEC = 1
WIRED_DEADLINE_MS = 5000
SYNC_POLL_INTERVAL_SEC = 0.01


class DeviceSimulator:
    """A 16-channel module. Call its methods on the event loop that runs it; read its attributes from any thread."""

    def __init__(
        self,
        serial: str,
        secret: str,
        gateway_address: GatewayAddress,
        *,
        inputs: int = 0,
        outputs: int = 0,
        net_type: NetType = "wifi",
        wired_bus: WiredBus | None = None,
        timings: Timings = PROTOCOL_TIMINGS,
    ) -> None:
        self.serial = serial
        self.can_join_network = True
        self._identity = DeviceIdentity(serial, secret, FIRMWARE)
        self._gateway_address = gateway_address
        self._wired_bus = wired_bus or WiredBus()
        self._timings = timings
        self._faults = FaultInjector()
        self._boots: dict[str, tuple[SimulatedHardware, DeviceClient]] = {}
        self._rebooted = asyncio.Event()
        self._start_boot(inputs, outputs, NetworkSettings(net_type))
        self._publish_reading()

    @property
    def boot_id(self) -> str:
        return self._hardware.clock.boot_id

    @property
    def inputs(self) -> int:
        return self._hardware.reading.inputs

    @property
    def outputs(self) -> int:
        return self._hardware.reading.outputs

    @property
    def transitions(self) -> list[Transition]:
        return [transition for hardware, _ in list(self._boots.values()) for transition in hardware.transitions]

    @property
    def command_behavior(self) -> CommandBehavior:
        return self._faults.command_behavior

    @property
    def link_state(self) -> LinkState:
        return self._faults.link_state

    @property
    def config(self) -> ConfigFrame | None:
        return self._client.outputs.config

    @property
    def network(self) -> NetworkSettings:
        return self._client.network.confirmed_settings

    @property
    def is_connected(self) -> bool:
        return self._client.is_connected and self._faults.has_open_link

    @property
    def is_synced(self) -> bool:
        return self.is_connected and self._client.is_synced

    def is_acknowledged(self, transition: Transition) -> bool:
        """Return whether the gateway acknowledged the report that carried `transition`."""
        _, client = self._boots[transition.boot_id]
        return transition.seq <= client.reports.acknowledged_seq

    async def run(self) -> None:
        """Power the module until cancelled."""
        try:
            with self._wired_bus.attach_device(self.serial, self._receive_wired_inputs):
                while True:
                    self._rebooted.clear()
                    await run_until_first_exit(
                        self._client.run(), self._send_wired_inputs_periodically(), self._rebooted.wait()
                    )
        finally:
            self._faults.close_all_links()

    async def wait_until_synced(self, timeout_sec: float = 30) -> None:
        """Wait until the module is connected and the gateway has stored all its reports."""
        async with asyncio.timeout(timeout_sec):
            while not self.is_synced:
                await asyncio.sleep(SYNC_POLL_INTERVAL_SEC)

    def set_input(self, index: int, value: bool) -> None:
        self._hardware.set_channel("in", index, value, "local")
        self._publish_reading()

    def pulse_input(self, index: int, duration_sec: float) -> None:
        """Invert input `index` now, and restore it after `duration_sec`."""
        initial_value = get_channel_value(self.inputs, index)
        self.set_input(index, not initial_value)
        asyncio.get_running_loop().call_later(duration_sec, self.set_input, index, initial_value)

    def set_output(self, index: int, value: bool) -> None:
        """Switch an output at the module, without a command."""
        self._hardware.set_channel("out", index, value, "local")
        self._publish_reading()

    def set_command_behavior(self, behavior: CommandBehavior) -> None:
        """With "ignore" commands are discarded. With "holdAck" they switch, but their reports wait for "execute"."""
        self._faults.set_command_behavior(behavior)

    def set_link_state(self, state: LinkState) -> None:
        """With "down" the socket closes. With "silent" it stays open, and traffic both ways waits for "up"."""
        self._faults.set_link_state(state)

    def set_can_join_network(self, can_join_network: bool) -> None:
        """With False, the network of a `netConfig` frame is unreachable, so the module rolls back."""
        self.can_join_network = can_join_network

    def reboot(self) -> None:
        """Cycle the power: outputs go OFF and buffered reports are lost. Config and network settings persist."""
        self._hardware.is_powered = False
        self._rebooted.set()
        config = self.config
        self._start_boot(self.inputs, self.outputs, self.network)
        if config is not None:
            self._client.outputs.apply_config(config)
        for index in range(1, CHANNEL_COUNT + 1):
            self._hardware.set_channel("out", index, False, "reboot")
        self._publish_reading()

    def _start_boot(self, inputs: int, outputs: int, network_settings: NetworkSettings) -> None:
        self._hardware = SimulatedHardware(inputs, outputs, self._faults, self._get_next_seq)
        self._client = DeviceClient(
            self._identity, self._hardware.clock, self._hardware, self._open_link, network_settings, self._timings
        )
        self._boots[self.boot_id] = (self._hardware, self._client)

    async def _open_link(self, network_settings: NetworkSettings) -> Link:
        if network_settings != self.network and not self.can_join_network:
            raise ConnectionError(f"cannot join network {network_settings.ssid!r}")
        return await self._faults.open_link(self._gateway_address)

    def _get_next_seq(self) -> int:
        return self._client.reports.last_seq + 1

    def _publish_reading(self) -> None:
        self._client.channels.record_reading(self._hardware.reading)
        self._send_wired_inputs()

    def _get_wired_partner_serial(self) -> str | None:
        return self.config.partner_serial if self.config and self.config.mode == "wiredPair" else None

    def _send_wired_inputs(self) -> None:
        if partner_serial := self._get_wired_partner_serial():
            self._wired_bus.send_inputs(self.serial, partner_serial, self.inputs)

    async def _send_wired_inputs_periodically(self) -> None:
        while True:
            await asyncio.sleep(WIRED_SEND_INTERVAL_SEC)
            self._send_wired_inputs()

    def _receive_wired_inputs(self, sender_serial: str, inputs: int) -> None:
        if sender_serial == self._get_wired_partner_serial():
            deadline_uptime_ms = self._hardware.clock.get_uptime_ms() + WIRED_DEADLINE_MS
            self._client.outputs.enqueue_frame(PartnerStateFrame(inputs=inputs, deadline_uptime_ms=deadline_uptime_ms))

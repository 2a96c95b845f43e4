"""Decides which outputs to switch: commands, the partner's inputs and the link-loss state."""

import asyncio
from collections import deque
from uuid import UUID

from relaywatch.device_client.channel_io import OutputWrite, WriteCause
from relaywatch.device_client.channels import ChannelController
from relaywatch.device_client.clock import UptimeClock
from relaywatch.protocol import CommandFrame, ConfigFrame, PartnerStateFrame, get_channel_value

# The gateway resends only pending commands, and a device has at most one of those for each output.
CMD_ID_HISTORY_SIZE = 256
LINK_LOSS_CHECK_INTERVAL_MS = 5000

OutputFrame = CommandFrame | ConfigFrame | PartnerStateFrame


class OutputDriver:
    """Runs independently of any connection, so that link loss never interrupts a write."""

    def __init__(self, channels: ChannelController, clock: UptimeClock, partner_timeout_sec: float) -> None:
        self.config: ConfigFrame | None = None
        self._channels = channels
        self._clock = clock
        self._partner_timeout_ms = round(partner_timeout_sec * 1000)
        self._frames: asyncio.Queue[OutputFrame] = asyncio.Queue()
        self._cmd_id_history: deque[UUID] = deque(maxlen=CMD_ID_HISTORY_SIZE)
        self._link_loss_uptime_ms: int | None = None

    def enqueue_frame(self, frame: OutputFrame) -> None:
        """Queue `frame` for execution in arrival order. Deadlines bound the backlog: an expired state costs no I/O."""
        self._frames.put_nowait(frame)

    async def run(self) -> None:
        while True:
            match await self._wait_for_frame():
                case CommandFrame() as command:
                    await self._execute_command(command)
                case ConfigFrame() as config:
                    self.apply_config(config)
                case PartnerStateFrame() as partner_state:
                    await self._apply_partner_state(partner_state)
            if self._get_link_loss_delay_sec() == 0:
                await self._apply_link_loss_state()

    async def _wait_for_frame(self) -> OutputFrame | None:
        try:
            async with asyncio.timeout(self._get_link_loss_delay_sec()):
                return await self._frames.get()
        except TimeoutError:
            return None

    def _get_link_loss_delay_sec(self) -> float | None:
        """Return the time until driven outputs must go OFF, or None if they need not."""
        if self._link_loss_uptime_ms is None or self.config is None or self.config.link_loss_state == "hold":
            return None
        return max(0, self._link_loss_uptime_ms - self._clock.get_uptime_ms()) / 1000

    async def _execute_command(self, command: CommandFrame) -> None:
        # A duplicate needs no answer: the first acknowledgement is buffered until the gateway has stored it.
        if command.cmd_id in self._cmd_id_history:
            return
        self._cmd_id_history.append(command.cmd_id)
        await self._channels.switch_output(
            OutputWrite(command.output_index, command.value, command.deadline_uptime_ms, "command", command.cmd_id)
        )

    def apply_config(self, config: ConfigFrame) -> None:
        # The gateway repeats the config on each connection; a repetition must not postpone link loss.
        if _get_driven_outputs(config) != _get_driven_outputs(self.config):
            self._restart_partner_timeout()
        self.config = config

    async def _apply_partner_state(self, state: PartnerStateFrame) -> None:
        if _get_driven_outputs(self.config) and self._clock.get_uptime_ms() < state.deadline_uptime_ms:
            self._restart_partner_timeout()
            await self._drive_outputs(state.inputs, state.deadline_uptime_ms, "partner")

    def _restart_partner_timeout(self) -> None:
        self._link_loss_uptime_ms = self._clock.get_uptime_ms() + self._partner_timeout_ms

    async def _apply_link_loss_state(self) -> None:
        """Switch the driven outputs OFF, and check again later unless all of them already read OFF."""
        next_check_uptime_ms = self._clock.get_uptime_ms() + LINK_LOSS_CHECK_INTERVAL_MS
        were_outputs_off = await self._drive_outputs(0, next_check_uptime_ms, "linkLoss")
        self._link_loss_uptime_ms = None if were_outputs_off else next_check_uptime_ms

    async def _drive_outputs(self, partner_inputs: int, deadline_uptime_ms: int, cause: WriteCause) -> bool:
        """Write each driven output that differs from its input. Returns True if a fresh reading needed no write."""
        reading = await self._channels.poll_channels()
        if reading is None:
            return False
        writes = [
            OutputWrite(output_index, get_channel_value(partner_inputs, input_index), deadline_uptime_ms, cause)
            for output_index, input_index in _get_driven_outputs(self.config).items()
            if get_channel_value(partner_inputs, input_index) != get_channel_value(reading.outputs, output_index)
        ]
        # OFF before ON, so that outputs such as forward and reverse are never ON together.
        for write in sorted(writes, key=lambda write: write.value):
            await self._channels.switch_output(write)
        return not writes


def _get_driven_outputs(config: ConfigFrame | None) -> dict[int, int]:
    """Map the index of each driven output to the index of the partner input that drives it."""
    if config is None or config.mode not in ("netPair", "wiredPair"):
        return {}
    return {
        output_index: input_index
        for input_index, output_index in enumerate(config.partner_cross_map, start=1)
        if output_index is not None
    }

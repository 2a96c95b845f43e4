"""Maps the 16 inputs and outputs to a module's discrete inputs and coils."""

from collections.abc import Awaitable
from contextlib import suppress

from pymodbus.client import ModbusBaseClient
from pymodbus.pdu import ModbusPdu, PDUexception

from relaywatch.bridge.config import ModbusConfig
from relaywatch.bridge.modbus_connection import ModbusConnection, NoReplyError
from relaywatch.device_client import ChannelIoError, OutputWrite, Reading, UptimeClock
from relaywatch.protocol import get_channel_value, set_channel_value


class ModbusModule:
    """Implements ChannelIo with function codes 01, 02 and 05. Channels that the module lacks read OFF."""

    def __init__(self, config: ModbusConfig, clock: UptimeClock) -> None:
        self._config = config
        self._clock = clock
        self._connection = ModbusConnection(config)

    async def read_channels(self) -> Reading:
        # Inputs are read last because the reading is dated when it completes, and alarms depend on that time.
        outputs = await self._read_outputs() if self._config.output_count else 0
        inputs = await self._read_inputs() if self._config.input_count else 0
        return Reading(inputs=inputs, outputs=outputs)

    async def write_output(self, write: OutputWrite) -> None:
        if write.output_index > self._config.output_count:
            raise ChannelIoError("noSuchOutput", f"modbus.output_count is {self._config.output_count}")
        # A write without a reply is never repeated; the read-back tells whether it took effect.
        with suppress(NoReplyError):
            response = await self._connection.execute_request(lambda client: self._start_write(client, write))
            if response.isError():
                raise ChannelIoError("writeRejected", _describe_response(response))

    def close(self) -> None:
        self._connection.close()

    def _start_write(self, client: ModbusBaseClient, write: OutputWrite) -> Awaitable[ModbusPdu]:
        # The check runs after connecting, so that no wait separates it from the transmission.
        remaining_ms = write.deadline_uptime_ms - self._clock.get_uptime_ms()
        if remaining_ms <= self._config.timeout_ms:
            raise ChannelIoError("expired", f"deadline in {remaining_ms} ms, timeout_ms is {self._config.timeout_ms}")
        address = self._config.output_start_address + write.output_index - 1
        return client.write_coil(address, write.value, device_id=self._config.unit_id)

    async def _read_outputs(self) -> int:
        address, count = self._config.output_start_address, self._config.output_count
        response = await self._connection.execute_request(
            lambda client: client.read_coils(address, count=count, device_id=self._config.unit_id)
        )
        return _decode_mask(response, count, key_prefix="output")

    async def _read_inputs(self) -> int:
        address, count = self._config.input_start_address, self._config.input_count
        response = await self._connection.execute_request(
            lambda client: client.read_discrete_inputs(address, count=count, device_id=self._config.unit_id)
        )
        inputs = _decode_mask(response, count, key_prefix="input")
        for index in set(self._config.inverted_inputs):
            inputs = set_channel_value(inputs, index, not get_channel_value(inputs, index))
        return inputs


def _decode_mask(response: ModbusPdu, count: int, key_prefix: str) -> int:
    if response.isError() or len(response.bits) < count:
        keys = f"modbus.{key_prefix}_start_address and modbus.{key_prefix}_count"
        raise ChannelIoError("moduleUnreachable", f"{_describe_response(response)}; check {keys}")
    return sum(value << offset for offset, value in enumerate(response.bits[:count]))


def _describe_response(response: ModbusPdu) -> str:
    if isinstance(response, PDUexception):
        return f"the module answered with Modbus exception {int(response.exception_code)}"
    return f"the module answered with only {len(response.bits)} channels"

"""One Modbus connection, on which neither a request nor its reply outlives the timeout."""

import asyncio
import socket
import struct
import termios
from collections.abc import Awaitable, Callable

from pymodbus import FramerType, ModbusException
from pymodbus.client import AsyncModbusSerialClient, AsyncModbusTcpClient, ModbusBaseClient
from pymodbus.pdu import ModbusPdu

from relaywatch.bridge.config import ModbusConfig
from relaywatch.device_client import ChannelIoError

LATE_REPLY_WINDOW_SEC = 1
# RTU frames are separated by 3.5 characters of 11 bits, and by at least 1.75 ms.
FRAME_GAP_BITS = 3.5 * 11
MIN_FRAME_GAP_SEC = 0.00175
LINGER_ZERO_SECONDS = struct.pack("ii", 1, 0)

ModbusRequest = Callable[[ModbusBaseClient], Awaitable[ModbusPdu]]


class NoReplyError(ChannelIoError):
    """The request may or may not have reached the module."""


class ModbusConnection:
    def __init__(self, config: ModbusConfig) -> None:
        self._config = config
        self._endpoint = config.serial_port or f"{config.host}:{config.port}"
        self._client: ModbusBaseClient | None = None
        self._is_late_reply_possible = False

    async def execute_request(self, send_request: ModbusRequest) -> ModbusPdu:
        """Connect if necessary, then call `send_request` once. Raises ChannelIoError."""
        # pymodbus uses asyncio.wait_for, which on Python 3.11 loses a cancellation that coincides with a reply.
        # gather raises that cancellation regardless.
        [response] = await asyncio.gather(self._execute_request(send_request))
        return response

    def close(self) -> None:
        if self._client is not None:
            self._client.close()
            self._client = None

    async def _execute_request(self, send_request: ModbusRequest) -> ModbusPdu:
        try:
            client = self._client if self._client and self._client.connected else await self._connect_client()
            await self._wait_for_idle_line()
            return await send_request(client)
        except (ModbusException, OSError) as error:
            self.close()
            self._is_late_reply_possible = True
            message = f"no valid reply from unit {self._config.unit_id} at {self._endpoint}"
            raise NoReplyError("moduleUnreachable", message) from error

    async def _connect_client(self) -> ModbusBaseClient:
        self.close()
        self._client = client = _create_client(self._config)
        try:
            is_connected = await client.connect()
        except (termios.error, ValueError) as error:
            message = f"{self._endpoint} rejects modbus.baud_rate, modbus.parity or modbus.stop_bits: {error}"
            raise ChannelIoError("moduleUnreachable", message) from error
        if not is_connected:
            raise ChannelIoError("moduleUnreachable", f"cannot open {self._endpoint}")
        if client.ctx.transport and not self._config.serial_port:
            # After an ordinary close the kernel keeps retransmitting, and could deliver a write minutes late.
            tcp_socket = client.ctx.transport.get_extra_info("socket")
            tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, LINGER_ZERO_SECONDS)
        return client

    async def _wait_for_idle_line(self) -> None:
        if self._is_late_reply_possible and self._config.framing != "tcp":
            # RTU has no transaction id, and a serial line delivers a late reply to the reopened connection.
            # pymodbus discards what arrives while no request is outstanding.
            await asyncio.sleep(LATE_REPLY_WINDOW_SEC)
        elif self._config.serial_port:
            await asyncio.sleep(max(FRAME_GAP_BITS / self._config.baud_rate, MIN_FRAME_GAP_SEC))
        self._is_late_reply_possible = False


def _create_client(config: ModbusConfig) -> ModbusBaseClient:
    """Return a client that neither repeats a request nor reconnects by itself."""
    timeout_sec = config.timeout_ms / 1000
    if config.framing == "serial-rtu":
        return AsyncModbusSerialClient(
            config.serial_port,
            baudrate=config.baud_rate,
            parity=config.parity[0].upper(),
            stopbits=config.stop_bits,
            timeout=timeout_sec,
            retries=0,
            reconnect_delay=0,
        )
    framer = FramerType.SOCKET if config.framing == "tcp" else FramerType.RTU
    return AsyncModbusTcpClient(
        config.host, port=config.port, framer=framer, timeout=timeout_sec, retries=0, reconnect_delay=0
    )

import socket

import pytest

from relaywatch.bridge.config import ModbusConfig
from relaywatch.bridge.modbus_module import ModbusModule
from relaywatch.bridge.service import read_module_once
from relaywatch.device_client import ChannelIoError, OutputWrite, UptimeClock


async def test_write_timeout_resets_the_connection_so_that_tcp_stops_retransmitting():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        config = ModbusConfig(framing="tcp", host="127.0.0.1", port=listener.getsockname()[1])
        module = ModbusModule(config, UptimeClock())

        await module.write_output(OutputWrite(1, True, deadline_uptime_ms=60_000, cause="command"))

        with listener.accept()[0] as connection, connection.makefile("rb") as stream:
            connection.settimeout(30)
            with pytest.raises(ConnectionResetError):
                stream.read()


async def test_missing_serial_port_is_named(tmp_path):
    config = ModbusConfig(framing="serial-rtu", serial_port=str(tmp_path / "ttyUSB0"))

    with pytest.raises(ChannelIoError, match=r"cannot open .*ttyUSB0"):
        await read_module_once(config)

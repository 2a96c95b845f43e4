"""A Modbus I/O module for the bridge's tests and benchmark. libmodbus parses each request and builds each reply."""

import ctypes
import os
import select
import socket
import struct
import threading
import tty
from collections import Counter
from contextlib import ExitStack
from typing import Literal, Self

from dev.simulator.libmodbus import MAX_ADU_BYTES, ModbusMapping, libmodbus
from relaywatch.bridge.config import Framing
from relaywatch.protocol import CHANNEL_COUNT

READ_COILS = 1
READ_DISCRETE_INPUTS = 2
WRITE_SINGLE_COIL = 5
SERVER_DEVICE_FAILURE = 4
# None of these is the bridge's default, so an ignored setting fails a test.
UNIT_ID = 7
INPUT_START_ADDRESS = 100
OUTPUT_START_ADDRESS = 16
STOP_POLL_INTERVAL_SEC = 0.02

WriteBehavior = Literal["switch", "switchSlowly", "echoOnly", "reject", "loseRequest", "loseReply"]


class ModbusSimulator:
    """A context manager that serves a TCP port or a pseudo-terminal. `inputs[0]` and `coils[0]` are channel 1."""

    def __init__(self, framing: Framing, channel_count: int = CHANNEL_COUNT) -> None:
        self.inputs = bytearray(channel_count)
        self.coils = bytearray(channel_count)
        # By function code.
        self.request_counts: Counter[int] = Counter()
        self.is_dead = False
        self.write_behavior: WriteBehavior = "switch"
        # By function code: delays the next reply, which still carries the state at the time of its request.
        self.reply_delays_sec: dict[int, float] = {}
        # The [modbus] section of a bridge for this module.
        self.bridge_settings: dict[str, str | int] = {
            "framing": framing,
            "unit_id": UNIT_ID,
            "input_start_address": INPUT_START_ADDRESS,
            "input_count": channel_count,
            "output_start_address": OUTPUT_START_ADDRESS,
            "output_count": channel_count,
        }
        self._framing = framing
        self._coils_after_next_read: bytearray | None = None
        self._stop_requested = threading.Event()
        self._exit_stack = ExitStack()

    def __enter__(self) -> Self:
        if self._framing == "serial-rtu":
            thread = threading.Thread(target=self._serve_descriptor, args=(self._open_pseudo_terminal(),))
        else:
            listener = self._exit_stack.enter_context(socket.create_server(("127.0.0.1", 0)))
            self.bridge_settings |= {"host": "127.0.0.1", "port": listener.getsockname()[1]}
            thread = threading.Thread(target=self._accept_connections, args=(listener,))
        thread.start()
        self._exit_stack.callback(thread.join)
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._stop_requested.set()
        self._exit_stack.close()

    def _open_pseudo_terminal(self) -> int:
        module_descriptor, bridge_descriptor = os.openpty()
        self._exit_stack.callback(os.close, module_descriptor)
        # Keeping the bridge's end open lets the bridge close and reopen it, like a real port.
        self._exit_stack.callback(os.close, bridge_descriptor)
        tty.setraw(bridge_descriptor)
        self.bridge_settings["serial_port"] = os.ttyname(bridge_descriptor)
        return module_descriptor

    def _wait_until_readable(self, descriptor: int) -> bool:
        """Return False if the simulator stops first."""
        while not self._stop_requested.is_set():
            if select.select([descriptor], [], [], STOP_POLL_INTERVAL_SEC)[0]:
                return True
        return False

    def _accept_connections(self, listener: socket.socket) -> None:
        with ExitStack() as connections:
            while self._wait_until_readable(listener.fileno()):
                connection = connections.enter_context(listener.accept()[0])
                thread = threading.Thread(target=self._serve_descriptor, args=(connection.fileno(),))
                thread.start()
                connections.callback(thread.join)

    def _serve_descriptor(self, descriptor: int) -> None:
        context = self._create_context()
        libmodbus.modbus_set_socket(context, descriptor)
        buffer = ctypes.create_string_buffer(MAX_ADU_BYTES)
        while self._wait_until_readable(descriptor):
            length = libmodbus.modbus_receive(context, buffer)
            if length > 0 and not self.is_dead:
                self._handle_request(context, buffer.raw[:length])
            elif length < 0 and self._framing != "serial-rtu":
                break
        libmodbus.modbus_free(context)

    def _create_context(self) -> int:
        # The context never connects by itself, so only the framing of its constructor matters.
        if self._framing == "tcp":
            context: int = libmodbus.modbus_new_tcp(None, 0)
        else:
            context = libmodbus.modbus_new_rtu(os.devnull.encode(), 9600, b"N", 8, 1)
        libmodbus.modbus_set_slave(context, UNIT_ID)
        return context

    def _handle_request(self, context: int, adu: bytes) -> None:
        function_code, address, value = struct.unpack_from(">BHH", adu, libmodbus.modbus_get_header_length(context))
        inputs, coils = self.inputs.copy(), self.coils.copy()
        self.request_counts[function_code] += 1
        self._stop_requested.wait(self.reply_delays_sec.pop(function_code, 0))
        if function_code == WRITE_SINGLE_COIL:
            self._handle_write(context, adu, address - OUTPUT_START_ADDRESS, bool(value))
            return
        _send_reply(context, adu, inputs, coils)
        if self._coils_after_next_read is not None:
            self.coils, self._coils_after_next_read = self._coils_after_next_read, None

    def _handle_write(self, context: int, adu: bytes, coil_offset: int, value: bool) -> None:
        match self.write_behavior:
            case "switch":
                _send_reply(context, adu, self.inputs, self.coils)
            case "switchSlowly":
                self._coils_after_next_read = self.coils.copy()
                _send_reply(context, adu, self.inputs, self._coils_after_next_read)
            case "echoOnly":
                _send_reply(context, adu, self.inputs, self.coils.copy())
            case "reject":
                libmodbus.modbus_reply_exception(context, adu, SERVER_DEVICE_FAILURE)
            case "loseReply":
                self.coils[coil_offset] = value


def _send_reply(context: int, adu: bytes, inputs: bytearray, coils: bytearray) -> None:
    """Let libmodbus execute the request on `inputs` and `coils`, and answer it."""
    mapping = ModbusMapping(
        nb_bits=len(coils),
        start_bits=OUTPUT_START_ADDRESS,
        tab_bits=(ctypes.c_uint8 * len(coils)).from_buffer(coils),
        nb_input_bits=len(inputs),
        start_input_bits=INPUT_START_ADDRESS,
        tab_input_bits=(ctypes.c_uint8 * len(inputs)).from_buffer(inputs),
    )
    libmodbus.modbus_reply(context, adu, len(adu), mapping)

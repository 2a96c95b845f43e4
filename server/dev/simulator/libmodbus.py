"""ctypes declarations for the server side of libmodbus 3.1, a Modbus implementation independent of pymodbus."""

import ctypes
from ctypes import POINTER, c_char, c_char_p, c_int, c_uint, c_uint8, c_void_p
from ctypes.util import find_library

MAX_ADU_BYTES = 260


class ModbusMapping(ctypes.Structure):
    """modbus_mapping_t. Each coil and discrete input is one byte."""

    _fields_ = (
        ("nb_bits", c_int),
        ("start_bits", c_int),
        ("nb_input_bits", c_int),
        ("start_input_bits", c_int),
        ("nb_input_registers", c_int),
        ("start_input_registers", c_int),
        ("nb_registers", c_int),
        ("start_registers", c_int),
        ("tab_bits", POINTER(c_uint8)),
        ("tab_input_bits", POINTER(c_uint8)),
        ("tab_input_registers", c_void_p),
        ("tab_registers", c_void_p),
    )


_library_path = find_library("modbus")
if _library_path is None:
    raise ImportError("libmodbus is not installed; its Debian package is libmodbus-dev")

libmodbus = ctypes.CDLL(_library_path)
libmodbus.modbus_new_tcp.argtypes = (c_char_p, c_int)
libmodbus.modbus_new_tcp.restype = c_void_p
libmodbus.modbus_new_rtu.argtypes = (c_char_p, c_int, c_char, c_int, c_int)
libmodbus.modbus_new_rtu.restype = c_void_p
libmodbus.modbus_free.argtypes = (c_void_p,)
libmodbus.modbus_set_slave.argtypes = (c_void_p, c_int)
libmodbus.modbus_set_socket.argtypes = (c_void_p, c_int)
libmodbus.modbus_get_header_length.argtypes = (c_void_p,)
libmodbus.modbus_receive.argtypes = (c_void_p, c_char_p)
libmodbus.modbus_reply.argtypes = (c_void_p, c_char_p, c_int, POINTER(ModbusMapping))
libmodbus.modbus_reply_exception.argtypes = (c_void_p, c_char_p, c_uint)

from contextlib import ExitStack, closing

import pytest

from tests.gateway.raw_device import RawDevice


@pytest.fixture
def open_socket(stack):
    """Connect to the gateway without sending anything."""
    with ExitStack() as raw_devices:

        def open_raw_device(device, port=None, tls_context=None):
            raw_device = RawDevice(device.serial, port or stack.get_port("gateway"), tls_context)
            return raw_devices.enter_context(closing(raw_device))

        yield open_raw_device


@pytest.fixture
def connect_device(open_socket):
    """Connect, authenticate, and receive `welcome` and `config`."""

    def connect(device, port=None, tls_context=None, **hello_fields):
        raw_device = open_socket(device, port, tls_context)
        raw_device.send_hello(**hello_fields)
        raw_device.wait_for_frame("config")
        return raw_device

    return connect

import secrets
import socket

LOOPBACK_HOST = "127.0.0.1"
# Below the ephemeral range, so that no outgoing connection takes a port while its process is starting or down.
PORT_RANGE = range(20_000, 32_000)

_returned_ports: set[int] = set()


def is_port_free(port: int) -> bool:
    try:
        socket.create_server((LOOPBACK_HOST, port)).close()
    except OSError:
        return False
    return True


def find_free_port() -> int:
    """Return a port that is free now and that no earlier call returned."""
    while True:
        port = secrets.choice(PORT_RANGE)
        if port not in _returned_ports and is_port_free(port):
            _returned_ports.add(port)
            return port

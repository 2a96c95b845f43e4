import socket

import pytest

from dev.ports import LOOPBACK_HOST
from dev.tcp_proxy import TcpProxy
from dev.waiting import DEFAULT_TIMEOUT_SEC


@pytest.fixture
def connection():
    """A proxy, and the client and server ends of one connection through it."""
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        TcpProxy(listener.getsockname()[1]) as proxy,
        socket.create_connection((LOOPBACK_HOST, proxy.port)) as client,
        listener.accept()[0] as server,
    ):
        client.sendall(b"hello")
        receive_bytes(server)
        yield proxy, client, server


def receive_bytes(receiver, timeout_sec=DEFAULT_TIMEOUT_SEC):
    receiver.settimeout(timeout_sec)
    return receiver.recv(100)


def test_held_bytes_arrive_only_after_release(connection):
    proxy, client, server = connection
    proxy.hold()
    client.sendall(b"command")
    with pytest.raises(TimeoutError):
        receive_bytes(server, timeout_sec=0.1)

    proxy.release()

    assert receive_bytes(server) == b"command"


def test_holding_one_direction_leaves_the_other_open(connection):
    proxy, client, server = connection
    proxy.hold("toServer")

    server.sendall(b"state")

    assert receive_bytes(client) == b"state"


def test_cut_discards_held_bytes(connection):
    proxy, client, server = connection
    proxy.hold()
    client.sendall(b"command")

    proxy.cut()
    proxy.release()

    assert receive_bytes(server) == b""

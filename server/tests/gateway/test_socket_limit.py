from relaywatch.gateway.server import TOO_MANY_CONNECTIONS, SocketLimit
from tests.gateway.fake_frame_socket import FakeFrameSocket


def add_socket(socket_limit):
    frame_socket = FakeFrameSocket()
    socket_limit.add_socket(frame_socket)
    return frame_socket


def test_socket_past_the_limit_closes_the_oldest():
    socket_limit = SocketLimit(max_socket_count=2)

    sockets = [add_socket(socket_limit) for _ in range(3)]

    assert [frame_socket.is_open for frame_socket in sockets] == [False, True, True]
    assert sockets[0].frames == [TOO_MANY_CONNECTIONS]


def test_removed_socket_no_longer_counts():
    socket_limit = SocketLimit(max_socket_count=1)
    removed_socket = add_socket(socket_limit)
    socket_limit.remove_socket(removed_socket)

    add_socket(socket_limit)

    assert removed_socket.is_open

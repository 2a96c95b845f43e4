import socket
from concurrent.futures import ThreadPoolExecutor

from dev.ports import LOOPBACK_HOST
from relaywatch.realtime.transport import Transport


def test_data_larger_than_the_send_buffer_arrives_whole():
    expected_data = bytes(range(251)) * 4000
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        socket.create_connection(listener.getsockname(), timeout=10) as client_socket,
        listener.accept()[0] as server_socket,
        client_socket.makefile("rb") as stream,
        ThreadPoolExecutor() as executor,
    ):
        server_socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, 64 * 1024)

        executor.submit(Transport(server_socket).sendall, expected_data)

        assert stream.read(len(expected_data)) == expected_data

"""The gateway's TLS settings and handshakes."""

import os
import signal
import socket
import ssl
import sys
from contextlib import suppress

import pytest
import trustme

from dev.local_stack import LocalStack
from dev.ports import LOOPBACK_HOST
from relaywatch.config import get_settings
from relaywatch.gateway.listening import create_listening_socket, create_tls_context
from tests.gateway.history import list_events


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_stack(stack, certificate_authority):
    with certificate_authority.issue_cert(LOOPBACK_HOST).private_key_and_cert_chain_pem.tempfile() as path:
        environment = {"GATEWAY_TLS_CERT": path, "GATEWAY_TLS_KEY": path}
        with LocalStack(stack.database_url, environment=environment) as tls_stack:
            tls_stack.start("gateway")
            yield tls_stack


@pytest.fixture
def tls_port(tls_stack):
    return tls_stack.get_port("gateway")


def test_reports_are_stored_over_tls(device, connect_device, tls_port, certificate_authority):
    tls_context = ssl.create_default_context()
    certificate_authority.configure_trust(tls_context)
    raw_device = connect_device(device, tls_port, tls_context)

    raw_device.send_frames(*[raw_device.build_report(inputs=seq % 2) for seq in range(1, 1001)])

    raw_device.wait_until_acknowledged()
    assert len(list_events(device, "input")) == 1000


def test_tls_port_closes_a_plain_connection(device, open_socket, tls_port):
    raw_device = open_socket(device, tls_port)

    raw_device.send_hello()

    assert raw_device.receive_frame() is None


def create_client_hello():
    outgoing = ssl.MemoryBIO()
    with suppress(ssl.SSLWantReadError):
        ssl.create_default_context().wrap_bio(ssl.MemoryBIO(), outgoing, server_hostname=LOOPBACK_HOST).do_handshake()
    return outgoing.read()


@pytest.mark.skipif(sys.platform != "linux", reason="TCP_INFO is specific to Linux")
def test_socket_that_was_closed_in_the_backlog_gets_no_handshake(device, open_socket, tls_stack, tls_port):
    os.kill(tls_stack.get_pid("gateway"), signal.SIGSTOP)
    raw_device = open_socket(device, tls_port)
    raw_device.socket.sendall(create_client_hello())
    raw_device.socket.shutdown(socket.SHUT_WR)

    os.kill(tls_stack.get_pid("gateway"), signal.SIGCONT)

    assert raw_device.receive_frame() is None


def test_public_address_without_tls_stops_start_up(app):
    settings = get_settings().model_copy(update={"gateway_host": "0.0.0.0", "gateway_port": 0})

    with pytest.raises(SystemExit, match="GATEWAY_TLS_CERT and GATEWAY_TLS_KEY are required"):
        create_listening_socket(settings)


@pytest.mark.parametrize(
    ("setting_names", "expected_message"),
    [(["gateway_tls_cert"], "must be set together"), (["gateway_tls_cert", "gateway_tls_key"], "cannot be loaded")],
)
def test_unusable_tls_settings_stop_start_up(app, tmp_path, setting_names, expected_message):
    settings = get_settings().model_copy(update=dict.fromkeys(setting_names, tmp_path / "missing.pem"))

    with pytest.raises(SystemExit, match=expected_message):
        create_tls_context(settings)

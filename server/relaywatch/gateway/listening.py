"""The listening socket and its TLS settings."""

import ipaddress
import logging
import socket
import ssl
from contextlib import closing

import gevent
from gevent.server import StreamServer

from relaywatch.config import Settings
from relaywatch.gateway.clocks import DatabaseClock
from relaywatch.gateway.server import SocketHandler

logger = logging.getLogger(__name__)

LISTEN_BACKLOG = 1024
# With gevent's 100, the TLS handshakes of a mass reconnect would delay each database round trip until they time out.
MAX_ACCEPTS_PER_LOOP_ITERATION = 4
DATABASE_TIMEOUT_SEC = 10
CHECK_INTERVAL_SEC = 0.25


def accept_devices(settings: Settings, handler: SocketHandler, clock: DatabaseClock) -> None:
    """Listen only while PostgreSQL answers, so that devices move on to a gateway that can store their reports."""
    while True:
        with closing(StreamServer(create_listening_socket(settings), handler.handle_socket)) as server:
            server.max_accept = MAX_ACCEPTS_PER_LOOP_ITERATION
            server.start()
            logger.info("Listening on %s:%d", settings.gateway_host, server.server_port)
            while clock.age_sec < DATABASE_TIMEOUT_SEC:
                gevent.sleep(CHECK_INTERVAL_SEC)
        logger.warning("Not listening: PostgreSQL has not answered for %d s", DATABASE_TIMEOUT_SEC)
        while clock.age_sec >= DATABASE_TIMEOUT_SEC:
            gevent.sleep(CHECK_INTERVAL_SEC)


def create_tls_context(settings: Settings) -> ssl.SSLContext | None:
    if settings.gateway_tls_cert is None and settings.gateway_tls_key is None:
        return None
    if settings.gateway_tls_cert is None or settings.gateway_tls_key is None:
        raise SystemExit("GATEWAY_TLS_CERT and GATEWAY_TLS_KEY must be set together")
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    try:
        tls_context.load_cert_chain(settings.gateway_tls_cert, settings.gateway_tls_key)
    except OSError as error:
        raise SystemExit(f"GATEWAY_TLS_CERT and GATEWAY_TLS_KEY cannot be loaded: {error}") from None
    return tls_context


def create_listening_socket(settings: Settings) -> socket.socket:
    """With SO_REUSEPORT, the kernel spreads devices over all gateways that listen on the port."""
    host, port = settings.gateway_host, settings.gateway_port
    try:
        family, _, _, _, address = socket.getaddrinfo(host, port, type=socket.SOCK_STREAM)[0]
        if settings.gateway_tls_cert is None and not ipaddress.ip_address(address[0]).is_loopback:
            raise SystemExit(f"GATEWAY_TLS_CERT and GATEWAY_TLS_KEY are required: GATEWAY_HOST {host} is not loopback")
        return socket.create_server(address, family=family, backlog=LISTEN_BACKLOG, reuse_port=True)
    except OSError as error:
        raise SystemExit(f"Cannot listen on GATEWAY_HOST {host}, GATEWAY_PORT {port}: {error}") from None

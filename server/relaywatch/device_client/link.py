"""A framed TCP connection to the gateway."""

import asyncio
import ssl
from dataclasses import dataclass
from typing import Protocol

from relaywatch.protocol import MAX_FRAME_BYTES, DeviceFrame, ServerFrame, encode_frame, parse_server_frame

CONNECT_TIMEOUT_SEC = 10


@dataclass(frozen=True)
class GatewayAddress:
    host: str
    port: int
    tls_context: ssl.SSLContext | None = None


class Link(Protocol):
    """Sending and receiving raise OSError when the connection ends."""

    async def send_frame(self, frame: DeviceFrame) -> None: ...

    async def receive_frame(self) -> ServerFrame:
        """Return the next frame. After a FrameError the link is still usable."""

    def close(self) -> None: ...


class _StreamLink:
    def __init__(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        self._reader = reader
        self._writer = writer

    async def send_frame(self, frame: DeviceFrame) -> None:
        self._writer.write(encode_frame(frame))
        await self._writer.drain()

    async def receive_frame(self) -> ServerFrame:
        try:
            line = await self._reader.readuntil(b"\n")
        except asyncio.IncompleteReadError:
            raise ConnectionError("the gateway closed the connection") from None
        except asyncio.LimitOverrunError:
            raise ConnectionError(f"the gateway sent a line over {MAX_FRAME_BYTES} bytes") from None
        return parse_server_frame(line)

    def close(self) -> None:
        # A graceful close would wait for a peer that may be gone. Unsent reports stay in the report buffer.
        self._writer.transport.abort()


async def open_gateway_link(address: GatewayAddress) -> Link:
    async with asyncio.timeout(CONNECT_TIMEOUT_SEC):
        reader, writer = await asyncio.open_connection(
            address.host, address.port, ssl=address.tls_context, limit=MAX_FRAME_BYTES
        )
    return _StreamLink(reader, writer)

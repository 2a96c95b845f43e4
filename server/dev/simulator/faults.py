"""Faults injected between the device client and its socket."""

import asyncio
from collections.abc import Callable
from typing import Literal

from relaywatch.device_client import GatewayAddress, Link, open_gateway_link
from relaywatch.protocol import CommandFrame, DeviceFrame, ReportFrame, ServerFrame

CommandBehavior = Literal["execute", "ignore", "holdAck", "fail"]
LinkState = Literal["up", "down", "silent"]


class FaultInjector:
    """The fault settings of one simulator, applied to each link that it opens."""

    def __init__(self) -> None:
        self.command_behavior: CommandBehavior = "execute"
        self.link_state: LinkState = "up"
        self._changed = asyncio.Event()
        self._open_links: set[Link] = set()
        self._abandoned_links: set[Link] = set()

    @property
    def has_open_link(self) -> bool:
        return bool(self._open_links)

    def set_command_behavior(self, behavior: CommandBehavior) -> None:
        self.command_behavior = behavior
        self._changed.set()

    def set_link_state(self, state: LinkState) -> None:
        self.link_state = state
        self._changed.set()
        if state == "down":
            self.close_all_links()
        elif state == "up":
            self._close_links(self._abandoned_links)

    async def wait_until(self, predicate: Callable[[], bool]) -> None:
        while not predicate():
            self._changed.clear()
            await self._changed.wait()

    async def open_link(self, address: GatewayAddress) -> Link:
        await self.wait_until(lambda: self.link_state == "up")
        link = await open_gateway_link(address)
        self._open_links.add(link)
        if self.link_state == "down":
            self.close_all_links()
        return _FaultyLink(link, self)

    def release_link(self, link: Link) -> None:
        """Close `link`. While the link is silent the gateway must not see that, so the close is deferred."""
        self._abandoned_links.add(link)
        if self.link_state != "silent":
            self._close_links({link})

    def close_all_links(self) -> None:
        self._close_links(self._open_links)

    def _close_links(self, links: set[Link]) -> None:
        for link in links & self._open_links:
            link.close()
        self._open_links, self._abandoned_links = self._open_links - links, self._abandoned_links - links


class _FaultyLink:
    def __init__(self, link: Link, faults: FaultInjector) -> None:
        self._link = link
        self._faults = faults

    async def send_frame(self, frame: DeviceFrame) -> None:
        await self._faults.wait_until(lambda: not self._is_held(frame))
        await self._link.send_frame(frame)

    async def receive_frame(self) -> ServerFrame:
        while True:
            frame = await self._link.receive_frame()
            await self._faults.wait_until(lambda: self._faults.link_state != "silent")
            if not (isinstance(frame, CommandFrame) and self._faults.command_behavior == "ignore"):
                return frame

    def close(self) -> None:
        self._faults.release_link(self._link)

    def _is_held(self, frame: DeviceFrame) -> bool:
        is_command_ack = isinstance(frame, ReportFrame) and frame.cmd_id is not None
        return self._faults.link_state == "silent" or (is_command_ack and self._faults.command_behavior == "holdAck")

from collections.abc import Callable, Iterator
from contextlib import contextmanager

# Called with the sender's serial and its input mask.
InputsReceiver = Callable[[str, int], None]


class WiredBus:
    """A serial cable between simulators on one event loop. It involves no server."""

    def __init__(self) -> None:
        self._receivers: dict[str, InputsReceiver] = {}

    @contextmanager
    def attach_device(self, serial: str, receive_inputs: InputsReceiver) -> Iterator[None]:
        self._receivers[serial] = receive_inputs
        try:
            yield
        finally:
            del self._receivers[serial]

    def send_inputs(self, sender_serial: str, receiver_serial: str, inputs: int) -> None:
        if receive_inputs := self._receivers.get(receiver_serial):
            receive_inputs(sender_serial, inputs)

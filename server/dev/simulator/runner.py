import asyncio
import threading
from collections.abc import Callable, Coroutine
from contextlib import suppress
from typing import ParamSpec, Self, TypeVar

from dev.simulator.device_simulator import DeviceSimulator

_Parameters = ParamSpec("_Parameters")
_Result = TypeVar("_Result")


class SimulatorRunner:
    """A context manager that runs simulators on one background event loop, for synchronous callers."""

    def __init__(self) -> None:
        self._loop = asyncio.new_event_loop()
        self._thread = threading.Thread(target=self._loop.run_forever, name="simulators", daemon=True)
        self._tasks: dict[DeviceSimulator, asyncio.Task[None]] = {}

    def __enter__(self) -> Self:
        self._thread.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        for simulator in list(self._tasks):
            self.stop_simulator(simulator)
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()

    def start_simulator(self, simulator: DeviceSimulator) -> None:
        self._tasks[simulator] = self.call(lambda: asyncio.create_task(simulator.run()))

    def stop_simulator(self, simulator: DeviceSimulator) -> None:
        """Power `simulator` off. Re-raises the exception that ended it earlier, if any."""
        self._run_coroutine(cancel_task(self._tasks.pop(simulator)))

    def wait_until_synced(self, simulator: DeviceSimulator, timeout_sec: float = 30) -> None:
        self._run_coroutine(simulator.wait_until_synced(timeout_sec))

    def call(
        self, function: Callable[_Parameters, _Result], *args: _Parameters.args, **kwargs: _Parameters.kwargs
    ) -> _Result:
        """Call `function` on the event loop and return its result."""

        async def call_function() -> _Result:
            return function(*args, **kwargs)

        return self._run_coroutine(call_function())

    def _run_coroutine(self, coroutine: Coroutine[None, None, _Result]) -> _Result:
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()


async def cancel_task(task: asyncio.Task[None]) -> None:
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task

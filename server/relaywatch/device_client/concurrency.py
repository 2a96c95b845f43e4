import asyncio
from collections.abc import Coroutine


async def run_until_first_exit(*coroutines: Coroutine[None, None, object]) -> None:
    """Run `coroutines` until one returns or raises, then cancel the others.

    Before Python 3.13, asyncio.TaskGroup loses a cancellation that coincides with a task's exception.
    """
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in finished_tasks:
            task.result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

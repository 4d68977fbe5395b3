"""Runs independent imaging steps in parallel. OpenCV and NumPy release the GIL."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

FirstResult = TypeVar("FirstResult")
SecondResult = TypeVar("SecondResult")


def run_concurrent_steps(
    first_step: Callable[[], FirstResult], second_step: Callable[[], SecondResult]
) -> tuple[FirstResult, SecondResult]:
    """Run `first_step` on the calling thread and `second_step` on a new one, and wait for both."""
    with ThreadPoolExecutor(1, "imaging") as executor:
        second_future = executor.submit(second_step)
        return first_step(), second_future.result()

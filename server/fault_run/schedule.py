"""The seeded order, overlap and duration of the faults."""

import itertools
from collections.abc import Iterator
from random import Random
from typing import NamedTuple

from fault_run.faults import LONG_FAULT_GROUPS, SHORT_FAULTS, Fault

MAX_FAULTS_PER_ROUND = 4
MAX_START_DELAY_SEC = 1.5
SHORT_DURATION_RANGE_SEC = (1, 3)
LONG_DURATION_SEC = 75


class ScheduledFault(NamedTuple):
    fault: Fault
    start_delay_sec: float
    duration_sec: float
    # Faults run in threads, so each needs its own generator to be reproducible.
    seed: float


# Faults that overlap.
Round = list[ScheduledFault]


def build_schedule(fault_count: int, random: Random) -> list[Round]:
    rounds = generate_rounds(random)
    schedule: list[Round] = []
    while (remaining_count := fault_count - sum(map(len, schedule))) > 0:
        schedule.append(next(rounds)[:remaining_count])
    return schedule


def generate_rounds(random: Random) -> Iterator[Round]:
    """Repeat: every short fault, one group of long faults, and every short fault again."""
    for long_faults in itertools.cycle(LONG_FAULT_GROUPS):
        yield from generate_short_rounds(random)
        yield [ScheduledFault(fault, 0, LONG_DURATION_SEC, random.random()) for fault in long_faults]
        yield from generate_short_rounds(random)


def generate_short_rounds(random: Random) -> Iterator[Round]:
    remaining_faults = random.sample(SHORT_FAULTS, len(SHORT_FAULTS))
    while remaining_faults:
        faults = list({fault.target: fault for fault in remaining_faults}.values())[:MAX_FAULTS_PER_ROUND]
        remaining_faults = [fault for fault in remaining_faults if fault not in faults]
        yield [schedule_short_fault(fault, random) for fault in faults]


def schedule_short_fault(fault: Fault, random: Random) -> ScheduledFault:
    start_delay_sec = random.uniform(0, MAX_START_DELAY_SEC)
    return ScheduledFault(fault, start_delay_sec, random.uniform(*SHORT_DURATION_RANGE_SEC), random.random())

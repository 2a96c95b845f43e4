"""One run: inject the scheduled faults under the workload, let the server catch up, and check."""

import time
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from functools import partial
from pathlib import Path
from random import Random

import requests

from dev.api_client import ApiClient
from dev.waiting import wait_until
from fault_run.checker import check_device
from fault_run.checker.evidence import DeviceEvidence, Violation
from fault_run.collection import collect_evidence
from fault_run.faults import Injection
from fault_run.schedule import Round, ScheduledFault, build_schedule
from fault_run.summary import print_coverage, print_dating_error, print_violations
from fault_run.system import RECOVERY_TIMEOUT_SEC, System, start_system
from fault_run.workload import run_workload

# Covers a flood summary (60 s), and the backoff of a notification after the longest failure of its sink (128 s).
CATCH_UP_TIMEOUT_SEC = 150
CHECK_INTERVAL_SEC = 2


def run_faults(fault_count: int, device_count: int, seed: int, log_directory: Path | None) -> bool:
    """Return whether all guarantees held."""
    start_time = time.monotonic()
    random = Random(seed)
    schedule = build_schedule(fault_count, random)
    with start_system(device_count, log_directory) as system:
        with run_workload(system, random):
            for fault_round in schedule:
                run_round(system, fault_round)
        evidence, violations = check_until_consistent(system)
    print_coverage(evidence)
    if violations:
        print_violations(violations)
    else:
        print_dating_error(evidence)
    print(
        f"{fault_count} faults, {device_count} devices, seed {seed}, {time.monotonic() - start_time:.0f} s:"
        f" {len(violations)} violations"
    )
    return not violations


def run_round(system: System, fault_round: Round) -> None:
    descriptions = [f"{item.fault.name} ({item.duration_sec:.1f} s)" for item in fault_round]
    print(f"{datetime.now(UTC):%H:%M:%S} {', '.join(descriptions)}", flush=True)
    with ThreadPoolExecutor(len(fault_round)) as executor:
        list(executor.map(partial(inject_fault, system), fault_round))
    system.wait_for_recovery()


def inject_fault(system: System, scheduled_fault: ScheduledFault) -> None:
    time.sleep(scheduled_fault.start_delay_sec)
    scheduled_fault.fault.inject(Injection(system, Random(scheduled_fault.seed), scheduled_fault.duration_sec))


def check_until_consistent(system: System) -> tuple[list[DeviceEvidence], list[Violation]]:
    """Repeat the check while retries can still complete, so that the result does not depend on the machine's speed."""
    deadline = time.monotonic() + CATCH_UP_TIMEOUT_SEC
    while True:
        is_last_check = time.monotonic() > deadline
        evidence = wait_until(partial(try_collect_evidence, system), RECOVERY_TIMEOUT_SEC)
        violations = [violation for device in evidence for violation in check_device(device)]
        if is_last_check or not violations:
            return evidence, violations
        time.sleep(CHECK_INTERVAL_SEC)


def try_collect_evidence(system: System) -> list[DeviceEvidence] | None:
    """Return None while `/health` reports a stalled loop or a request fails."""
    try:
        with ApiClient(system.stack.get_url()) as client:
            client.get("/health")
        return collect_evidence(system)
    except requests.RequestException as error:
        print(f"Waiting for the server: {error}", flush=True)
        time.sleep(CHECK_INTERVAL_SEC)
        return None

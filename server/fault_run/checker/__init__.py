"""Judges a run from its evidence alone. It imports only the standard library, so it shares no bug with the product."""

from collections.abc import Iterator

from fault_run.checker.alarms import check_input_alarms, check_offline_alarms
from fault_run.checker.commands import check_command_results, check_switching
from fault_run.checker.evidence import DeviceEvidence, Violation
from fault_run.checker.history import HistoryMismatchError, check_times, match_history
from fault_run.checker.notifications import check_notifications
from fault_run.checker.phones import check_phones


def check_device(device: DeviceEvidence) -> Iterator[Violation]:
    yield from check_switching(device)
    yield from check_command_results(device)
    yield from check_offline_alarms(device)
    yield from check_notifications(device)
    try:
        stored_edges = match_history(device)
    except HistoryMismatchError as error:
        yield Violation("lost or duplicated change", device.serial, str(error))
    else:
        yield from check_times(device, stored_edges)
        yield from check_input_alarms(device, stored_edges)
        yield from check_phones(device, stored_edges)

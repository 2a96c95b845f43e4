from random import Random

from fault_run.faults import LONG_FAULT_GROUPS, SHORT_FAULTS
from fault_run.schedule import build_schedule


def list_scheduled_faults(fault_count):
    return [item for fault_round in build_schedule(fault_count, Random(1)) for item in fault_round]


def test_seed_decides_the_schedule():
    assert build_schedule(50, Random(1)) == build_schedule(50, Random(1)) != build_schedule(50, Random(2))


def test_schedule_has_the_requested_fault_count():
    assert len(list_scheduled_faults(7)) == 7


def test_short_run_has_each_short_fault_once():
    assert {item.fault for item in list_scheduled_faults(len(SHORT_FAULTS))} == set(SHORT_FAULTS)


def test_200_faults_include_each_long_outage():
    long_faults = {item.fault for item in list_scheduled_faults(200) if item.duration_sec > 60}

    assert long_faults == {fault for group in LONG_FAULT_GROUPS for fault in group}


def test_faults_with_one_target_never_overlap():
    for fault_round in build_schedule(200, Random(1)):
        assert len({item.fault.target for item in fault_round}) == len(fault_round)

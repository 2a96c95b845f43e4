from fault_run.checker.evidence import PhoneConnection
from tests.fault_run.evidence_builders import build_edge, build_input_event, format_time, get_time, list_violation_kinds

CHANGES = [(10, True), (50, False), (90, True)]
EVENTS = {second: build_input_event(second, value) for second, value in CHANGES}


def build_state(second, inputs):
    return {"inputs": inputs, "outputs": 0, "lastSeenAt": format_time(second), "stateVersion": second}


FINAL_STATE = build_state(90, inputs=1)


def check_connection(states=(FINAL_STATE,), event_seconds=(10, 50, 90), ready_second=0):
    event_ids = frozenset(EVENTS[second]["id"] for second in event_seconds)
    return list_violation_kinds(
        [build_edge(second, value) for second, value in CHANGES],
        events=list(EVENTS.values()),
        connections_by_phone={"phone": [PhoneConnection(get_time(ready_second), states, event_ids)]},
    )


def test_older_state_that_arrives_last_passes():
    assert check_connection([FINAL_STATE, build_state(50, inputs=0)]) == []


def test_ending_on_an_old_state_fails():
    assert check_connection([build_state(50, inputs=0)]) == ["stale final state"]


def test_old_state_with_a_recent_time_fails():
    assert check_connection([build_state(80, inputs=1), FINAL_STATE]) == ["false state"]


def test_event_that_an_open_socket_skips_fails():
    assert check_connection(event_seconds=[10, 90]) == ["missed live update"]


def test_events_before_and_after_the_connection_are_not_due():
    assert check_connection(event_seconds=[50], ready_second=20) == []

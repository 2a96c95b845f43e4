"""From a simulated module's input to the push server, through real processes."""

from datetime import timedelta

import pytest

from dev.waiting import wait_until
from relaywatch.alarms.offline import mark_offline_devices
from relaywatch.database import db
from tests import factories
from tests.alarms.helpers import DEFAULT_RULE, list_events, register_phone
from tests.notifications.helpers import expire_delays, list_deliveries

# A time that the server derives from the device's clock differs from the true one by the link's smallest delay.
TIME_TOLERANCE = timedelta(seconds=1)


@pytest.fixture
def token(stack, owner):
    stack.start("gateway", "worker")
    return register_phone(owner)


@pytest.fixture
def simulator(token, device, start_simulator):
    return start_simulator(device)


def put_rule(client, device, **fields):
    assert client.put(f"/devices/{device.serial}/alarm-rules", json=[DEFAULT_RULE | fields]).status_code == 200


def wait_for_pushes(stack, token, push_count=1):
    wait_until(lambda: len(stack.push_sink.get_pushes(token)) >= push_count)
    return stack.push_sink.get_pushes(token)


def assert_only_alarm_is_pushed(stack, token):
    [push] = wait_for_pushes(stack, token)
    assert [str(alarm.id) for alarm in list_events("alarm")] == [push.body["eventId"]]


@pytest.mark.parametrize(("duration_sec", "debounce_sec"), [(0.1, 0), (6, 5)])
def test_pulse_alarms_at_its_true_time_online_and_in_a_link_outage(
    stack, token, owner, owner_client, start_simulator, simulator_runner, duration_sec, debounce_sec
):
    devices = [factories.create_device(owner) for _ in range(2)]
    for device in devices:
        put_rule(owner_client, device, debounceSec=debounce_sec)
    simulators = [start_simulator(device) for device in devices]

    simulator_runner.call(simulators[1].set_link_state, "down")
    for simulator in simulators:
        simulator_runner.call(simulator.pulse_input, 1, duration_sec)
    wait_until(lambda: all(len(simulator.transitions) == 2 for simulator in simulators))
    simulator_runner.call(simulators[1].set_link_state, "up")

    for simulator in simulators:
        simulator_runner.wait_until_synced(simulator)
        rising_edge, falling_edge = simulator.transitions
        [alarm] = [event for event in list_events("alarm") if event.device_id == simulator.serial]
        assert [event.value for event in list_events("input") if event.device_id == simulator.serial] == [True, False]
        assert abs(alarm.at - rising_edge.at - timedelta(seconds=debounce_sec)) < TIME_TOLERANCE
        assert abs(alarm.cleared_at - falling_edge.at) < TIME_TOLERANCE
        assert alarm.ack_at is None
    assert len(wait_for_pushes(stack, token, 2)) == 2


def test_rule_saved_for_an_input_that_is_already_on_alarms_once(stack, token, device, owner_client, start_simulator):
    start_simulator(device, inputs=1)

    put_rule(owner_client, device)

    assert_only_alarm_is_pushed(stack, token)


def test_saved_rule_reaches_the_device_and_is_confirmed(device, owner_client, simulator):
    put_rule(owner_client, device, debounceSec=7)

    wait_until(lambda: owner_client.get(f"/devices/{device.serial}").json["isConfigConfirmed"])
    assert [rule.debounce_sec for rule in simulator.config.alarm_rules] == [7]


def test_input_that_goes_on_while_the_server_is_down_alarms_once(
    stack, token, device, owner_client, simulator, simulator_runner
):
    put_rule(owner_client, device)
    stack.kill("gateway", "worker")

    simulator_runner.call(simulator.set_input, 1, True)
    stack.start("gateway", "worker")

    assert_only_alarm_is_pushed(stack, token)


def test_gateway_killed_during_the_debounce_loses_no_alarm(
    stack, token, device, owner_client, simulator, simulator_runner
):
    put_rule(owner_client, device, debounceSec=2)
    simulator_runner.call(simulator.set_input, 1, True)
    simulator_runner.wait_until_synced(simulator)

    stack.restart("gateway")

    assert_only_alarm_is_pushed(stack, token)
    assert list_events("alarm")[0].started_at == list_events("input")[0].at


def test_worker_killed_during_a_send_repeats_it(stack, token, device, owner_client, simulator, simulator_runner):
    put_rule(owner_client, device)
    stack.push_sink.token_delays_sec[token] = 9
    simulator_runner.call(simulator.set_input, 1, True)
    wait_for_pushes(stack, token)

    stack.kill("worker")
    stack.push_sink.reset()
    expire_delays()
    stack.start("worker")

    assert_only_alarm_is_pushed(stack, token)


def test_slow_recipient_delays_no_other(stack, token, device, owner_client, simulator, simulator_runner):
    put_rule(owner_client, device, trigger="change")
    slow_member = factories.create_member(device, "viewer")
    stack.push_sink.token_delays_sec[register_phone(slow_member)] = 9

    for push_count, value in enumerate([True, False], start=1):
        simulator_runner.call(simulator.set_input, 1, value)
        wait_for_pushes(stack, token, push_count)

    assert [delivery.state for delivery in list_deliveries(user_id=slow_member.id)] == ["pending", "pending"]
    stack.kill("worker")


def test_worker_finishes_its_sends_on_sigterm(stack, token, device, owner_client, simulator, simulator_runner):
    put_rule(owner_client, device)
    stack.push_sink.token_delays_sec[token] = 3
    simulator_runner.call(simulator.set_input, 1, True)
    wait_for_pushes(stack, token)

    assert stack.terminate("worker") == 0

    assert [delivery.state for delivery in list_deliveries()] == ["sent"]


def test_beat_retries_a_failed_push(stack, token, device, owner_client, simulator, simulator_runner):
    put_rule(owner_client, device)
    stack.push_sink.is_failing = True
    simulator_runner.call(simulator.set_input, 1, True)
    wait_until(lambda: any(delivery.failure_count for delivery in list_deliveries()))

    stack.push_sink.is_failing = False
    stack.start("beat")

    assert_only_alarm_is_pushed(stack, token)


def test_member_sees_an_alarm_and_its_acknowledgement_live(
    stack, device, owner_client, simulator, simulator_runner, connect_client
):
    stack.start("web")
    viewer_client = connect_client(factories.create_member(device, "viewer"))
    put_rule(owner_client, device)

    simulator_runner.call(simulator.set_input, 1, True)
    alarm = viewer_client.wait_for_event("alarm")
    owner_client.post(f"/events/{alarm['id']}/ack")

    assert viewer_client.wait_for_event("event", ackByName="Olivia")["id"] == alarm["id"]


def test_member_sees_a_device_go_offline_and_return(stack, owner, now, start_simulator, connect_client):
    stack.start("gateway", "web")
    device = factories.create_device(owner)
    client = connect_client(owner)
    device.last_seen_at = now - timedelta(seconds=60)

    mark_offline_devices(now, healthy_since=device.last_seen_at)
    db.session.commit()
    start_simulator(device)

    client.wait_for_event("presence", online=True)
    assert [state["online"] for state in client.get_payloads("presence")] == [False, True]

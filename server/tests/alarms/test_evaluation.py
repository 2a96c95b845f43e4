import pytest

from relaywatch.alarms.evaluation import evaluate_readings, request_debounce_reports
from relaywatch.channels.models import Channel
from relaywatch.database import db
from relaywatch.realtime.publisher import GATEWAY_CHANNEL
from tests.alarms.helpers import list_events
from tests.statements import count_statements


def count_report_requests(now):
    request_debounce_reports(now)
    messages = db.session.info.get("messages", {}).get(GATEWAY_CHANNEL, [])
    db.session.commit()
    return len(messages)


def test_alarm_has_the_words_of_its_channel_and_the_settings_of_its_rule(source, device):
    channel = db.session.get(Channel, (device.serial, "in", 1))
    channel.label, channel.on_text = "Door", "Open"
    source.save_rule(severity="info", sound=False)

    source.report_value(1, True)

    [alarm] = list_events("alarm")
    assert (alarm.text, alarm.channel_index, alarm.severity, alarm.sound) == ("Door – Open", 1, "info", False)


def test_rule_saved_for_an_input_that_is_already_on_alarms_once(source):
    source.report_value(0, True)
    source.save_rule(10, debounceSec=5)

    source.report_value(15, True)
    source.report_value(35, True)

    assert [alarm.at for alarm in list_events("alarm")] == [source.get_time(15)]


def test_change_rule_does_not_fire_for_the_state_at_which_it_was_saved(source):
    source.report_value(0, True)
    source.save_rule(1, trigger="change")

    source.report_value(2, True)
    source.report_value(3, False)

    assert [alarm.value for alarm in list_events("alarm")] == [False]


def test_buffered_pulse_from_before_the_rule_raises_nothing(source):
    source.save_rule(30)

    source.report_pulses(10)
    source.report_value(40, False)

    assert list_events("alarm") == []


def test_buffered_state_that_outlasts_the_saving_of_the_rule_alarms(source):
    source.save_rule(30, debounceSec=5)

    source.report_value(10, True)
    source.report_value(40, False)

    assert [alarm.at for alarm in list_events("alarm")] == [source.get_time(35)]


def test_restart_does_not_prove_that_a_state_held(source):
    source.save_rule(debounceSec=5)

    source.report_value(1, True)
    source.report_value(30, False, follows_gap=True)

    assert list_events("alarm") == []


@pytest.mark.parametrize("trigger", ["none", "off", "change"])
def test_changing_the_trigger_clears_the_alarm(source, trigger):
    source.save_rule()
    source.report_value(1, True)

    source.save_rule(2, trigger=trigger)
    source.report_value(3, True)

    assert [alarm.cleared_at for alarm in list_events("alarm")] == [source.get_time(2)]


def test_changing_the_trigger_cancels_the_debounce(source):
    source.save_rule(debounceSec=5)
    source.report_value(1, True)

    source.save_rule(2, trigger="change", debounceSec=5)
    source.report_value(20, True)

    assert list_events("alarm") == []


@pytest.mark.parametrize("fields", [{}, {"sound": False}, {"debounceSec": 1}, {"severity": "info"}])
def test_saving_the_same_trigger_keeps_the_alarm(source, fields):
    source.save_rule()
    source.report_value(1, True)

    source.save_rule(2, **fields)
    source.report_value(10, True)

    assert [alarm.cleared_at for alarm in list_events("alarm")] == [None]


def test_raising_the_severity_makes_a_present_condition_an_active_alarm(source):
    source.save_rule(severity="info")
    source.report_value(1, True)

    source.save_rule(2, severity="alarm")
    source.report_value(3, True)

    assert [alarm.severity for alarm in list_events("alarm") if alarm.cleared_at is None] == ["alarm"]


def test_report_is_requested_from_the_end_of_the_debounce_once_a_second(source):
    source.save_rule(debounceSec=5)
    source.report_value(0, True)

    assert [count_report_requests(source.get_time(offset)) for offset in (4.9, 5, 5.5, 6)] == [0, 1, 0, 1]


def test_end_of_the_debounce_raises_nothing_without_a_report(source):
    source.save_rule(debounceSec=5)
    source.report_value(0, True)

    count_report_requests(source.get_time(10))

    assert list_events("alarm") == []


@pytest.mark.parametrize("value", [True, False])
def test_no_report_is_requested_after_one_has_ended_the_debounce(source, value):
    source.save_rule(debounceSec=5)
    source.report_value(0, True)
    source.report_value(5, value)

    assert count_report_requests(source.get_time(10)) == 0


def test_no_report_is_requested_from_an_offline_device(source):
    source.save_rule(debounceSec=5)
    source.report_value(0, True)

    assert count_report_requests(source.get_time(600)) == 0


def test_batch_that_changes_no_rule_state_runs_one_statement(source, device):
    source.save_rule()
    readings_by_serial = {device.serial: [source.build_reading(1, False)]}

    def commit_evaluation():
        evaluate_readings(readings_by_serial)
        db.session.commit()

    assert count_statements(commit_evaluation) == 1

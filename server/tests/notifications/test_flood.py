from relaywatch.database import db
from relaywatch.notifications.flood import enqueue_due_summaries
from tests.alarms.helpers import list_events
from tests.notifications.helpers import list_deliveries

ALARM_TEXT = "Input 1 – ON"


def sweep_summaries(now):
    enqueue_due_summaries(now)
    db.session.commit()


def list_messages():
    return [delivery.message for delivery in list_deliveries()]


def test_every_firing_is_logged_but_only_three_notify(source):
    source.report_pulses(1, 2, 3, 4, 5)
    sweep_summaries(source.get_time(62))

    assert len(list_events("alarm")) == 5
    assert list_messages() == [ALARM_TEXT] * 3


def test_firings_in_one_batch_are_limited(source):
    source.store_readings([source.build_reading(offset_sec, offset_sec % 2) for offset_sec in range(20)])
    sweep_summaries(source.get_time(80))

    assert list_messages() == [ALARM_TEXT] * 3 + [f"{ALARM_TEXT} (7 more times)"]


def test_last_suppressed_firing_is_notified_once_after_the_flood_ends(source):
    source.report_pulses(1, 2, 3, 4)

    sweep_summaries(source.get_time(63))
    sweep_summaries(source.get_time(200))

    [summary] = list_deliveries()[3:]
    assert (summary.message, summary.event_id) == (f"{ALARM_TEXT} (1 more time)", list_events("alarm")[-1].id)


def test_lasting_flood_notifies_once_a_minute(source):
    for offset_sec in range(0, 201, 10):
        source.report_pulses(offset_sec)
        sweep_summaries(source.get_time(offset_sec))

    summaries = [(delivery.created_at, delivery.message) for delivery in list_deliveries()[3:]]
    assert summaries == [(source.get_time(offset), f"{ALARM_TEXT} (6 more times)") for offset in (80, 140, 200)]


def test_three_firings_a_minute_are_not_limited(source):
    source.report_pulses(0, 20, 40, 60, 80, 100)

    assert list_messages() == [ALARM_TEXT] * 6


def test_firing_after_a_flood_notifies_at_once(source):
    source.report_pulses(1, 2, 3, 4)
    sweep_summaries(source.get_time(63))

    source.report_pulses(70)

    assert list_messages()[4:] == [ALARM_TEXT]


def test_flood_does_not_limit_another_input(source):
    source.save_rule(inputIndex=2)
    source.report_pulses(1, 2, 3, 4)

    source.report_value(5, 0b10)

    assert list_messages()[3:] == ["Input 2 – ON"]

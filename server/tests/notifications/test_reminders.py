from relaywatch.database import db
from relaywatch.notifications.reminders import enqueue_due_reminders
from tests import factories
from tests.alarms.helpers import list_events, register_phone
from tests.notifications.helpers import list_deliveries, send_due_deliveries


def sweep_reminders(source, offsets_min):
    """Run a sweep at each offset and return all reminder deliveries."""
    for offset_min in offsets_min:
        enqueue_due_reminders(source.get_time(offset_min * 60))
        db.session.commit()
    return list_deliveries(kind="reminder")


def acknowledge_newest_alarm(client):
    assert client.post(f"/events/{list_events('alarm')[-1].id}/ack").status_code == 200


def test_reminders_follow_after_5_15_and_60_minutes(source):
    source.report_value(0, True)

    reminders = sweep_reminders(source, [4, 5, 6, 14, 15, 16, 59, 60, 61, 600])

    assert [reminder.created_at for reminder in reminders] == [source.get_time(offset * 60) for offset in (5, 15, 60)]


def test_reminder_goes_to_owners_and_operators_only(source, device, owner):
    operator = factories.create_member(device, "operator")
    factories.create_member(device, "viewer")
    source.report_value(0, True)

    assert {reminder.user_id for reminder in sweep_reminders(source, [5])} == {owner.id, operator.id}


def test_cleared_alarm_still_reminds(source, owner, push_sink):
    register_phone(owner)
    source.report_pulses(0)

    sweep_reminders(source, [5])
    send_due_deliveries()

    messages = {push.body["kind"]: push.message for push in push_sink.pushes}
    assert messages["reminder"] == "Not acknowledged: Input 1 – ON"


def test_info_event_does_not_remind(source, owner):
    register_phone(owner)
    source.save_rule(severity="info")
    source.report_value(0, True)

    assert sweep_reminders(source, [5]) == []


def test_acknowledging_stops_reminders(source, owner_client):
    source.report_value(0, True)
    sweep_reminders(source, [5])

    acknowledge_newest_alarm(owner_client)

    assert len(sweep_reminders(source, [15, 60])) == 1


def test_acknowledging_stops_a_reminder_that_is_already_queued(source, owner_client, mail_sink):
    source.report_value(0, True)
    sweep_reminders(source, [5])

    acknowledge_newest_alarm(owner_client)
    send_due_deliveries()

    assert [message.subject for message in mail_sink.messages] == ["Pump station: Input 1 – ON"]


def test_alarms_of_one_input_share_one_reminder(source):
    source.report_pulses(0, 1, 2, 3, 4)

    [reminder] = sweep_reminders(source, [5, 6, 7])
    assert reminder.message == "Not acknowledged: Input 1 – ON (5 alarms)"


def test_earlier_alarm_reminds_although_a_later_one_is_acknowledged(source, owner_client):
    source.report_pulses(0, 60)

    acknowledge_newest_alarm(owner_client)

    assert [reminder.event_id for reminder in sweep_reminders(source, [6])] == [list_events("alarm")[0].id]


def test_new_alarm_does_not_revive_a_finished_schedule(source, owner_client):
    source.report_pulses(0)
    sweep_reminders(source, [5, 15, 60])

    source.report_pulses(100 * 60)
    acknowledge_newest_alarm(owner_client)

    assert len(sweep_reminders(source, [105])) == 3


def test_reminders_missed_in_an_outage_are_sent_as_one(source):
    source.report_value(0, True)

    assert len(sweep_reminders(source, [30, 31])) == 1

from datetime import datetime, timedelta

import pytest

from relaywatch.channels.models import Channel
from relaywatch.database import db
from relaywatch.events.service import anonymize_user_events, log_channel_event, log_config_event
from tests import factories


def fetch_page(client, device, **query):
    response = client.get(f"/devices/{device.serial}/events", query_string=query)
    assert response.status_code == 200
    return response.json


def list_texts(client, device, **query):
    return [event["text"] for event in fetch_page(client, device, **query)["items"]]


@pytest.fixture
def mixed_events(device, now):
    rows = [
        ("input 1", "input", "in", 1),
        ("input 2", "input", "in", 2),
        ("alarm 1", "alarm", "in", 1),
        ("output 1", "output", "out", 1),
        ("command 1", "command", "out", 1),
        ("input 1 renamed", "config", "in", 1),
        ("output 1 renamed", "config", "out", 1),
        ("offline", "connection", None, None),
    ]
    for age_sec, (text, event_type, kind, index) in enumerate(rows):
        at = now - timedelta(seconds=age_sec)
        factories.create_event(device, text=text, type=event_type, channel_kind=kind, channel_index=index, at=at)
    return [row[0] for row in rows]


def test_history_lists_every_type_newest_first(owner_client, device, mixed_events):
    assert list_texts(owner_client, device) == mixed_events


@pytest.mark.usefixtures("mixed_events")
@pytest.mark.parametrize(
    ("query", "expected_texts"),
    [
        ({"type": "input"}, ["input 1", "input 2"]),
        ({"type": "connection"}, ["offline"]),
        ({"channelKind": "in", "channelIndex": 1}, ["input 1", "alarm 1", "input 1 renamed"]),
        ({"channelKind": "out", "channelIndex": 1}, ["output 1", "command 1", "output 1 renamed"]),
        ({"channelKind": "out", "channelIndex": 1, "type": "command"}, ["command 1"]),
        ({"channelKind": "out", "type": "input"}, []),
    ],
)
def test_history_applies_filter(owner_client, device, query, expected_texts):
    assert list_texts(owner_client, device, **query) == expected_texts


def test_history_excludes_other_devices(owner_client, owner, device):
    factories.create_event(factories.create_device(owner))

    assert list_texts(owner_client, device) == []


def test_pages_neither_skip_nor_repeat_events_of_one_instant(owner_client, device, now):
    for number in range(7):
        factories.create_event(device, text=str(number), type="input", channel_index=number % 3 + 1, at=now)

    page = fetch_page(owner_client, device, limit=2)
    items = page["items"]
    while page["nextCursor"]:
        factories.create_event(device, text="arrived between pages")
        page = fetch_page(owner_client, device, limit=2, cursor=page["nextCursor"])
        items += page["items"]

    assert [item["text"] for item in items] == list("6543210")


def test_full_last_page_has_no_cursor(owner_client, device):
    factories.create_event(device)

    assert fetch_page(owner_client, device, limit=1)["nextCursor"] is None


def test_date_range_includes_its_start_and_excludes_its_end(owner_client, device, now):
    end = now + timedelta(hours=1)
    factories.create_event(device, text="at start", at=now)
    factories.create_event(device, text="at end", at=end)

    assert list_texts(owner_client, device, **{"from": now.isoformat(), "to": end.isoformat()}) == ["at start"]


def test_date_range_covers_the_25_hours_of_a_daylight_saving_change(owner_client, device):
    times = ["2027-10-31T00:10+02:00", "2027-10-31T02:30+02:00", "2027-10-31T02:30+01:00", "2027-10-31T23:50+01:00"]
    for time in [*times, "2027-11-01T00:10+01:00"]:
        factories.create_event(device, text=time, at=datetime.fromisoformat(time))

    texts = list_texts(owner_client, device, **{"from": "2027-10-30T22:00:00Z", "to": "2027-10-31T23:00:00Z"})

    assert texts == times[::-1]


@pytest.mark.parametrize(
    ("name", "value"),
    [("cursor", "not a cursor"), ("type", "relay"), ("from", "2027-01-01T00:00"), ("channelIndex", 17), ("limit", 201)],
)
def test_invalid_parameter_is_named(owner_client, device, name, value):
    response = owner_client.get(f"/devices/{device.serial}/events", query_string={name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])


def test_empty_parameters_filter_nothing(owner_client, device, mixed_events):
    assert list_texts(owner_client, device, **dict.fromkeys(["type", "from", "to", "cursor"], "")) == mixed_events


def test_reversed_date_range_is_refused(owner_client, device):
    response = owner_client.get(f"/devices/{device.serial}/events?from=2027-01-02T00:00Z&to=2027-01-01T00:00Z")

    assert (response.status_code, response.json["fields"]) == (422, {"to": "The date range ends before it starts"})


def test_event_keeps_the_label_of_its_moment(owner_client, device, now):
    channel = db.session.get(Channel, (device.serial, "in", 3))
    log_channel_event(channel, "input", True, now)
    channel.label = "Door"

    assert list_texts(owner_client, device) == ["Input 3 – ON"]


def test_event_of_another_device_is_not_found(owner_client):
    event = factories.create_event(factories.create_device(factories.create_user()))

    assert owner_client.get(f"/events/{event.id}").status_code == 404


def test_anonymizing_removes_only_that_users_name(owner_client, owner, device, now):
    member = factories.create_member(device, "operator", display_name="Noah")
    log_config_event(device.serial, owner, "Member removed", now, member=member)

    anonymize_user_events(member.id)

    [event] = fetch_page(owner_client, device)["items"]
    assert (event["userName"], event["memberName"]) == ("Olivia", None)

from dataclasses import replace
from functools import partial

import pytest

from relaywatch.members import invitations
from tests import factories
from tests.web_fixtures import get_error, list_config_events, run_concurrently

EMAIL = "sam@example.com"


@pytest.fixture
def members_path(device):
    return f"/devices/{device.serial}/members"


@pytest.fixture
def invite_member(owner_client, members_path, mail_sink):
    return lambda email=EMAIL, role="operator": owner_client.post(members_path, json={"email": email, "role": role})


def test_invitation_mail_names_inviter_device_and_role(invite_member, mail_sink):
    invite_member("Sam@Example.com")

    [message] = mail_sink.get_messages(EMAIL)
    assert message.subject == "Olivia invited you to Pump station in Relaywatch"
    assert "As an operator" in message.body


def test_invitation_is_pending_until_the_first_sign_in(app, owner_client, members_path, invite_member, mail_sink):
    invited = invite_member().json
    assert invited["isPending"]

    app.test_client().post("/auth/request-code", json={"email": EMAIL})
    app.test_client().post("/auth/verify-code", json={"email": EMAIL, "code": mail_sink.messages[-1].sign_in_code})

    assert owner_client.get(members_path).json[1] == invited | {"isPending": False}


def test_invited_account_gets_the_device(invite_member):
    user = factories.create_user()

    invite_member(user.email, "viewer")

    assert [item["assignedRole"] for item in factories.create_client(user).get("/devices").json] == ["viewer"]


def test_member_cannot_be_invited_twice(invite_member, mail_sink):
    invite_member()

    assert get_error(invite_member(EMAIL.upper())) == (409, "alreadyMember")
    assert len(mail_sink.messages) == 1


def test_invitation_as_owner_is_refused(invite_member):
    assert get_error(invite_member(role="owner")) == (422, "invalidInput")


def test_mail_failure_adds_no_member(owner_client, members_path, invite_member, mail_sink):
    mail_sink.is_failing = True

    assert get_error(invite_member()) == (503, "mailUnavailable")
    assert len(owner_client.get(members_path).json) == 1


def test_invitations_are_limited_per_user(monkeypatch, invite_member):
    monkeypatch.setattr(invitations, "INVITATIONS_PER_USER", replace(invitations.INVITATIONS_PER_USER, max_attempts=1))
    invite_member()

    assert get_error(invite_member("kim@example.com")) == (429, "tooManyRequests")


def test_members_are_limited_per_device(monkeypatch, invite_member):
    monkeypatch.setattr(invitations, "MAX_MEMBERS_PER_DEVICE", 2)
    invite_member()

    assert get_error(invite_member("kim@example.com")) == (409, "tooManyMembers")


def test_each_change_is_logged_with_its_member(owner_client, device, members_path, invite_member):
    member_path = f"{members_path}/{invite_member().json['userId']}"
    owner_client.patch(member_path, json={"role": "viewer"})
    owner_client.delete(member_path)

    assert [(logged.text, logged.user_name, logged.member_name) for logged in list_config_events(device)] == [
        ("Member invited as operator", "Olivia", EMAIL),
        ("Role: operator → viewer", "Olivia", EMAIL),
        ("Member removed (was viewer)", "Olivia", EMAIL),
    ]


def test_pending_member_cannot_become_an_owner(owner_client, members_path, invite_member):
    response = owner_client.patch(f"{members_path}/{invite_member().json['userId']}", json={"role": "owner"})

    assert get_error(response) == (409, "memberPending")


@pytest.mark.parametrize("role", ["owner", "operator", "viewer"])
def test_member_can_leave(device, members_path, role):
    member = factories.create_member(device, role)
    client = factories.create_client(member)

    assert client.delete(f"{members_path}/{member.id}").status_code == 204

    assert client.get("/devices").json == []


def test_last_owner_cannot_leave(owner, owner_client, members_path):
    assert get_error(owner_client.delete(f"{members_path}/{owner.id}")) == (409, "lastOwner")


def test_last_owner_cannot_be_demoted(owner, owner_client, members_path):
    assert get_error(owner_client.patch(f"{members_path}/{owner.id}", json={"role": "viewer"})) == (409, "lastOwner")


def test_owner_id_follows_a_remaining_owner(owner, owner_client, device, members_path):
    operator = factories.create_member(device, "operator")

    owner_client.patch(f"{members_path}/{operator.id}", json={"role": "owner"})
    owner_client.patch(f"{members_path}/{owner.id}", json={"role": "viewer"})

    assert device.owner_id == operator.id


def test_two_owners_cannot_both_leave_at_once(owner, device, members_path):
    owners = [owner, factories.create_member(device, "owner")]

    responses = run_concurrently(
        [partial(factories.create_client(user).delete, f"{members_path}/{user.id}") for user in owners]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_non_member_cannot_be_changed(owner_client, members_path):
    response = owner_client.patch(f"{members_path}/{factories.create_user().id}", json={"role": "viewer"})

    assert get_error(response) == (404, "memberNotFound")

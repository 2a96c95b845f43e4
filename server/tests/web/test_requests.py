import pytest

from relaywatch.json_body import MAX_BODY_BYTES
from tests.web_fixtures import get_error


def test_oversized_body_is_refused(owner_client):
    response = owner_client.patch("/me", json={"displayName": "x" * MAX_BODY_BYTES})

    assert response.status_code == 413
    assert response.json == {"code": "bodyTooLarge", "message": "The request body must be at most 65536 bytes"}


@pytest.mark.parametrize(
    "body", [b"", b"{", b"\xff", b"[]", b"7", b'{"displayName":NaN}', b'{"displayName":"\\ud800"}']
)
def test_malformed_body_is_invalid_input(owner_client, body):
    assert get_error(owner_client.patch("/me", data=body)) == (422, "invalidInput")


@pytest.mark.parametrize(("depth", "expected_status"), [(199, 200), (202, 422), (30_000, 422)])
def test_nesting_is_limited(owner_client, depth, expected_status):
    body = '{"displayName": "Sam", "extra": ' + "[" * depth + "]" * depth + "}"

    assert owner_client.patch("/me", data=body).status_code == expected_status


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer ÿ", "Bearer a=b", "Basic YTpi", "Bearer unknown"])
def test_malformed_authorization_is_unauthorized(app, header):
    assert get_error(app.test_client().get("/me", headers={"Authorization": header})) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [({}, "displayName required"), ({"displayName": "x" * 33}, "displayName should have at most 32 characters")],
)
def test_validation_message_names_the_field(owner_client, body, expected_message):
    assert owner_client.patch("/me", json=body).json["message"] == expected_message


def test_routing_errors_have_the_error_shape(owner_client):
    assert get_error(owner_client.get("/unknown")) == (404, "notFound")
    assert get_error(owner_client.put("/devices")) == (405, "methodNotAllowed")


def test_responses_are_not_cached(owner_client):
    assert owner_client.get("/devices").headers["Cache-Control"] == "no-store"

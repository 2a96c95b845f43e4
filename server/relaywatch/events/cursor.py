"""The opaque position of a page in a list that is ordered by `(at, id)`."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter

from relaywatch.errors import InvalidInputError
from relaywatch.events.models import Event

Position = tuple[datetime, UUID]
POSITION_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def encode_cursor(event: Event) -> str:
    return urlsafe_b64encode(POSITION_ADAPTER.dump_json((event.at, event.id))).decode()


def decode_cursor(cursor: str) -> Position:
    try:
        return POSITION_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        message = "cursor must be the nextCursor of an earlier page"
        raise InvalidInputError("invalidInput", message, {"cursor": message}) from None

"""Converts every exception in a request or a socket event to the one error shape."""

import logging
import re
from typing import Any

from apiflask import APIFlask, HTTPError
from psycopg.errors import ForeignKeyViolation
from pydantic.alias_generators import to_camel
from sqlalchemy import exc
from werkzeug.http import HTTP_STATUS_CODES

from relaywatch.errors import (
    ApiError,
    ConflictError,
    InternalError,
    InvalidInputError,
    RateLimitError,
    UnavailableError,
)
from relaywatch.json_body import MAX_BODY_BYTES
from relaywatch.schemas import ErrorSchema

logger = logging.getLogger(__name__)

GENERIC_SUBJECT = re.compile(r"^(Input|String|Value|List|Field)(?= should | required)")

ErrorResponse = tuple[dict[str, Any], int, dict[str, Any]]


def convert_exception(error: Exception) -> ApiError:
    """Return what the client is told about `error`. The details of an unexpected one go to the log only."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, exc.OperationalError | exc.TimeoutError):
        logger.error("The database is unavailable: %r", error)
        return UnavailableError()
    logger.error("Unhandled %s", type(error).__name__, exc_info=error)
    # An account or a session was deleted while a request that refers to it was running.
    if isinstance(error, exc.IntegrityError) and isinstance(error.orig, ForeignKeyViolation):
        return ConflictError("conflict", "Something changed in the meantime. Try again.")
    return InternalError()


def build_validation_error(fields: dict[str, str]) -> InvalidInputError:
    """The message is that of the first field, with its name in place of pydantic's generic subject."""
    path, message = next(iter(fields.items()))
    names = [part for part in path.split(".") if part.isalpha()]
    return InvalidInputError("invalidInput", GENERIC_SUBJECT.sub(names[-1] if names else "The body", message), fields)


def serialize_error(error: ApiError) -> dict[str, Any]:
    return ErrorSchema.model_validate(error).model_dump(exclude_none=True)


def handle_exception(exception: Exception) -> ErrorResponse:
    error = convert_exception(exception)
    headers = {"Retry-After": str(error.retry_after_sec)} if isinstance(error, RateLimitError) else {}
    return serialize_error(error), error.status_code, headers


def handle_http_error(error: HTTPError) -> ErrorResponse:
    if error.status_code == 422:
        fields = {name: messages[0] for location in error.detail.values() for name, messages in location.items()}
        return handle_exception(build_validation_error(fields))
    if error.status_code == 413:
        body = ApiError("bodyTooLarge", f"The request body must be at most {MAX_BODY_BYTES} bytes")
    else:
        reason = HTTP_STATUS_CODES[error.status_code]
        body = ApiError(to_camel(reason.lower().replace(" ", "_")), reason)
    return serialize_error(body), error.status_code, dict(error.headers)


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(Exception, handle_exception)
    app.error_processor(handle_http_error)

"""Converts every exception in a request to the one error response shape."""

from typing import Any

from apiflask import APIFlask, HTTPError
from pydantic.alias_generators import to_camel
from werkzeug.http import HTTP_STATUS_CODES

from relaywatch.errors import ApiError, RateLimitError
from relaywatch.schemas import ErrorSchema

ErrorResponse = tuple[dict[str, Any], int, dict[str, Any]]


def handle_api_error(error: ApiError) -> ErrorResponse:
    headers = {"Retry-After": str(error.retry_after_sec)} if isinstance(error, RateLimitError) else {}
    return ErrorSchema.model_validate(error).model_dump(exclude_none=True), error.status_code, headers


def handle_http_error(error: HTTPError) -> ErrorResponse:
    if error.status_code == 422:
        fields = {name: messages[0] for location in error.detail.values() for name, messages in location.items()}
        body = ErrorSchema(code="invalidInput", message=next(iter(fields.values())), fields=fields)
    else:
        reason = HTTP_STATUS_CODES[error.status_code]
        body = ErrorSchema(code=to_camel(reason.lower().replace(" ", "_")), message=reason)
    return body.model_dump(exclude_none=True), error.status_code, dict(error.headers)


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.error_processor(handle_http_error)

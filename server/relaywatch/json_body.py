"""JSON request and response bodies."""

from typing import Any, NoReturn

from flask import Flask, Request
from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json

from relaywatch.errors import InvalidInputError

MAX_BODY_BYTES = 64 * 1024


class PydanticJsonProvider(JSONProvider):
    """Unlike the `json` module, pydantic's parser limits nesting, to 200 levels, and refuses unpaired surrogates."""

    def dumps(self, obj: Any, **_options: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **_options: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        # The parser's message gives the cause and its position, and quotes nothing from the body.
        raise InvalidInputError("invalidInput", f"The request body is not valid JSON: {e}")


def configure_json(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.json = PydanticJsonProvider(app)
    app.request_class = JsonRequest

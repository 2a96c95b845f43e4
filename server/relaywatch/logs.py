"""One log format for all processes. A line written during a request carries its id and its device's serial."""

import logging
import re
import secrets
import time

from flask import Flask, Response, g, has_app_context, request

from relaywatch.config import load_settings

logger = logging.getLogger("relaywatch.requests")

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")
# PostgreSQL quotes the values of a rejected row in this line of its error message.
ERROR_DETAIL_PATTERN = re.compile(r"^DETAIL:  (Key|Failing row) .*$", re.MULTILINE)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return ERROR_DETAIL_PATTERN.sub("DETAIL:  [values hidden]", super().format(record))


def add_log_context(record: logging.LogRecord) -> bool:
    fields = g.get("log_context", {}) if has_app_context() else {}
    record.context = "".join(f" {name}={value}" for name, value in fields.items())
    return True


def configure_logging() -> None:
    """Log to standard error at LOG_LEVEL, with times in UTC."""
    formatter = RedactingFormatter(
        "%(asctime)s.%(msecs)03dZ %(levelname)s %(name)s%(context)s %(message)s", datefmt="%Y-%m-%dT%H:%M:%S"
    )
    formatter.converter = time.gmtime
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    handler.addFilter(add_log_context)
    logging.basicConfig(level=load_settings().log_level, handlers=[handler], force=True)


def set_log_context(**fields: str) -> None:
    """Add `fields` to each line that is logged until the application context ends."""
    g.setdefault("log_context", {}).update(fields)


def assign_request_id() -> None:
    """Use the proxy's id if it sends one, so that its log and this one can be joined."""
    forwarded_id = request.headers.get(REQUEST_ID_HEADER, "")
    set_log_context(request_id=forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else secrets.token_hex(8))


def start_request_log() -> None:
    g.request_start_time = time.perf_counter()
    assign_request_id()
    if request.view_args and "serial" in request.view_args:
        set_log_context(serial=request.view_args["serial"])


def log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # The route's pattern stands for the URL, so that no text from the client reaches the log.
    logger.info("%s %s %d %.0f ms", request.method, request.url_rule or "-", response.status_code, duration_ms)
    response.headers[REQUEST_ID_HEADER] = g.log_context["request_id"]
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(log_response)

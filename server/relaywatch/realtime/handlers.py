"""Socket.IO events from the client."""

from collections.abc import Callable
from typing import Any

from flask import current_app, request, session
from flask_socketio import SocketIO
from pydantic import ValidationError
from socketio import exceptions as socketio_exceptions

from relaywatch.auth.models import UserSession
from relaywatch.auth.sessions import InvalidSessionError, find_session
from relaywatch.commands.schemas import CommandSchema, SocketCommandRequestSchema
from relaywatch.commands.service import create_command
from relaywatch.database import db
from relaywatch.error_handlers import build_validation_error, convert_exception, serialize_error
from relaywatch.logs import assign_request_id, set_log_context
from relaywatch.members.access import list_member_serials
from relaywatch.rate_limits.throttle import get_throttle
from relaywatch.realtime.connections import Access, Connections
from relaywatch.realtime.schemas import HandshakeSchema, ReadySchema


def handle_connect(auth: object = None) -> None:
    assign_request_id()
    try:
        accept_socket(parse_token(auth))
    except Exception as exception:
        # Any other exception would leave the client without an answer.
        error = convert_exception(exception)
        raise socketio_exceptions.ConnectionRefusedError(error.message, serialize_error(error)) from None


def handle_command(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
    """Return the Command or an error, which the client's callback receives."""
    try:
        return run_command(payload).model_dump(mode="json")
    except Exception as exception:
        return serialize_error(convert_exception(exception))


def parse_token(auth: object) -> str:
    try:
        return HandshakeSchema.model_validate(auth).token
    except ValidationError:
        raise InvalidSessionError from None


def parse_command(payload: object) -> SocketCommandRequestSchema:
    try:
        return SocketCommandRequestSchema.model_validate(payload)
    except ValidationError as error:
        fields = {".".join(map(str, detail["loc"])) or "_schema": detail["msg"] for detail in error.errors()}
        raise build_validation_error(fields) from None


def authenticate_token(token: str) -> UserSession:
    get_throttle().count_request(token)
    user_session = find_session(token)
    if user_session is None:
        raise InvalidSessionError
    return user_session


def load_access(token: str) -> Access:
    # Closing the database session yields, so it has to happen here and not after the socket has joined its rooms.
    with db.session():
        user_session = authenticate_token(token)
        serials = list_member_serials(user_session.user_id)
        return Access(user_session.id, user_session.user_id, serials, user_session.loaded_at)


def accept_socket(token: str) -> None:
    connections: Connections = current_app.extensions["connections"]
    sid: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds the attribute.
    access = connections.admit(sid, lambda: load_access(token))
    session["token"] = token
    # The task runs after this handler has returned, so `ready` follows the packet that accepts the connection.
    payload = ReadySchema(server_time=access.loaded_at).model_dump(mode="json")
    connections.server.start_background_task(connections.server.emit, "ready", payload, to=sid)


def run_command(payload: object) -> CommandSchema:
    user_session = authenticate_token(session["token"])
    command_request = parse_command(payload)
    set_log_context(request_id=str(command_request.cmd_id), serial=command_request.serial)
    command = create_command(user_session.user, command_request.serial, command_request, user_session.loaded_at)
    db.session.commit()
    return command


EVENT_HANDLERS: dict[str, Callable[..., Any]] = {"connect": handle_connect, "command": handle_command}


def register_event_handlers(socketio: SocketIO) -> None:
    for event_name, handler in EVENT_HANDLERS.items():
        socketio.on_event(event_name, handler)

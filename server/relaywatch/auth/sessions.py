"""Bearer sessions. Flask-Login's `current_user` is the `UserSession` of the request."""

from datetime import datetime

from flask import Request, request
from flask_login import LoginManager, current_user
from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.orm import with_expression

from relaywatch.auth.models import User, UserSession
from relaywatch.database import db
from relaywatch.errors import UnauthorizedError
from relaywatch.hashing import generate_token, hash_token
from relaywatch.realtime.publisher import publish_session_revoked

SESSION_BY_TOKEN_HASH = (
    select(UserSession)
    .where(UserSession.token_hash == bindparam("token_hash"))
    .options(with_expression(UserSession.loaded_at, func.clock_timestamp()))
)

login_manager = LoginManager()
login_manager.session_protection = None


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "Sign in to continue")


def create_session(user: User) -> str:
    """Store a new session and return its token, which cannot be read again."""
    token = generate_token()
    db.session.add(UserSession(user=user, token_hash=hash_token(token)))
    return token


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their push tokens, and close their sockets."""
    for session_id in db.session.scalars(delete(UserSession).where(condition).returning(UserSession.id)):
        publish_session_revoked(session_id)


def find_session(token: str) -> UserSession | None:
    return db.session.scalar(SESSION_BY_TOKEN_HASH, {"token_hash": hash_token(token)})


def load_session(http_request: Request) -> UserSession | None:
    authorization = http_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_session(authorization.token)


login_manager.request_loader(load_session)


def require_session() -> None:
    # Flask answers OPTIONS itself, without calling the view.
    if request.method != "OPTIONS" and not current_user.is_authenticated:
        raise InvalidSessionError


def get_current_session() -> UserSession:
    session: UserSession = current_user
    return session


def get_current_user() -> User:
    return get_current_session().user


def get_request_time() -> datetime:
    """Return when the request was authenticated, on PostgreSQL's clock."""
    return get_current_session().loaded_at

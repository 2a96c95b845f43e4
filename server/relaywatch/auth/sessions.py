"""Bearer sessions. Flask-Login's `current_user` is the `UserSession` of the request."""

import secrets

from flask import Request
from flask_login import LoginManager, current_user
from sqlalchemy import select

from relaywatch.auth.models import User, UserSession
from relaywatch.database import db
from relaywatch.errors import UnauthorizedError
from relaywatch.hashing import hash_token

login_manager = LoginManager()
login_manager.session_protection = None


def create_session(user: User) -> str:
    """Store a new session and return its token, which cannot be read again."""
    token = secrets.token_urlsafe(32)
    db.session.add(UserSession(user=user, token_hash=hash_token(token)))
    return token


def find_session(token: str) -> UserSession | None:
    return db.session.scalar(select(UserSession).where(UserSession.token_hash == hash_token(token)))


def load_session(request: Request) -> UserSession | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_session(authorization.token)


login_manager.request_loader(load_session)


def require_session() -> None:
    if not current_user.is_authenticated:
        raise UnauthorizedError("unauthorized", "Sign in to continue")


def get_current_session() -> UserSession:
    session: UserSession = current_user
    return session


def get_current_user() -> User:
    return get_current_session().user

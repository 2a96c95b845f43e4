"""Push tokens. A session has at most one, and a token belongs to the session that registered it last."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from relaywatch.auth.models import UserSession
from relaywatch.database import acquire_advisory_lock, db
from relaywatch.notifications.models import PushToken
from relaywatch.notifications.outbox import is_push_server_configured
from relaywatch.notifications.schemas import PushStatusSchema, PushTokenSchema


def register_push_token(session_id: UUID, registration: PushTokenSchema) -> None:
    if db.session.get(UserSession, session_id, with_for_update={"read": True, "of": UserSession}) is None:
        # A concurrent sign-out has deleted the session.
        return
    # The lock serialises two sessions that register the same token, of which neither may have a row yet.
    acquire_advisory_lock(f"pushToken:{registration.token}")
    delete_push_token(registration.token)
    columns = registration.model_dump(by_alias=False)
    statement = insert(PushToken).values(session_id=session_id, **columns)
    db.session.execute(statement.on_conflict_do_update(index_elements=[PushToken.session_id], set_=columns))


def unregister_push_token(session_id: UUID) -> None:
    db.session.execute(delete(PushToken).where(PushToken.session_id == session_id))


def delete_push_token(token: str) -> None:
    db.session.execute(delete(PushToken).where(PushToken.token == token))


def get_push_status(session_id: UUID) -> PushStatusSchema:
    return PushStatusSchema(
        is_push_server_configured=is_push_server_configured(),
        has_push_token=db.session.get(PushToken, session_id) is not None,
    )

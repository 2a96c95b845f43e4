from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from relaywatch.auth.models import User
from relaywatch.database import db


def get_or_create_user(email: str) -> User:
    # ON CONFLICT, because an invitation and the first sign-in can create the same address at once.
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing(index_elements=[User.email]))
    return db.session.scalars(select(User).where(User.email == email)).one()

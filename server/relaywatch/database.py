"""The SQLAlchemy extension, the base class of all models, and the database clock."""

from datetime import datetime
from typing import Any, ClassVar, Literal

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, String, Text, func, select
from sqlalchemy.orm import DeclarativeBase

# Serials are ASCII, and the C collation makes each index comparison a memcmp.
SERIAL_TYPE = String(12, collation="C")


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text, Literal: Text}


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def get_database_time() -> datetime:
    """Return PostgreSQL's clock, which all processes use so that hosts cannot disagree on a deadline."""
    now: datetime = db.session.execute(select(func.clock_timestamp())).scalar_one()
    return now

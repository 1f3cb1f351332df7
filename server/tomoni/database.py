from datetime import datetime
from typing import Any, ClassVar, NewType, get_args

from sqlalchemy import (
    CheckConstraint,
    DateTime,
    Double,
    Engine,
    MetaData,
    Text,
    Uuid,
    create_engine,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase

UserId = NewType("UserId", str)
CoupleId = NewType("CoupleId", str)
SessionId = NewType("SessionId", str)


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        UserId: Uuid(as_uuid=False),
        CoupleId: Uuid(as_uuid=False),
        SessionId: Uuid(as_uuid=False),
    }


def check_one_of(column_name: str, literal_type: object) -> CheckConstraint:
    values = ", ".join(f"'{value}'" for value in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def check_range(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(f"{column_name} BETWEEN {minimum} AND {maximum}", name=column_name)


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg2"),
        # Parameters hold emails and record data, which must not reach an exception's text.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=0,
        pool_timeout=10,
        use_native_hstore=False,
        # Without these, a connection to a host that has vanished blocks for many minutes.
        connect_args={
            "connect_timeout": 5,
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "keepalives_count": 3,
            "tcp_user_timeout": 25_000,
        },
    )

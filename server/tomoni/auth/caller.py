"""Resolves a session id to its user and couple, refusing a revoked or expired session."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Connection, and_, bindparam, select

from tomoni.accounts.models import User
from tomoni.auth.models import Session
from tomoni.couples.membership import COUPLE_STATE_COLUMNS, CoupleState
from tomoni.couples.models import Couple
from tomoni.database import SessionId, UserId
from tomoni.errors import ApiError, ErrorCode
from tomoni.prepared_statements import PreparedStatement

IS_CURRENT_SESSION = and_(
    Session.id == bindparam("session_id"), Session.expires_at > bindparam("now")
)

_SELECT_CALLER = (
    select(User.id.label("user_id"), *COUPLE_STATE_COLUMNS)
    .join_from(Session, User)
    .join(Couple, Couple.id == User.couple_id)
    .where(IS_CURRENT_SESSION)
)
_LOCK_CALLER_COUPLE = PreparedStatement(_SELECT_CALLER.with_for_update(of=Couple, key_share=True))


class Caller(NamedTuple):
    user_id: UserId
    couple: CoupleState


def load_caller(connection: Connection, session_id: SessionId, now: datetime) -> Caller:
    row = connection.execute(_SELECT_CALLER, {"session_id": session_id, "now": now}).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return Caller(row[0], CoupleState(*row[1:]))


def lock_caller_couple(connection: Connection, session_id: SessionId, now: datetime) -> Caller:
    """Lock the caller's couple until the transaction ends. Every change to a couple starts here.

    After waiting for the lock, PostgreSQL returns the couple's latest row but the user's earlier
    one. Membership is therefore confirmed from the couple's row.
    """
    row = _LOCK_CALLER_COUPLE.execute(connection, {"session_id": session_id, "now": now}).first()
    if row is not None:
        caller = Caller(row[0], CoupleState(*row[1:]))
        if caller.user_id in caller.couple.member_ids:
            return caller
    load_caller(connection, session_id, now)  # Raises if the session is the cause.
    raise ApiError(ErrorCode.COUPLE_CHANGED)

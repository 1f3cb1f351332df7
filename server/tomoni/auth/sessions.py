from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement, Connection, delete, insert, update

from tomoni.auth.caller import load_caller
from tomoni.auth.models import Session
from tomoni.auth.tokens import TokenClaims, encode_token
from tomoni.database import SessionId, UserId
from tomoni.events.publishing import publish_revocation
from tomoni.services import Services

SESSION_IDLE_TIMEOUT = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)


def create_session(connection: Connection, services: Services, user_id: UserId) -> str:
    """Return the new session's bearer token."""
    session_id = SessionId(str(uuid4()))
    expires_at = services.clock() + SESSION_IDLE_TIMEOUT
    connection.execute(
        insert(Session).values(id=session_id, user_id=user_id, expires_at=expires_at)
    )
    return encode_token(services.config, TokenClaims(user_id, session_id))


def renew_session(services: Services, session_id: SessionId, expires_at: datetime) -> None:
    """Postpone the expiry of a session in use, writing at most once in `RENEWAL_INTERVAL`."""
    new_expires_at = services.clock() + SESSION_IDLE_TIMEOUT
    if new_expires_at - expires_at >= RENEWAL_INTERVAL:
        with services.engine.begin() as connection:
            connection.execute(
                update(Session).where(Session.id == session_id).values(expires_at=new_expires_at)
            )


def revoke_sessions(connection: Connection, *criteria: ColumnElement[bool]) -> int:
    """Delete the matching sessions, disconnect their sockets, and return their count."""
    session_ids = connection.scalars(delete(Session).where(*criteria).returning(Session.id)).all()
    for session_id in session_ids:
        publish_revocation(connection, session_id)
    return len(session_ids)


def sign_out(services: Services, session_id: SessionId) -> None:
    with services.engine.begin() as connection:
        load_caller(connection, session_id, services.clock())
        revoke_sessions(connection, Session.id == session_id)


def sign_out_others(services: Services, session_id: SessionId) -> None:
    with services.engine.begin() as connection:
        user_id = load_caller(connection, session_id, services.clock()).user_id
        revoke_sessions(connection, Session.user_id == user_id, Session.id != session_id)

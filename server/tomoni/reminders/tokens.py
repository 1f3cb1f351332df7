from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Connection, delete, insert, or_, select

from tomoni.auth.caller import lock_caller_couple
from tomoni.auth.models import Session
from tomoni.database import SessionId, UserId, is_any_of
from tomoni.reminders.models import PushToken
from tomoni.services import Services


def register_push_token(services: Services, session_id: SessionId, token: str) -> None:
    """Make `token` the session's only one, taking it from an earlier session of the same phone."""
    with services.engine.begin() as connection:
        lock_caller_couple(connection, session_id, services.clock())
        connection.execute(
            delete(PushToken).where(
                or_(PushToken.session_id == session_id, PushToken.token == token)
            )
        )
        connection.execute(insert(PushToken).values(session_id=session_id, token=token))


def load_push_tokens(
    connection: Connection, user_ids: Collection[UserId], now: datetime
) -> dict[UserId, list[str]]:
    tokens_by_user: dict[UserId, list[str]] = {user_id: [] for user_id in user_ids}
    for user_id, token in connection.execute(
        select(Session.user_id, PushToken.token)
        .join_from(PushToken, Session)
        .where(is_any_of(Session.user_id, user_ids), Session.expires_at > now)
    ):
        tokens_by_user[user_id].append(token)
    return tokens_by_user

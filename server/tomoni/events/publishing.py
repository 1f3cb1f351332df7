"""Notifications to every server process. Each is delivered only if its transaction commits."""

from collections.abc import Iterable

from sqlalchemy import Connection, bindparam, func, select

from tomoni.database import SessionId, UserId

CHANGE_CHANNEL = "tomoni_change"
REVOCATION_CHANNEL = "tomoni_revocation"

NOTIFY = func.pg_notify(bindparam("channel"), bindparam("payload"))
_SELECT_NOTIFY = select(NOTIFY)


def publish(connection: Connection, channel: str, payload: str) -> None:
    """Send `payload`, which must be shorter than 8,000 bytes, to the subscribers of `channel`."""
    connection.execute(_SELECT_NOTIFY, {"channel": channel, "payload": payload})


def format_change_payload(user_ids: Iterable[UserId]) -> str:
    return ",".join(user_ids)


def parse_change_payload(payload: str) -> list[UserId]:
    return [UserId(user_id) for user_id in payload.split(",")]


def publish_change(connection: Connection, user_ids: Iterable[UserId]) -> None:
    """Tell the users' phones to sync."""
    publish(connection, CHANGE_CHANNEL, format_change_payload(user_ids))


def publish_revocation(connection: Connection, session_id: SessionId) -> None:
    """Disconnect the session's sockets."""
    publish(connection, REVOCATION_CHANNEL, session_id)

"""A couple's revision and record count."""

from sqlalchemy import Connection, bindparam, update

from tomoni.couples.membership import CoupleState
from tomoni.couples.models import Couple
from tomoni.errors import ApiError, ErrorCode
from tomoni.events.publishing import CHANGE_CHANNEL, NOTIFY, format_change_payload
from tomoni.prepared_statements import PreparedStatement

MAX_RECORD_COUNT = 200_000

_SAVE_AND_NOTIFY = PreparedStatement(
    update(Couple)
    .where(Couple.id == bindparam("couple_id"))
    .values(revision=bindparam("new_revision"), record_count=bindparam("new_record_count"))
    .returning(NOTIFY.label("notification"))
)


def ensure_capacity(couple: CoupleState, added_count: int) -> None:
    if couple.record_count + added_count > MAX_RECORD_COUNT:
        raise ApiError(
            ErrorCode.RECORD_LIMIT_REACHED, f"A couple holds at most {MAX_RECORD_COUNT:,} records."
        )


def save_counters(connection: Connection, couple: CoupleState) -> None:
    """Store the counters and tell the members' phones to sync, in one round trip."""
    _SAVE_AND_NOTIFY.execute(
        connection,
        {
            "couple_id": couple.id,
            "new_revision": couple.revision,
            "new_record_count": couple.record_count,
            "channel": CHANGE_CHANNEL,
            "payload": format_change_payload(couple.member_ids),
        },
    )

"""The queue of pushes. Any number of workers can process it at once."""

import logging
from concurrent.futures import Executor, ThreadPoolExecutor
from datetime import datetime, timedelta
from itertools import compress

from sqlalchemy import ARRAY, Connection, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from tomoni.accounts.models import User
from tomoni.database import is_any_of
from tomoni.push import PushError, PushSender
from tomoni.reminders.due_pushes import MAX_DOSE_AGE, DeliveryKey, DuePush, list_due_pushes
from tomoni.reminders.messages import build_message
from tomoni.reminders.models import PushDelivery
from tomoni.reminders.tokens import load_push_tokens
from tomoni.services import Services

BATCH_SIZE = 500
SENDER_THREAD_COUNT = 50
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DOUBLINGS = 3
DELIVERY_RETENTION = timedelta(days=1)

_KEY_COLUMNS = [getattr(PushDelivery, name) for name in DeliveryKey._fields]
_RETRY_DELAY = FIRST_RETRY_DELAY * func.power(
    2, func.least(PushDelivery.failure_count, MAX_RETRY_DOUBLINGS)
)

logger = logging.getLogger(__name__)


def process_deliveries(services: Services) -> None:
    """Make one pass: enqueue the pushes that are due, then attempt each that is ready."""
    started_at = services.clock()
    with services.engine.begin() as connection:
        _enqueue_due_pushes(connection, started_at)

    with ThreadPoolExecutor(SENDER_THREAD_COUNT) as executor:
        while True:
            with services.engine.begin() as connection:
                ids_by_key = _claim_deliveries(connection, started_at)
                if not ids_by_key:
                    return
                _attempt_deliveries(connection, services, executor, ids_by_key)


def delete_old_deliveries(connection: Connection, now: datetime) -> int:
    return connection.execute(
        delete(PushDelivery).where(PushDelivery.scheduled_at < now - DELIVERY_RETENTION)
    ).rowcount


def _enqueue_due_pushes(connection: Connection, now: datetime) -> None:
    known_keys = connection.execute(
        select(*_KEY_COLUMNS).where(PushDelivery.scheduled_at >= now - MAX_DOSE_AGE)
    )
    new_keys = {push.key for push in list_due_pushes(connection, now)}
    new_keys -= {DeliveryKey._make(row) for row in known_keys}
    if not new_keys:
        return
    # Sorted, so that two workers that insert the same keys cannot deadlock.
    values_by_column = zip(_KEY_COLUMNS, zip(*sorted(new_keys), strict=True), strict=True)
    key_arrays = [literal(list(values), ARRAY(column.type)) for column, values in values_by_column]
    rows = select(*map(func.unnest, key_arrays), literal(0), literal(now))
    connection.execute(
        insert(PushDelivery)
        .from_select([*DeliveryKey._fields, "failure_count", "next_attempt_at"], rows)
        .on_conflict_do_nothing()
    )


def _claim_deliveries(connection: Connection, ready_at: datetime) -> dict[DeliveryKey, int]:
    """Lock a batch until the transaction ends, and return its ids. Other workers skip it."""
    rows = connection.execute(
        select(PushDelivery.id, *_KEY_COLUMNS)
        .where(PushDelivery.sent_at.is_(None), PushDelivery.next_attempt_at <= ready_at)
        .order_by(PushDelivery.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return {DeliveryKey._make(row[1:]): row.id for row in rows}


def _attempt_deliveries(
    connection: Connection,
    services: Services,
    executor: Executor,
    ids_by_key: dict[DeliveryKey, int],
) -> None:
    now = services.clock()
    recipient_ids = {key.recipient_id for key in ids_by_key}
    couple_ids = connection.scalars(
        select(User.couple_id).where(is_any_of(User.id, recipient_ids))
    ).all()
    pushes_by_id = {
        ids_by_key[push.key]: push
        for push in list_due_pushes(connection, now, couple_ids)
        if push.key in ids_by_key
    }
    tokens_by_user = load_push_tokens(connection, recipient_ids, now)
    results = executor.map(
        lambda push: _send_push(services.push_sender, push, tokens_by_user[push.plan.recipient_id]),
        pushes_by_id.values(),
    )
    sent_ids = set(compress(pushes_by_id, results))
    failed_ids = pushes_by_id.keys() - sent_ids
    obsolete_ids = set(ids_by_key.values()) - pushes_by_id.keys()

    connection.execute(
        update(PushDelivery).where(is_any_of(PushDelivery.id, sent_ids)).values(sent_at=now)
    )
    connection.execute(
        update(PushDelivery)
        .where(is_any_of(PushDelivery.id, failed_ids))
        .values(failure_count=PushDelivery.failure_count + 1, next_attempt_at=now + _RETRY_DELAY)
    )
    # A push that becomes due again, as after an undo, is enqueued anew.
    connection.execute(delete(PushDelivery).where(is_any_of(PushDelivery.id, obsolete_ids)))


def _send_push(push_sender: PushSender, push: DuePush, tokens: list[str]) -> bool:
    """Send to each of the recipient's phones, and return whether any received it."""
    title, body = build_message(push)
    is_sent = False
    for token in tokens:
        try:
            push_sender.send(token, title, body, dose_id=push.dose.id)
        except PushError:
            continue
        except Exception:
            # Raising would roll the batch back, and its other pushes would be sent twice.
            logger.exception("The push sender failed")
        else:
            is_sent = True
    return is_sent

from datetime import datetime
from uuid import uuid4

from sqlalchemy import Connection, delete, insert, select, update

from tomoni.accounts import schemas
from tomoni.accounts.models import DeletedAccount, User
from tomoni.auth.caller import load_caller, lock_caller_couple
from tomoni.auth.models import Session, SignInCode
from tomoni.auth.sessions import SESSION_IDLE_TIMEOUT, revoke_sessions
from tomoni.auth.tokens import compute_digest
from tomoni.couples.membership import create_solo_couple, delete_couple, update_couple
from tomoni.database import SessionId, UserId
from tomoni.events.publishing import publish_change
from tomoni.rate_limits import delete_counters
from tomoni.schemas import Language
from tomoni.services import Services


def find_or_create_user(
    connection: Connection, email: str, language: Language, now: datetime
) -> UserId:
    """Return the user's id, and keep the user from being deleted until the transaction ends."""
    existing_id = connection.scalar(
        select(User.id).where(User.email == email).with_for_update(read=True, key_share=True)
    )
    if existing_id is not None:
        return existing_id

    user_id = UserId(str(uuid4()))
    couple_id = create_solo_couple(connection, user_id, "sign_up", now)
    connection.execute(
        insert(User).values(
            id=user_id, email=email, couple_id=couple_id, language=language, created_at=now
        )
    )
    return user_id


def load_user(connection: Connection, user_id: UserId) -> schemas.User:
    row = connection.execute(select(User).where(User.id == user_id)).one()
    return schemas.User.model_validate(row)


def get_account(services: Services, session_id: SessionId) -> schemas.User:
    with services.begin_snapshot() as connection:
        return load_user(connection, load_caller(connection, session_id, services.clock()).user_id)


def update_account(
    services: Services, session_id: SessionId, changes: schemas.AccountUpdate
) -> schemas.User:
    with services.engine.begin() as connection:
        user_id, couple = lock_caller_couple(connection, session_id, services.clock())
        if values := changes.model_dump(exclude_unset=True):
            connection.execute(update(User).where(User.id == user_id).values(values))
            publish_change(connection, couple.member_ids)
        return load_user(connection, user_id)


def delete_account(services: Services, session_id: SessionId) -> None:
    """Delete the user. A remaining member keeps the records and becomes the patient."""
    with services.engine.begin() as connection:
        user_id, couple = lock_caller_couple(connection, session_id, services.clock())
        email = load_user(connection, user_id).email
        connection.execute(delete(SignInCode).where(SignInCode.email == email))
        delete_counters(connection, services.config, [email, user_id])
        revoke_sessions(connection, Session.user_id == user_id)
        connection.execute(delete(User).where(User.id == user_id))
        connection.execute(
            insert(DeletedAccount).values(
                user_digest=_compute_user_digest(services, user_id),
                expires_at=services.clock() + SESSION_IDLE_TIMEOUT,
            )
        )

        remaining_ids = [member_id for member_id in couple.member_ids if member_id != user_id]
        if remaining_ids:
            update_couple(connection, couple.id, patient_id=remaining_ids[0], partner_id=None)
            publish_change(connection, remaining_ids)
        else:
            delete_couple(connection, couple.id)


def is_account_deleted(services: Services, user_id: UserId) -> bool:
    digest = _compute_user_digest(services, user_id)
    with services.engine.connect() as connection:
        query = select(DeletedAccount).where(DeletedAccount.user_digest == digest)
        return connection.execute(query).first() is not None


def _compute_user_digest(services: Services, user_id: UserId) -> str:
    return compute_digest(services.config, "deleted-account", user_id)

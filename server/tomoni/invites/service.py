"""The inviter's side of an invite."""

from datetime import datetime, timedelta

from sqlalchemy import Connection, delete, insert

from tomoni.auth.caller import lock_caller_couple
from tomoni.config import Config
from tomoni.database import CoupleId, SessionId
from tomoni.errors import ApiError, ErrorCode
from tomoni.events.publishing import publish_change
from tomoni.invites import schemas
from tomoni.invites.codes import generate_invite_code
from tomoni.invites.models import Invite
from tomoni.schemas import Role
from tomoni.services import Services

INVITE_LIFETIME = timedelta(hours=72)


def describe_invite(
    config: Config, code: str, inviter_role: Role, expires_at: datetime
) -> schemas.Invite:
    url = f"{str(config.public_url).rstrip('/')}/join/{code}"
    return schemas.Invite(code=code, url=url, expires_at=expires_at, inviter_role=inviter_role)


def create_invite(services: Services, session_id: SessionId, inviter_role: Role) -> schemas.Invite:
    now = services.clock()
    invite = describe_invite(
        services.config, generate_invite_code(), inviter_role, now + INVITE_LIFETIME
    )
    with services.engine.begin() as connection:
        user_id, couple = lock_caller_couple(connection, session_id, now)
        if couple.is_linked:
            raise ApiError(ErrorCode.ALREADY_LINKED)
        _delete_open_invite(connection, couple.id)
        connection.execute(
            insert(Invite).values(
                code=invite.code,
                couple_id=couple.id,
                created_by=user_id,
                inviter_role=inviter_role,
                expires_at=invite.expires_at,
            )
        )
        publish_change(connection, couple.member_ids)
    return invite


def cancel_invite(services: Services, session_id: SessionId) -> None:
    with services.engine.begin() as connection:
        couple = lock_caller_couple(connection, session_id, services.clock()).couple
        _delete_open_invite(connection, couple.id)
        publish_change(connection, couple.member_ids)


def _delete_open_invite(connection: Connection, couple_id: CoupleId) -> None:
    connection.execute(
        delete(Invite).where(Invite.couple_id == couple_id, Invite.used_by.is_(None))
    )

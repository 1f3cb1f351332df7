"""The invitee's side of an invite."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Connection, select, update

from tomoni.accounts import schemas as account_schemas
from tomoni.accounts.models import User
from tomoni.accounts.service import load_user
from tomoni.auth.caller import Caller, load_caller
from tomoni.couples.membership import (
    CoupleState,
    delete_couple,
    lock_couples,
    move_user,
    update_couple,
)
from tomoni.couples.models import Couple
from tomoni.database import CoupleId, SessionId
from tomoni.errors import ApiError, ErrorCode
from tomoni.events.publishing import publish_change
from tomoni.invites.codes import normalize_invite_code
from tomoni.invites.models import Invite
from tomoni.invites.schemas import InvitePreview, SoloDataChoice
from tomoni.rate_limits import RateLimit
from tomoni.records.merging import copy_records
from tomoni.schemas import Role
from tomoni.services import Services

LOOKUPS_BY_USER = RateLimit("invite_lookup_user", 20, timedelta(minutes=15))
LOOKUPS_BY_IP = RateLimit("invite_lookup_ip", 200, timedelta(minutes=15))


@dataclass(frozen=True)
class UsableInvite:
    code: str
    couple_id: CoupleId
    inviter_name: str | None
    invitee_role: Role
    expires_at: datetime


def preview_invite(
    services: Services, session_id: SessionId, code: str, client_ip: str | None
) -> InvitePreview:
    _, invite = _look_up_invite(services, session_id, code, client_ip)
    return InvitePreview.model_validate(invite)


def join_couple(
    services: Services,
    session_id: SessionId,
    code: str,
    solo_data: SoloDataChoice | None,
    client_ip: str | None,
) -> account_schemas.User:
    caller, invite = _look_up_invite(services, session_id, code, client_ip)
    now = services.clock()
    with services.engine.begin() as connection:
        # The look-up only found which couples to lock. It is repeated under their locks.
        couples = lock_couples(connection, caller.couple.id, invite.couple_id)
        caller = load_caller(connection, session_id, now)
        invite = _load_usable_invite(connection, caller, code, now)
        if caller.couple.id not in couples:
            raise ApiError(ErrorCode.COUPLE_CHANGED)

        solo, target = couples[caller.couple.id], couples[invite.couple_id]
        if solo.record_count > 0 and solo_data is None:
            raise ApiError(ErrorCode.SOLO_DATA_CHOICE_REQUIRED)
        if solo_data == "bring":
            copy_records(connection, solo, target)
        merge_membership(connection, solo, target, invite.invitee_role)
        connection.execute(
            update(Invite).where(Invite.code == invite.code).values(used_by=caller.user_id)
        )
        return load_user(connection, caller.user_id)


def merge_membership(
    connection: Connection, solo: CoupleState, target: CoupleState, invitee_role: Role
) -> None:
    """Move the member of `solo` into `target`, and delete `solo` with its open invite."""
    invitee_id, inviter_id = solo.patient_id, target.patient_id
    is_invitee_patient = invitee_role == "patient"
    move_user(connection, invitee_id, target.id)
    update_couple(
        connection,
        target.id,
        patient_id=invitee_id if is_invitee_patient else inviter_id,
        partner_id=inviter_id if is_invitee_patient else invitee_id,
        pro_until=max(filter(None, [solo.pro_until, target.pro_until]), default=None),
        # The reason why the inviter was solo no longer applies.
        origin="sign_up",
    )
    delete_couple(connection, solo.id)
    publish_change(connection, [inviter_id, invitee_id])


def _look_up_invite(
    services: Services, session_id: SessionId, code: str, client_ip: str | None
) -> tuple[Caller, UsableInvite]:
    now = services.clock()
    with services.engine.connect() as connection:
        caller = load_caller(connection, session_id, now)
    LOOKUPS_BY_USER.enforce(services, caller.user_id)
    LOOKUPS_BY_IP.enforce(services, client_ip)
    with services.engine.connect() as connection:
        return caller, _load_usable_invite(connection, caller, code, now)


def _load_usable_invite(
    connection: Connection, caller: Caller, code: str, now: datetime
) -> UsableInvite:
    """Return the invite, or raise the first of the errors below that applies."""
    row = connection.execute(
        select(Invite, User.display_name, Couple.partner_id)
        .join(User, User.id == Invite.created_by)
        .join(Couple, Couple.id == Invite.couple_id)
        .where(Invite.code == normalize_invite_code(code))
    ).first()
    if row is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND)
    if row.created_by == caller.user_id:
        raise ApiError(ErrorCode.OWN_INVITE)
    if caller.couple.is_linked:
        raise ApiError(ErrorCode.ALREADY_LINKED)
    if row.partner_id is not None:
        raise ApiError(ErrorCode.COUPLE_FULL)
    if row.used_by is not None:
        raise ApiError(ErrorCode.INVITE_USED)
    if row.expires_at <= now:
        raise ApiError(ErrorCode.INVITE_EXPIRED)
    return UsableInvite(
        code=row.code,
        couple_id=row.couple_id,
        inviter_name=row.display_name,
        invitee_role="partner" if row.inviter_role == "patient" else "patient",
        expires_at=row.expires_at,
    )

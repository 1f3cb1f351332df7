"""Everything about the caller but the records, in the one query that an empty sync costs."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Connection, and_, select
from sqlalchemy.orm import aliased

from tomoni.accounts import schemas as account_schemas
from tomoni.accounts.models import User
from tomoni.auth.caller import IS_CURRENT_SESSION
from tomoni.auth.models import Session
from tomoni.couples import schemas
from tomoni.couples.models import Couple
from tomoni.database import SessionId
from tomoni.errors import ApiError, ErrorCode
from tomoni.invites.models import Invite
from tomoni.invites.service import describe_invite
from tomoni.prepared_statements import PreparedStatement
from tomoni.services import Services
from tomoni.sync.cursor import Cursor

_OtherMember = aliased(User)

_SELECT_OVERVIEW = PreparedStatement(
    select(
        *(User.__table__.c[name] for name in account_schemas.User.model_fields),
        Session.expires_at.label("session_expires_at"),
        Couple.patient_id,
        Couple.origin,
        Couple.pro_until,
        Couple.epoch,
        Couple.revision,
        _OtherMember.id.label("other_id"),
        _OtherMember.display_name.label("other_display_name"),
        Invite.code.label("invite_code"),
        Invite.inviter_role,
        Invite.expires_at.label("invite_expires_at"),
    )
    .join_from(Session, User)
    .join(Couple, Couple.id == User.couple_id)
    .outerjoin(_OtherMember, and_(_OtherMember.couple_id == Couple.id, _OtherMember.id != User.id))
    .outerjoin(Invite, and_(Invite.couple_id == Couple.id, Invite.used_by.is_(None)))
    .where(IS_CURRENT_SESSION)
)


@dataclass(frozen=True)
class Overview:
    user: account_schemas.User
    couple: schemas.Couple
    head_cursor: Cursor
    session_expires_at: datetime


def load_overview(connection: Connection, services: Services, session_id: SessionId) -> Overview:
    now = services.clock()
    row = _SELECT_OVERVIEW.execute(connection, {"session_id": session_id, "now": now}).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)

    members = [schemas.Member(id=row.id, display_name=row.display_name)]
    if row.other_id is not None:
        members.append(schemas.Member(id=row.other_id, display_name=row.other_display_name))
    invite = None
    if row.invite_code is not None and row.invite_expires_at > now:
        invite = describe_invite(
            services.config, row.invite_code, row.inviter_role, row.invite_expires_at
        )
    couple = schemas.Couple(
        id=row.couple_id,
        members=sorted(members, key=lambda member: member.id != row.patient_id),
        patient_id=row.patient_id,
        pro_active=row.pro_until is not None and row.pro_until > now,
        pro_until=row.pro_until,
        origin=row.origin,
        invite=invite,
    )
    return Overview(
        user=account_schemas.User.model_validate(row),
        couple=couple,
        head_cursor=Cursor(row.couple_id, str(row.epoch), row.revision),
        session_expires_at=row.session_expires_at,
    )

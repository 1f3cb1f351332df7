from datetime import datetime

from sqlalchemy import Connection

from tomoni.accounts.schemas import User
from tomoni.accounts.service import load_user
from tomoni.auth.caller import lock_caller_couple
from tomoni.couples.membership import CoupleState, create_solo_couple, move_user, update_couple
from tomoni.couples.overview import load_overview
from tomoni.couples.schemas import Couple
from tomoni.database import SessionId
from tomoni.errors import ApiError, ErrorCode
from tomoni.events.publishing import publish_change
from tomoni.services import Services


def get_couple(services: Services, session_id: SessionId) -> Couple:
    with services.engine.connect() as connection:
        return load_overview(connection, services, session_id).couple


def unlink(services: Services, session_id: SessionId) -> User:
    """Move the supporting partner to an empty couple, whichever member asks."""
    now = services.clock()
    with services.engine.begin() as connection:
        user_id, couple = lock_caller_couple(connection, session_id, now)
        if couple.partner_id is None:
            raise ApiError(ErrorCode.NOT_LINKED)
        solo_couple_id = create_solo_couple(connection, couple.partner_id, "unlink", now)
        move_user(connection, couple.partner_id, solo_couple_id)
        update_couple(connection, couple.id, partner_id=None)
        publish_change(connection, couple.member_ids)
        return load_user(connection, user_id)


def hand_over_patient_role(services: Services, session_id: SessionId) -> Couple:
    with services.engine.begin() as connection:
        user_id, couple = lock_caller_couple(connection, session_id, services.clock())
        if not couple.is_linked:
            raise ApiError(ErrorCode.NOT_LINKED)
        if user_id != couple.patient_id:
            raise ApiError(ErrorCode.NOT_PATIENT)
        update_couple(connection, couple.id, patient_id=couple.partner_id, partner_id=user_id)
        publish_change(connection, couple.member_ids)
        return load_overview(connection, services, session_id).couple


def set_paid_tier(connection: Connection, couple: CoupleState, pro_until: datetime | None) -> None:
    """Set when the locked couple's paid tier ends. `None` removes the tier."""
    update_couple(connection, couple.id, pro_until=pro_until)
    publish_change(connection, couple.member_ids)

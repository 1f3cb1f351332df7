"""Demo accounts and records, all fictional."""

from datetime import datetime

from sqlalchemy import Connection, select

from dev.logins import ensure_user
from dev.seed.history import build_history
from tomoni.accounts.models import User
from tomoni.auth.caller import Caller
from tomoni.couples.membership import CoupleState, lock_couples
from tomoni.database import UserId
from tomoni.invites.joining import merge_membership
from tomoni.records.writer import write_mutations

PATIENT_EMAIL = "aoi@example.com"


def seed_demo_accounts(connection: Connection, now: datetime) -> None:
    """Create a linked couple with a history, and an empty solo user, unless any exists."""
    emails = (PATIENT_EMAIL, "ren@example.com", "mika@example.com")
    if connection.scalar(select(User.id).where(User.email.in_(emails))):
        return
    patient_id, partner_id, _ = (
        ensure_user(connection, email, display_name, now)
        for email, display_name in zip(emails, ("Aoi", "Ren", "Mika"), strict=True)
    )
    merge_membership(
        connection,
        solo=_lock_couple_of(connection, partner_id),
        target=_lock_couple_of(connection, patient_id),
        invitee_role="partner",
    )

    patient = Caller(patient_id, _lock_couple_of(connection, patient_id))
    for result in write_mutations(connection, patient, now, build_history(now, str(patient_id))):
        if result.error:
            raise ValueError(f"A demo record was refused: {result.error.to_body()}")


def _lock_couple_of(connection: Connection, user_id: UserId) -> CoupleState:
    couple_id = connection.execute(select(User.couple_id).where(User.id == user_id)).scalar_one()
    return lock_couples(connection, couple_id)[couple_id]

"""The operator's commands: `flask --app tomoni.wsgi <command>`."""

from datetime import timedelta

import click
from flask import Blueprint
from sqlalchemy import delete, func, select, update

from tomoni.accounts.models import DeletedAccount, User
from tomoni.auth.models import Session, SignInCode
from tomoni.auth.schemas import normalize_email
from tomoni.auth.sessions import revoke_sessions
from tomoni.clock import format_instant
from tomoni.couples.membership import lock_couples
from tomoni.couples.models import Couple
from tomoni.couples.service import set_paid_tier
from tomoni.invites.models import Invite
from tomoni.rate_limits import RateLimitCounter
from tomoni.records.models import MutationReceipt
from tomoni.reminders.deliveries import delete_old_deliveries
from tomoni.services import get_services

# Until it is deleted, an expired invite is reported as expired and not as unknown.
EXPIRED_INVITE_RETENTION = timedelta(days=30)

blueprint = Blueprint("commands", __name__, cli_group=None)


@blueprint.cli.command("clean-up")
def delete_expired_rows() -> None:
    """Delete every row that has expired."""
    services = get_services()
    now = services.clock()
    deletions = (
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(Invite).where(Invite.expires_at <= now - EXPIRED_INVITE_RETENTION),
        delete(MutationReceipt).where(MutationReceipt.expires_at <= now),
        delete(DeletedAccount).where(DeletedAccount.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
    )
    with services.engine.begin() as connection:
        row_count = sum(connection.execute(deletion).rowcount for deletion in deletions)
        row_count += delete_old_deliveries(connection, now)
        row_count += revoke_sessions(connection, Session.expires_at <= now)
    click.echo(f"Deleted {row_count} expired rows.")


@blueprint.cli.command("finish-restore")
def finish_restore() -> None:
    """Make every phone sync from zero. Run this after a restore, before serving requests."""
    with get_services().engine.begin() as connection:
        # Random and not incremented, so that restoring one dump twice gives two epochs.
        couple_count = connection.execute(
            update(Couple).values(epoch=func.gen_random_uuid())
        ).rowcount
        # These may have been used or cancelled since the dump.
        connection.execute(delete(SignInCode))
        connection.execute(delete(Invite).where(Invite.used_by.is_(None)))
    click.echo(f"Started a new epoch for {couple_count} couples.")


@blueprint.cli.command("grant-paid-tier")
@click.argument("email", type=normalize_email)
@click.option("--days", type=click.IntRange(0, 36_500), required=True, help="0 ends the tier now.")
def grant_paid_tier(email: str, days: int) -> None:
    """Give the couple of EMAIL the paid tier for a number of days from now."""
    services = get_services()
    pro_until = services.clock() + timedelta(days=days)
    with services.engine.begin() as connection:
        couple_ids = connection.scalars(select(User.couple_id).where(User.email == email))
        couples = lock_couples(connection, *couple_ids)
        if not couples:
            raise click.ClickException("No account has this email address.")
        [couple] = couples.values()
        set_paid_tier(connection, couple, pro_until)
    click.echo(f"The paid tier ends at {format_instant(pro_until)}.")

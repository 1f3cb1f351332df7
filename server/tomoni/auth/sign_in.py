"""Sign-in by a one-time code sent by email."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import Connection, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from tomoni.accounts.service import find_or_create_user, load_user
from tomoni.auth.models import SignInCode
from tomoni.auth.schemas import CodeRequest, CodeVerification, SignInResponse
from tomoni.auth.sessions import create_session
from tomoni.auth.sign_in_mail import build_sign_in_mail
from tomoni.auth.tokens import compute_digest
from tomoni.errors import ApiError, ErrorCode
from tomoni.mail import MailDeliveryError
from tomoni.rate_limits import RateLimit
from tomoni.schemas import Language
from tomoni.services import Services

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5

REQUESTS_BY_IP = RateLimit("code_request_ip", 100, timedelta(minutes=15))
REQUESTS_BY_EMAIL = RateLimit("code_request_email", 5, timedelta(minutes=15))
DAILY_REQUESTS_BY_EMAIL = RateLimit("code_request_email_daily", 20, timedelta(days=1))
VERIFICATIONS_BY_IP = RateLimit("code_verification_ip", 200, timedelta(minutes=15))

logger = logging.getLogger(__name__)


def send_code(services: Services, request: CodeRequest, client_ip: str | None) -> None:
    """Email a new code, which replaces any earlier one."""
    REQUESTS_BY_IP.enforce(services, client_ip)
    REQUESTS_BY_EMAIL.enforce(services, request.email)
    DAILY_REQUESTS_BY_EMAIL.enforce(services, request.email)

    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_digest": _compute_code_digest(services, request.email, code),
        "language": request.language,
        "failed_attempt_count": 0,
        "expires_at": services.clock() + CODE_LIFETIME,
    }
    with services.engine.begin() as connection:
        connection.execute(
            insert(SignInCode)
            .values(email=request.email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )

    try:
        services.mail_sender.send(build_sign_in_mail(request, code, CODE_LIFETIME))
    except MailDeliveryError:
        logger.exception("The mail server did not accept a sign-in mail")
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from None


def redeem_code(
    services: Services, verification: CodeVerification, client_ip: str | None
) -> SignInResponse:
    VERIFICATIONS_BY_IP.enforce(services, client_ip)
    with services.engine.begin() as connection:
        language = _consume_code(connection, services, verification)
        if language is not None:
            user_id = find_or_create_user(
                connection, verification.email, language, services.clock()
            )
            token = create_session(connection, services, user_id)
            return SignInResponse(token=token, user=load_user(connection, user_id))
    # Raised after the commit, so that the failed attempt stays counted.
    raise ApiError(ErrorCode.INVALID_CODE)


def _consume_code(
    connection: Connection, services: Services, verification: CodeVerification
) -> Language | None:
    """Delete a correct code and return its mail's language, or count a failed attempt."""
    has_email = SignInCode.email == verification.email
    stored = connection.execute(
        select(SignInCode.code_digest, SignInCode.language)
        .where(
            has_email,
            SignInCode.expires_at > services.clock(),
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .with_for_update()
    ).first()
    if stored is None:
        return None

    digest = _compute_code_digest(services, verification.email, verification.code)
    if not hmac.compare_digest(digest, stored.code_digest):
        connection.execute(
            update(SignInCode)
            .where(has_email)
            .values(failed_attempt_count=SignInCode.failed_attempt_count + 1)
        )
        return None

    connection.execute(delete(SignInCode).where(has_email))
    language: Language = stored.language
    return language


def _compute_code_digest(services: Services, email: str, code: str) -> str:
    return compute_digest(services.config, "sign-in-code", f"{email}:{code}")

"""Everything that is derived from SECRET_KEY."""

import hmac
from typing import NamedTuple

import jwt

from tomoni.config import Config
from tomoni.database import SessionId, UserId
from tomoni.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    user_id: UserId
    session_id: SessionId


def _get_signing_key(config: Config) -> jwt.Key:
    return jwt.Key.from_secret(config.secret_key.get_secret_value(), ALGORITHM)


def encode_token(config: Config, claims: TokenClaims) -> str:
    """Return a JWT with no expiry of its own: the session's row decides whether it is valid."""
    payload = {"sub": claims.user_id, "sid": claims.session_id}
    return jwt.encode(payload, _get_signing_key(config), ALGORITHM)


def decode_token(config: Config, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token.encode("ascii"),
            _get_signing_key(config),
            [ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise ApiError(ErrorCode.UNAUTHORIZED) from None
    return TokenClaims(payload["sub"], payload["sid"])


def compute_digest(config: Config, purpose: str, value: str) -> str:
    """Return a keyed hash, which a copy of the database alone cannot reverse by enumeration."""
    key = config.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()

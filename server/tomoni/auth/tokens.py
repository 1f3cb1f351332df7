"""Everything that is derived from SECRET_KEY."""

import hmac
from functools import lru_cache
from typing import NamedTuple

import jwt
from pydantic import SecretStr

from tomoni.config import Config
from tomoni.database import SessionId, UserId
from tomoni.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
MAX_CACHED_TOKENS = 10_000


class TokenClaims(NamedTuple):
    user_id: UserId
    session_id: SessionId


def _build_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def encode_token(config: Config, claims: TokenClaims) -> str:
    """Return a JWT with no expiry of its own: the session's row decides whether it is valid."""
    payload = {"sub": claims.user_id, "sid": claims.session_id}
    return jwt.encode(payload, _build_signing_key(config.secret_key), ALGORITHM)


def decode_token(config: Config, token: str) -> TokenClaims:
    return _verify_signature(config.secret_key, token)


@lru_cache(maxsize=MAX_CACHED_TOKENS)
def _verify_signature(secret_key: SecretStr, token: str) -> TokenClaims:
    """A token's claims never change, and a failure is not cached. Revocation is checked later."""
    try:
        payload = jwt.decode(
            token.encode("ascii"),
            _build_signing_key(secret_key),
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

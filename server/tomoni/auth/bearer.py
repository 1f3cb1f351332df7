"""The bearer token scheme of the HTTP routes.

The scheme checks only the token's signature. It yields a session id, and the functions that turn a
session id into a user (`tomoni.auth.caller`) check the session's row, in the route's transaction.
"""

from apiflask import HTTPTokenAuth
from flask import g

from tomoni.auth.tokens import TokenClaims, decode_token
from tomoni.database import SessionId
from tomoni.services import get_services


def _verify_token(token: str | None) -> bool:
    g.token_claims = decode_token(get_services().config, token or "")
    return True


def get_token_claims() -> TokenClaims:
    claims: TokenClaims = g.token_claims
    return claims


def get_session_id() -> SessionId:
    return get_token_claims().session_id


bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(_verify_token)

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Literal
from uuid import UUID

import jwt
from pydantic import SecretStr

from kyytitori.core.errors.common import UnauthenticatedError

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)

Audience = Literal["app", "operator"]


@dataclass(frozen=True, slots=True)
class TokenClaims:
    session_id: UUID
    expires_at: datetime


@cache
def load_key(secret: SecretStr) -> jwt.Key:
    """Cached, because every authenticated call needs the key."""
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, *, audience: Audience, secret: SecretStr) -> str:
    payload = {"sid": str(claims.session_id), "exp": claims.expires_at, "aud": audience}
    return jwt.encode(payload, load_key(secret), algorithm=ALGORITHM)


def decode_token(
    token: str, *, audience: Audience, secret: SecretStr, now: datetime
) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_key(secret),
            algorithms=[ALGORITHM],
            audience=audience,
            # Expiry is compared with `now`, because PyJWT reads only the system clock.
            options={"require": ["sid", "exp", "aud"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    claims = TokenClaims(UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC))
    if claims.expires_at <= now:
        raise UnauthenticatedError
    return claims

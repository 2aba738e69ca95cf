import hmac

from pydantic import SecretStr


def calculate_hmac(message: str, *, secret: SecretStr) -> str:
    """Return a digest of `message` that cannot be brute-forced from a database dump alone."""
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()

"""One-way storage of credentials."""

import hashlib


def hash_token(token: str) -> str:
    """Hash a session token or a device secret. Both are 256 random bits, so a fast hash is sufficient."""
    return hashlib.sha256(token.encode()).hexdigest()

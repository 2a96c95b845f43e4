"""Encrypts a network password for the time between the request and its delivery to the device."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from relaywatch.config import get_settings


def create_cipher() -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"relaywatch net config password")
    return Fernet(urlsafe_b64encode(derivation.derive(get_settings().secret_key.get_secret_value().encode())))


def encrypt_password(password: str) -> bytes:
    return create_cipher().encrypt(password.encode())


def decrypt_password(encrypted_password: bytes) -> str:
    """Raises InvalidToken if SECRET_KEY has changed since the encryption."""
    return create_cipher().decrypt(encrypted_password).decode()

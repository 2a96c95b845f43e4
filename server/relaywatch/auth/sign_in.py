"""Sign-in by emailed code. No answer reveals whether an address has an account.

These functions commit, because an attempt has to count even when the request fails.
"""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from relaywatch.auth.models import SignInCode
from relaywatch.auth.schemas import SessionSchema, UserSchema
from relaywatch.auth.sessions import create_session
from relaywatch.auth.users import get_or_create_user
from relaywatch.database import db, delete_unlocked_rows
from relaywatch.errors import RateLimitError, UnauthorizedError
from relaywatch.hashing import begin_hashing_transaction, check_code, generate_code, hash_code
from relaywatch.mail import send_requested_mail
from relaywatch.rate_limits.service import RateLimit

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5

REQUESTS_PER_ADDRESS = RateLimit(
    "codeRequestsPerAddress", 10, timedelta(minutes=15), "tooManyRequests", "Too many codes requested."
)
REQUESTS_PER_NETWORK = RateLimit(
    "codeRequestsPerNetwork", 600, timedelta(minutes=15), "tooManyRequests", "Too many sign-ins from this network."
)
FAILURES_PER_ADDRESS = RateLimit(
    "codeFailuresPerAddress", 20, timedelta(days=1), "tooManyAttempts", "Too many wrong codes."
)

MAIL_SUBJECT = "Your Relaywatch sign-in code"
MAIL_BODY = """\
Your Relaywatch sign-in code is {code}

It works once and expires in {lifetime_minutes} minutes.
If you did not ask for it, you can ignore this message.
"""


def send_code(email: str, client_network: str, now: datetime) -> None:
    """Mail a new code, which replaces any earlier one."""
    code = generate_code()
    with begin_hashing_transaction():
        REQUESTS_PER_NETWORK.consume_attempt(client_network, now)
        REQUESTS_PER_ADDRESS.consume_attempt(email, now)
        store_code(email, hash_code(code), now)
    send_requested_mail(email, MAIL_SUBJECT, MAIL_BODY.format(code=code, lifetime_minutes=CODE_LIFETIME_MINUTES))


def store_code(email: str, code_hash: str, now: datetime) -> None:
    columns = {"code_hash": code_hash, "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES), "failure_count": 0}
    statement = insert(SignInCode).values(email=email, **columns)
    db.session.execute(statement.on_conflict_do_update(index_elements=[SignInCode.email], set_=columns))
    delete_unlocked_rows(SignInCode.email, SignInCode.expires_at <= now)


def verify_code(email: str, code: str, now: datetime) -> SessionSchema:
    with begin_hashing_transaction():
        FAILURES_PER_ADDRESS.require_capacity(email, now)
        stored_code = lock_valid_code(email, now)
        if check_code(stored_code.code_hash, code):
            db.session.delete(stored_code)
            return start_session(email, now)
        stored_code.failure_count += 1
        FAILURES_PER_ADDRESS.record_attempt(email, now)
    raise UnauthorizedError("invalidCode", "That code is not correct. Check the newest email and try again.")


def lock_valid_code(email: str, now: datetime) -> SignInCode:
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= now:
        raise UnauthorizedError("invalidCode", "That code has expired or was already used. Request a new one.")
    if stored_code.failure_count >= MAX_FAILURES_PER_CODE:
        raise RateLimitError("tooManyAttempts", "Too many wrong codes. Request a new one.", retry_after_sec=1)
    return stored_code


def start_session(email: str, now: datetime) -> SessionSchema:
    user = get_or_create_user(email)
    user.first_sign_in_at = user.first_sign_in_at or now
    return SessionSchema(token=create_session(user), user=UserSchema.model_validate(user))

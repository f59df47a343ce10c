"""Sign-in with a one-time code sent by e-mail."""

import hmac
import re
import secrets
import unicodedata
from datetime import datetime, timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete
from sqlalchemy.orm import Session

from creel.auth.errors import CodeExpiredError, CodeUsedError, CodeWrongError, TooManyAttemptsError
from creel.auth.models import LoginCode, User
from creel.auth.schemas import SignIn
from creel.auth.service import find_and_lock_user, start_session
from creel.auth.tokens import hash_code
from creel.errors import ApiError
from creel.rate_limits.service import RateLimit, consume_rate_limit, create_rate_limited_error
from creel.services import Services
from creel.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5

MAIL_BODY = """Your Creel sign-in code is {code}

Enter it in the app within 10 minutes. If you didn't ask for it, you can ignore this e-mail.
"""


async def send_code(settings: Settings, services: Services, email: str, ip_address: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06}"
    await run_in_threadpool(store_code, settings, services, email, code, ip_address)
    try:
        await services.mailer.send_mail(
            email, f"{code} is your Creel code", MAIL_BODY.format(code=code)
        )
    except ApiError:
        # An unsent code must not delay the next request.
        await run_in_threadpool(discard_code, services, email)
        raise


def store_code(
    settings: Settings, services: Services, email: str, code: str, ip_address: str
) -> None:
    now = services.clock.now()
    ip_limit = RateLimit("codes per IP address", settings.codes_per_ip_per_hour, timedelta(hours=1))
    email_limit = RateLimit("codes per e-mail", settings.codes_per_email_per_day, timedelta(days=1))
    with services.session_factory.begin() as session:
        consume_rate_limit(session, ip_limit, ip_address, now)
        # The lock on this counter serialises concurrent requests for one e-mail address.
        consume_rate_limit(session, email_limit, email, now)
        previous = session.get(LoginCode, email, with_for_update=True)
        if previous and not previous.is_used and now < previous.created_at + RESEND_INTERVAL:
            raise create_rate_limited_error(
                "A code was just sent", previous.created_at + RESEND_INTERVAL - now
            )
        session.merge(
            LoginCode(
                email=email,
                code_hash=hash_code(code, settings.secret_key),
                wrong_attempt_count=0,
                is_used=False,
                created_at=now,
            )
        )


def discard_code(services: Services, email: str) -> None:
    with services.session_factory.begin() as session:
        session.execute(delete(LoginCode).filter_by(email=email))


def verify_code(settings: Settings, services: Services, email: str, typed_code: str) -> SignIn:
    now = services.clock.now()
    # NFKC turns the full-width digits of East Asian keyboards into ASCII.
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", typed_code))
    with services.session_factory.begin() as session:
        if redeem_code(session, email, hash_code(code, settings.secret_key), now):
            user = find_and_lock_user(session, email=email) or User(email=email, created_at=now)
            return start_session(session, settings, user, now)
    # Raised after the commit, which stores the wrong attempt.
    raise CodeWrongError("code is not the newest code that was sent to this address.")


def redeem_code(session: Session, email: str, code_hash: str, now: datetime) -> bool:
    """Marks a matching code as used, or counts a wrong attempt and returns False."""
    login_code = session.get(LoginCode, email, with_for_update=True)
    if login_code is None:
        return False
    if login_code.wrong_attempt_count >= MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError(f"{MAX_ATTEMPT_COUNT} wrong attempts; request a new code.")
    if not hmac.compare_digest(login_code.code_hash, code_hash):
        login_code.wrong_attempt_count += 1
        return False
    if login_code.is_used:
        raise CodeUsedError("code was already used; request a new one.")
    if now >= login_code.created_at + CODE_LIFETIME:
        raise CodeExpiredError("code has expired; request a new one.")
    login_code.is_used = True
    return True

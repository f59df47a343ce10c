"""Sign-in with a one-time code sent by e-mail."""

import hmac
import re
import secrets
import unicodedata
from datetime import datetime, timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from creel.auth.errors import (
    CodeExpiredError,
    CodeUsedError,
    CodeWrongError,
    EmailRefusedError,
    MailUnavailableError,
    TooManyAttemptsError,
)
from creel.auth.models import AuthSession, LoginCode, User
from creel.auth.schemas import SignIn, VerifyRequest
from creel.auth.service import build_sign_in, find_and_lock_user, parse_token, start_session
from creel.auth.tokens import hash_code
from creel.rate_limits.service import RateLimit, consume_rate_limit, refund_rate_limit
from creel.services import Services
from creel.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
RESEND_LIMIT = RateLimit("unused code per e-mail", 1, RESEND_INTERVAL)
MAX_ATTEMPT_COUNT = 5

MAIL_BODY = """Your Creel sign-in code is {code}

Enter it in the app within 10 minutes. If you didn't ask for it, you can ignore this e-mail.
"""


async def send_code(settings: Settings, services: Services, email: str, ip_address: str) -> None:
    """Stores the code after the mail is accepted, so a failure keeps the earlier code valid."""
    ip_limit = RateLimit("codes per IP address", settings.codes_per_ip_per_hour, timedelta(hours=1))
    email_limit = RateLimit("codes per e-mail", settings.codes_per_email_per_day, timedelta(days=1))
    email_subjects = {email_limit: email, RESEND_LIMIT: email}
    all_subjects = {ip_limit: ip_address, **email_subjects}
    await run_in_threadpool(consume_limits, services, all_subjects)
    code = f"{secrets.randbelow(1_000_000):06}"
    try:
        await services.mailer.send_mail(
            email, f"{code} is your Creel code", MAIL_BODY.format(code=code)
        )
    except MailUnavailableError:
        await run_in_threadpool(refund_limits, services, all_subjects)
        raise
    except EmailRefusedError:
        await run_in_threadpool(refund_limits, services, email_subjects)
        raise
    await run_in_threadpool(store_code, settings, services, email, code)


def consume_limits(services: Services, subjects_by_limit: dict[RateLimit, str]) -> None:
    with services.session_factory.begin() as session:
        for limit, subject in subjects_by_limit.items():
            consume_rate_limit(session, limit, subject, services.clock.now())


def refund_limits(services: Services, subjects_by_limit: dict[RateLimit, str]) -> None:
    with services.session_factory.begin() as session:
        for limit, subject in subjects_by_limit.items():
            refund_rate_limit(session, limit, subject)


def store_code(settings: Settings, services: Services, email: str, code: str) -> None:
    with services.session_factory.begin() as session:
        session.execute(delete(LoginCode).filter_by(email=email))
        session.add(
            LoginCode(
                email=email,
                code_hash=hash_code(code, settings.secret_key),
                wrong_attempt_count=0,
                is_used=False,
                created_at=services.clock.now(),
            )
        )


def verify_code(settings: Settings, services: Services, request: VerifyRequest) -> SignIn:
    now = services.clock.now()
    # NFKC turns the full-width digits of East Asian keyboards into ASCII.
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", request.code))
    attempt_hash = (
        hash_code(request.attempt_id, settings.secret_key) if request.attempt_id else None
    )
    with services.session_factory.begin() as session:
        login_code = session.get(LoginCode, request.email, with_for_update=True)
        if login_code is not None and check_code(login_code, hash_code(code, settings.secret_key)):
            if now >= login_code.created_at + CODE_LIFETIME:
                raise CodeExpiredError("code has expired; request a new one.")
            if login_code.is_used:
                return repeat_sign_in(session, settings, login_code, attempt_hash)
            return redeem_code(session, settings, login_code, attempt_hash, now)
    # Raised after the commit, which stores the wrong attempt.
    raise CodeWrongError("code is not the newest code that was sent to this address.")


def check_code(login_code: LoginCode, code_hash: str) -> bool:
    """Returns whether `code_hash` matches, and counts a wrong attempt if it does not."""
    if login_code.wrong_attempt_count >= MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError(f"{MAX_ATTEMPT_COUNT} wrong attempts; request a new code.")
    is_match = hmac.compare_digest(login_code.code_hash, code_hash)
    if not is_match:
        login_code.wrong_attempt_count += 1
    return is_match


def redeem_code(
    session: Session,
    settings: Settings,
    login_code: LoginCode,
    attempt_hash: str | None,
    now: datetime,
) -> SignIn:
    email = login_code.email
    user = find_and_lock_user(session, email=email) or User(email=email, created_at=now)
    sign_in = start_session(session, settings, user, now)
    login_code.is_used = True
    login_code.attempt_hash = attempt_hash
    _, login_code.session_id = parse_token(settings, sign_in.token)
    login_code.has_created_account = sign_in.is_new_account
    refund_rate_limit(session, RESEND_LIMIT, email)
    return sign_in


def repeat_sign_in(
    session: Session, settings: Settings, login_code: LoginCode, attempt_hash: str | None
) -> SignIn:
    """Repeats the reply to the attempt that used the code, unless its session was revoked."""
    if attempt_hash is not None and attempt_hash == login_code.attempt_hash:
        auth_session = session.scalar(
            select(AuthSession)
            .join(User)
            .where(User.email == login_code.email, AuthSession.id == login_code.session_id)
        )
        if auth_session is not None:
            user = session.get_one(User, auth_session.user_id)
            return build_sign_in(settings, user, auth_session.id, login_code.has_created_account)
    raise CodeUsedError("code was already used; request a new one.")

"""Ready-made accounts for test logins, tests and benchmarks."""

from datetime import timedelta
from typing import Literal
from uuid import uuid4

from creel.auth.models import User
from creel.auth.schemas import SignIn
from creel.auth.service import start_session
from creel.entitlements.receipts import Purchase
from creel.entitlements.service import record_purchase
from creel.identification.models import IdentificationRequest
from creel.identification.quota import get_quota_window
from creel.services import Services
from creel.settings import Settings

AccountKind = Literal["free", "free_exhausted", "premium"]


def create_account(settings: Settings, services: Services, kind: AccountKind = "free") -> SignIn:
    now = services.clock.now()
    user = User(email=f"angler-{uuid4().hex[:8]}@example.com", created_at=now)
    with services.session_factory.begin() as session:
        sign_in = start_session(session, settings, user, now)
        if kind == "free_exhausted":
            window = get_quota_window(session, user.id, now)
            session.add_all(
                IdentificationRequest(
                    user_id=user.id,
                    id=uuid4(),
                    idempotency_key=str(uuid4()),
                    status="done",
                    is_premium=False,
                    window_start=window.start,
                    created_at=now,
                )
                for _ in range(window.limit)
            )
    if kind == "premium":
        purchase = Purchase(
            subscription_id=str(uuid4()),
            plan="annual",
            is_trial=False,
            will_renew=True,
            period_start=now,
            period_end=now + timedelta(days=365),
        )
        record_purchase(settings, services, user.id, purchase)
    return sign_in


def build_auth_headers(sign_in: SignIn) -> dict[str, str]:
    return {"Authorization": f"Bearer {sign_in.token}"}

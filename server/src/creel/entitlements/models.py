from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from creel.auth.models import UserOwned

Plan = Literal["weekly", "annual"]


class Subscription(UserOwned):
    """The latest verified period of a user's plan. A user who never bought one has no row."""

    __tablename__ = "subscriptions"

    # The store's identifier, which stays the same across renewals.
    subscription_id: Mapped[str] = mapped_column(unique=True)
    plan: Mapped[Plan]
    is_trial: Mapped[bool]
    will_renew: Mapped[bool]
    period_start: Mapped[datetime]
    period_end: Mapped[datetime]
    has_used_trial: Mapped[bool]

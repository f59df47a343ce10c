"""The interface to a billing vendor."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from creel.entitlements.errors import ReceiptInvalidError
from creel.entitlements.models import Plan


@dataclass(frozen=True)
class Purchase:
    """One period of a subscription, as the store confirms it."""

    subscription_id: str
    plan: Plan
    is_trial: bool
    will_renew: bool
    period_start: datetime
    period_end: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> Purchase:
        """May block. Raises ReceiptInvalidError unless the store confirms `receipt`."""


class UnavailableReceiptVerifier:
    """The verifier of a server that is connected to no store."""

    def verify_receipt(self, receipt: str) -> Purchase:
        raise ReceiptInvalidError("This server is connected to no store and accepts no receipt.")

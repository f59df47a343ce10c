"""Accepts the receipts of the app's fake Billing, which are this JSON as a string:

{"subscriptionId": "<any unique text>", "plan": "weekly" | "annual", "isTrial": false,
 "willRenew": true, "periodStart": "<ISO 8601>", "periodEnd": "<ISO 8601>"}
"""

from pydantic import Field, ValidationError

from creel.entitlements.errors import ReceiptInvalidError
from creel.entitlements.models import Plan
from creel.entitlements.receipts import Purchase
from creel.logbook.records import Timestamp
from creel.schemas import ApiModel


class FakeReceipt(ApiModel):
    subscription_id: str = Field(pattern=r"^[\x21-\x7e]{1,128}$")
    plan: Plan
    is_trial: bool
    will_renew: bool
    period_start: Timestamp
    period_end: Timestamp


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> Purchase:
        try:
            return Purchase(**FakeReceipt.model_validate_json(receipt).model_dump())
        except ValidationError as error:
            raise ReceiptInvalidError("receipt is not the JSON of a fake receipt.") from error

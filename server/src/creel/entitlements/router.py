from fastapi import APIRouter

from creel.account.schemas import Account
from creel.account.service import get_account
from creel.auth.dependencies import CallerDependency
from creel.auth.errors import UnauthorizedError
from creel.dependencies import ServicesDependency
from creel.entitlements.errors import ReceiptInUseError, ReceiptInvalidError, TrialUsedError
from creel.entitlements.schemas import ReceiptRequest
from creel.entitlements.service import record_purchase
from creel.errors import document_errors

router = APIRouter(tags=["entitlements"])


@router.post(
    "/entitlement/receipt",
    responses=document_errors(
        UnauthorizedError, ReceiptInvalidError, ReceiptInUseError, TrialUsedError
    ),
)
def submit_receipt(
    body: ReceiptRequest, caller: CallerDependency, services: ServicesDependency
) -> Account:
    """Records a purchase, renewal, cancellation or restore. An outdated receipt changes nothing."""
    purchase = services.receipt_verifier.verify_receipt(body.receipt)
    record_purchase(services, caller.user.id, purchase)
    return get_account(services, caller.user)

from fastapi import APIRouter

from creel.account import service
from creel.account.schemas import Account, AccountUpdate
from creel.auth.dependencies import CallerDependency, TokenDependency
from creel.auth.errors import UnauthorizedError
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.entitlements.errors import ReceiptInUseError, ReceiptInvalidError, TrialUsedError
from creel.entitlements.schemas import ReceiptRequest
from creel.entitlements.service import record_purchase
from creel.errors import document_errors

router = APIRouter(tags=["account"], responses=document_errors(UnauthorizedError))


@router.get("/account")
def get_account(caller: CallerDependency, services: ServicesDependency) -> Account:
    return service.get_account(services, caller.user)


@router.patch("/account")
def update_account(
    body: AccountUpdate, caller: CallerDependency, services: ServicesDependency
) -> Account:
    return service.get_account(services, service.set_units(services, caller.user.id, body.units))


@router.delete("/account", status_code=204)
def delete_account(
    token: TokenDependency, settings: SettingsDependency, services: ServicesDependency
) -> None:
    """Revokes every session at once. The worker then erases all rows and photos.

    The token of a deleted account gets 204 again, so that a request whose reply was lost can be
    repeated.
    """
    service.delete_account(settings, services, token)


@router.post(
    "/entitlement/receipt",
    responses=document_errors(ReceiptInvalidError, ReceiptInUseError, TrialUsedError),
)
def submit_receipt(
    body: ReceiptRequest,
    caller: CallerDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> Account:
    """Records a purchase, renewal, cancellation or restore. An outdated receipt changes nothing."""
    purchase = services.receipt_verifier.verify_receipt(body.receipt)
    record_purchase(settings, services, caller.user.id, purchase)
    return service.get_account(services, caller.user)

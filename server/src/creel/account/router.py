from fastapi import APIRouter

from creel.account import service
from creel.account.schemas import Account, AccountUpdate
from creel.auth.dependencies import CallerDependency, TokenDependency
from creel.auth.errors import UnauthorizedError
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.errors import document_errors

router = APIRouter(
    prefix="/account", tags=["account"], responses=document_errors(UnauthorizedError)
)


@router.get("")
def get_account(caller: CallerDependency, services: ServicesDependency) -> Account:
    return service.get_account(services, caller.user)


@router.patch("")
def update_account(
    body: AccountUpdate, caller: CallerDependency, services: ServicesDependency
) -> Account:
    return service.get_account(services, service.set_units(services, caller.user.id, body.units))


@router.delete("", status_code=204)
def delete_account(
    token: TokenDependency, settings: SettingsDependency, services: ServicesDependency
) -> None:
    """Revokes every session at once. The worker then erases all rows and photos.

    The token of a deleted account gets 204 again, so that a request whose reply was lost can be
    repeated.
    """
    service.delete_account(settings, services, token)

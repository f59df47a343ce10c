from fastapi import APIRouter, WebSocket

from creel.auth.dependencies import CallerDependency
from creel.auth.errors import UnauthorizedError
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.errors import document_errors
from creel.logbook import service
from creel.logbook.errors import CursorUnknownError
from creel.logbook.events import serve_events
from creel.logbook.schemas import SyncRequest, SyncResponse

router = APIRouter(prefix="/sync", tags=["logbook"])


@router.post("", responses=document_errors(UnauthorizedError, CursorUnknownError))
def sync_logbook(
    body: SyncRequest,
    caller: CallerDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> SyncResponse:
    """Pushes the records in one transaction, then pulls one page of changes after `cursor`."""
    return service.sync_logbook(settings, services, caller.user, body)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, settings: SettingsDependency, services: ServicesDependency
) -> None:
    await serve_events(websocket, settings, services, websocket.app.state.change_listener)

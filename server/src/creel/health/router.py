from fastapi import APIRouter, Request

from creel.health.schemas import Health
from creel.health.service import HealthChecker

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(request: Request) -> Health:
    """Answers 200 within 3 seconds while the process runs; the body gives each part's state."""
    checker: HealthChecker = request.app.state.health_checker
    return await checker.get_health()

from fastapi import APIRouter

from creel.species.library import load_species
from creel.species.schemas import Species

router = APIRouter(tags=["species"])


@router.get("/species")
def list_species() -> list[Species]:
    """Return the whole library, ordered by id. Needs no token."""
    return list(load_species())

import gzip
import hashlib
from functools import cache
from http import HTTPStatus
from typing import Annotated, NamedTuple

from fastapi import APIRouter, Header, Response
from pydantic import TypeAdapter

from creel.species.library import load_species
from creel.species.schemas import Species

router = APIRouter(tags=["species"])


class SerializedLibrary(NamedTuple):
    content: bytes
    gzip_content: bytes
    etag: str


@cache
def serialize_library() -> SerializedLibrary:
    content = TypeAdapter(tuple[Species, ...]).dump_json(load_species(), by_alias=True)
    # The tag is weak because it stands for both content encodings.
    etag = f'W/"{hashlib.sha256(content).hexdigest()[:32]}"'
    return SerializedLibrary(content, gzip.compress(content), etag)


def matches_etag(if_none_match: str, etag: str) -> bool:
    """Apply the weak comparison that RFC 9110 specifies for `If-None-Match`."""
    candidates = {candidate.strip().removeprefix("W/") for candidate in if_none_match.split(",")}
    return "*" in candidates or etag.removeprefix("W/") in candidates


@router.get(
    "/species",
    response_model=list[Species],
    responses={HTTPStatus.NOT_MODIFIED.value: {"description": "`If-None-Match` has the ETag."}},
)
def list_species(
    if_none_match: Annotated[str, Header()] = "",
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    """Return the whole library, ordered by id. Needs no token."""
    library = serialize_library()
    headers = {"ETag": library.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if matches_etag(if_none_match, library.etag):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" not in accept_encoding:
        return Response(library.content, media_type="application/json", headers=headers)
    # GZipMiddleware skips an encoded response, so no request pays for compression.
    headers["Content-Encoding"] = "gzip"
    return Response(library.gzip_content, media_type="application/json", headers=headers)

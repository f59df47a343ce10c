"""Fetches the backbone's published weights, verifies them and installs them as ONNX."""

import hashlib
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from rich.console import Console
from rich.progress import track

from creel.classifier.backbone import BACKBONE_FILE_NAME
from creel.classifier.conversion import convert_backbone
from creel.classifier.errors import BackboneSourceError

DIGESTS_PATH = Path(__file__).with_name("backbone.sha256")
TIMEOUT_SECONDS = 30
# The largest file has 4 MiB.
MAX_FILE_BYTES = 8 * 1024 * 1024


def install_backbone(source: str, model_directory: Path) -> Path:
    """`source` is an HTTP(S) URL or a directory. Returns the path of the ONNX file."""
    digest_lines = DIGESTS_PATH.read_text().splitlines()
    files = {}
    for line in track(digest_lines, "Fetching the backbone", console=Console(stderr=True)):
        expected_digest, name = line.split()
        files[name] = fetch_file(source, name)
        if hashlib.sha256(files[name]).hexdigest() != expected_digest:
            raise BackboneSourceError(f"{name} at {source} does not have SHA-256 {expected_digest}")

    model_directory.mkdir(parents=True, exist_ok=True)
    # The rename is atomic, so an interrupted run leaves no partial model for a server to load.
    with TemporaryDirectory(dir=model_directory) as temporary_directory:
        temporary_path = Path(temporary_directory, BACKBONE_FILE_NAME)
        convert_backbone(files, temporary_path)
        return temporary_path.replace(model_directory / BACKBONE_FILE_NAME)


def fetch_file(source: str, name: str) -> bytes:
    try:
        if source.lower().startswith(("http://", "https://")):
            return download_file(f"{source.rstrip('/')}/{name}")
        return (Path(source).expanduser() / name).read_bytes()
    except httpx.HTTPStatusError as error:
        status_code = error.response.status_code
        raise BackboneSourceError(f"cannot read {name} at {source}: HTTP {status_code}") from error
    except (httpx.HTTPError, httpx.InvalidURL, OSError) as error:
        raise BackboneSourceError(f"cannot read {name} at {source}: {error}") from error


def download_file(url: str) -> bytes:
    content = bytearray()
    with httpx.stream("GET", url, follow_redirects=True, timeout=TIMEOUT_SECONDS) as response:
        for chunk in response.raise_for_status().iter_bytes():
            content += chunk
            if len(content) > MAX_FILE_BYTES:
                raise BackboneSourceError(f"{url} is larger than {MAX_FILE_BYTES} bytes")
    return bytes(content)

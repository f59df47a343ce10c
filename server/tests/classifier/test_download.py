from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from creel.classifier.download import MAX_FILE_BYTES, install_backbone
from creel.classifier.errors import BackboneSourceError


@pytest.fixture
def source_directory(tmp_path):
    (tmp_path / "source").mkdir()
    return tmp_path / "source"


@pytest.fixture
def source_url(source_directory):
    handler = partial(SimpleHTTPRequestHandler, directory=source_directory)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_url_gives_the_same_model_as_a_directory(
    source_url, source_directory, dataset_directory, model_settings, tmp_path
):
    (source_directory / "model").symlink_to(dataset_directory / "backbone")

    path = install_backbone(f"{source_url}/model/", tmp_path / "models")

    assert path.read_bytes() == model_settings.backbone_path.read_bytes()


def test_file_with_another_digest_is_refused_and_nothing_is_written(source_directory, tmp_path):
    (source_directory / "model.json").write_text("{}")

    with pytest.raises(BackboneSourceError, match=r"model\.json .* SHA-256"):
        install_backbone(str(source_directory), tmp_path / "models")

    assert not (tmp_path / "models").exists()


def test_missing_file_is_named_with_its_http_status(source_url, tmp_path):
    with pytest.raises(BackboneSourceError, match=r"model\.json .* HTTP 404"):
        install_backbone(source_url, tmp_path / "models")


def test_oversized_download_is_refused(source_url, source_directory, tmp_path):
    (source_directory / "model.json").write_bytes(bytes(MAX_FILE_BYTES + 1))

    with pytest.raises(BackboneSourceError, match="larger than"):
        install_backbone(source_url, tmp_path / "models")

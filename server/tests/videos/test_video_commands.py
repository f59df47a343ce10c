import io
from uuid import uuid4

import av
import numpy as np
import pytest
from PIL import Image
from sqlalchemy.exc import OperationalError
from typer.testing import CliRunner

from creel.cli import commands

FRAME_RATE = 10
SECOND_COLORS = ("red", "lime", "blue")
LOCATION = "+32.7712-079.8946/"


def write_video(path, codec="libx264", audio_codec="aac", rotation=0, options=None):
    """Write a 64 by 48 clip that shows each of SECOND_COLORS for one second."""
    with av.open(str(path), "w", options=options or {}) as container:
        container.metadata["location"] = LOCATION
        stream = container.add_stream(codec, FRAME_RATE, width=64, height=48, pix_fmt="yuv420p")
        stream.set_display_rotation(rotation)
        audio_stream = container.add_stream(audio_codec, 44100, layout="mono")
        for color in SECOND_COLORS:
            for _ in range(FRAME_RATE):
                frame = av.VideoFrame.from_image(Image.new("RGB", (64, 48), color))
                container.mux(stream.encode(frame))
        silence = av.AudioFrame.from_ndarray(np.zeros((1, 44100), np.int16), "s16", "mono")
        silence.sample_rate, silence.pts = 44100, 0
        container.mux([*stream.encode(), *audio_stream.encode(silence), *audio_stream.encode()])
    return path


@pytest.fixture
def run_command(settings, session_factory):
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    return lambda *arguments, **variables: CliRunner().invoke(
        commands, list(map(str, arguments)), env=environment | variables
    )


@pytest.fixture
def add_video(run_command):
    return lambda path, *options, title="Palomar knot", **variables: run_command(
        "add-video", path, "--title", title, "--tag", "Rig", *options, **variables
    )


@pytest.fixture
def video_path(tmp_path):
    return write_video(tmp_path / "clip.mov")


def list_videos(client):
    return client.get("/videos").json()["videos"]


def download_file(client, key_name):
    [video] = list_videos(client)
    return client.get(f"/media/{video[key_name]}").content


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]


def test_added_video_is_listed_with_its_duration(add_video, video_path, client):
    add_video(video_path, title="  Palomar   knot ")

    [video] = list_videos(client)
    assert video["title"] == "Palomar knot"
    assert video["tag"] == "rig"
    assert video["durationS"] == 3


def test_add_video_prints_the_id(add_video, video_path, client):
    result = add_video(video_path)

    [video] = list_videos(client)
    assert video["id"] in result.stdout


@pytest.mark.parametrize(
    ("options", "expected"), [([], (0, 255, 0)), (["--thumbnail-at", 2.5], (0, 0, 255))]
)
def test_thumbnail_is_a_frame_of_the_video(add_video, video_path, client, options, expected):
    add_video(video_path, *options)

    thumbnail = Image.open(io.BytesIO(download_file(client, "thumbKey")))

    assert thumbnail.getpixel((32, 24)) == pytest.approx(expected, abs=8)


def test_rotated_video_gets_an_upright_thumbnail(add_video, tmp_path, client):
    add_video(write_video(tmp_path / "portrait.mp4", rotation=-90))

    assert Image.open(io.BytesIO(download_file(client, "thumbKey"))).size == (48, 64)


def test_served_video_keeps_its_rotation(add_video, tmp_path, client):
    add_video(write_video(tmp_path / "portrait.mp4", rotation=-90))

    with av.open(io.BytesIO(download_file(client, "videoKey"))) as container:
        assert next(container.decode(video=0)).rotation == -90


def test_served_video_keeps_its_audio(add_video, video_path, client):
    add_video(video_path)

    with av.open(io.BytesIO(download_file(client, "videoKey"))) as container:
        assert len(container.streams.audio) == 1


def test_served_video_has_its_index_before_the_frames(add_video, video_path, client):
    add_video(video_path)

    content = download_file(client, "videoKey")

    assert content.index(b"moov") < content.index(b"mdat")


def test_served_video_does_not_reveal_where_it_was_recorded(add_video, video_path, client):
    with av.open(str(video_path)) as source:
        assert "location" in source.metadata

    add_video(video_path)

    with av.open(io.BytesIO(download_file(client, "videoKey"))) as container:
        assert "location" not in container.metadata


def test_served_video_supports_range_requests(add_video, video_path, client):
    add_video(video_path)
    [video] = list_videos(client)

    response = client.get(f"/media/{video['videoKey']}", headers={"Range": "bytes=4-7"})

    assert response.status_code == 206
    assert response.content == b"ftyp"


def write_text_file(path):
    path.write_text("Not a video")


def write_truncated_video(path):
    content = write_video(path, options={"movflags": "+faststart"}).read_bytes()
    path.write_bytes(content[:-200])


@pytest.mark.parametrize(
    ("write_file", "expected"),
    [
        (write_text_file, "is not a complete MP4 or MOV file"),
        (write_truncated_video, "is damaged"),
        (lambda path: write_video(path, codec="mpeg4"), "is mpeg4 (yuv420p); expected h264"),
        (lambda path: write_video(path, audio_codec="alac"), "is alac; expected aac"),
    ],
)
def test_unplayable_file_is_refused_with_the_cause(
    add_video, tmp_path, client, settings, write_file, expected
):
    path = tmp_path / "clip.mp4"
    write_file(path)

    result = add_video(path)

    assert expected in result.output
    assert result.exit_code == 1
    assert list_videos(client) == []
    assert list_media_files(settings) == []


@pytest.mark.parametrize("title", ["  ", "x" * 101])
def test_title_length_is_limited(add_video, video_path, title):
    assert "expected 1 to 100" in add_video(video_path, title=title).output


def test_thumbnail_time_past_the_end_is_refused(add_video, video_path):
    assert "past the end" in add_video(video_path, "--thumbnail-at", 9).output


def test_database_failure_leaves_no_files(add_video, video_path, settings):
    result = add_video(video_path, DATABASE_URL=f"{settings.database_url}_absent")

    assert isinstance(result.exception, OperationalError)
    assert list_media_files(settings) == []


def test_remove_video_deletes_the_record_and_its_files(
    add_video, run_command, video_path, client, settings
):
    add_video(video_path)
    [video] = list_videos(client)

    run_command("remove-video", video["id"])

    assert list_videos(client) == []
    assert list_media_files(settings) == []


def test_remove_video_reports_an_unknown_id(run_command):
    result = run_command("remove-video", uuid4())

    assert result.exit_code == 1
    assert "No video has the id" in result.output

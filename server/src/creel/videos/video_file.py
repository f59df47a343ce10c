"""Checks a video file and derives the files that the feed serves."""

from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from av.video.stream import VideoStream
from PIL import Image

from creel.videos.errors import VideoError

THUMBNAIL_MAX_SIZE = (1080, 1080)
# What both iOS and Android decode on every device.
PIXEL_FORMATS = {"yuv420p", "yuvj420p"}
CONVERSION_HINT = (
    "Convert it with: ffmpeg -i INPUT -c:v libx264 -pix_fmt yuv420p -c:a aac OUTPUT.mp4"
)


@dataclass(frozen=True)
class VideoDetails:
    duration_s: float
    thumbnail: Image.Image


def open_video(path: Path) -> InputContainer:
    try:
        # An absolute path, so that FFmpeg does not read "name:" as a protocol.
        return av.open(str(path.resolve()), "r", format="mp4")
    except av.FFmpegError as error:
        raise VideoError(
            f"{path} is not a complete MP4 or MOV file ({error.strerror}). {CONVERSION_HINT}"
        ) from error


def inspect_video(path: Path, thumbnail_at_s: float | None) -> VideoDetails:
    """Decode every frame, so that a damaged file is refused before anyone plays it.

    The thumbnail is the frame at `thumbnail_at_s`, by default a third of the way in.
    """
    with open_video(path) as container:
        stream = get_playable_stream(container, path)
        duration_s = (container.duration or 0) / av.time_base
        if thumbnail_at_s is None:
            thumbnail_at_s = duration_s / 3
        if thumbnail_at_s > duration_s:
            raise VideoError(
                f"The thumbnail time of {thumbnail_at_s:g} s is past the end at {duration_s:g} s."
            )

        thumbnail_frame = None
        packet_count = 0
        try:
            for packet in container.demux(stream):
                packet_count += packet.size > 0 and not packet.is_corrupt
                for frame in stream.decode(packet):
                    if thumbnail_frame is None or (frame.time or 0) <= thumbnail_at_s:
                        thumbnail_frame = frame
        except av.FFmpegError as error:
            raise VideoError(f"{path} is damaged: {error.strerror}.") from error
        # The index omits samples that an edit list trims away, which `stream.frames` counts.
        expected_count = len(stream.index_entries)
        if thumbnail_frame is None or packet_count < expected_count:
            raise VideoError(
                f"{path} is damaged: it has {packet_count} of {expected_count} frames."
            )

    thumbnail = thumbnail_frame.to_image().rotate(thumbnail_frame.rotation, expand=True)
    thumbnail.thumbnail(THUMBNAIL_MAX_SIZE)
    return VideoDetails(duration_s, thumbnail)


def get_playable_stream(container: InputContainer, path: Path) -> VideoStream:
    if not container.streams.video:
        raise VideoError(f"{path} has no video track.")
    stream = container.streams.video[0]
    codec, pixel_format = stream.codec_context.name, stream.codec_context.pix_fmt
    if codec != "h264" or pixel_format not in PIXEL_FORMATS:
        raise VideoError(
            f"The video in {path} is {codec} ({pixel_format}); expected h264 (yuv420p)."
            f" {CONVERSION_HINT}"
        )
    for audio_stream in container.streams.audio[:1]:
        if audio_stream.codec_context.name != "aac":
            raise VideoError(
                f"The audio in {path} is {audio_stream.codec_context.name}; expected aac."
                f" {CONVERSION_HINT}"
            )
    return stream


def remux_for_streaming(source_path: Path, output_path: Path) -> None:
    """Copy the first video and audio track into an MP4 whose index comes first.

    Playback can then start before the download ends. Metadata, such as the recording's
    position, is left behind.
    """
    with (
        open_video(source_path) as source,
        av.open(str(output_path.resolve()), "w", options={"movflags": "+faststart"}) as output,
    ):
        streams = [source.streams.video[0], *source.streams.audio[:1]]
        output_streams = {
            stream.index: output.add_stream_from_template(stream) for stream in streams
        }
        for packet in source.demux(*streams):
            # The demuxer ends each stream with an empty packet that only flushes decoders.
            if packet.size > 0:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)

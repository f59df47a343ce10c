"""`python -m dev.sample_videos` renders clips/ again. It needs `resvg` on PATH and `npm ci`."""

import io
import subprocess

import av
import typer
from PIL import Image

from dev.environment import SERVER_DIRECTORY
from dev.sample_videos.catalog import SAMPLE_CLIPS, SAMPLE_DIRECTORY, SampleClip
from dev.sample_videos.drawing import HEIGHT, WIDTH

FRAME_RATE = 24
FONT_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules/@expo-google-fonts/poppins/600SemiBold"


def render_frame(clip: SampleClip, time: float) -> Image.Image:
    svg = (
        f'<svg xmlns="http://www.w3.org/2000/svg" width="{WIDTH}" height="{HEIGHT}">'
        f"{clip.draw_frame(time)}</svg>"
    )
    options = [f"--use-fonts-dir={FONT_DIRECTORY}", f"--resources-dir={SAMPLE_DIRECTORY}"]
    png = subprocess.check_output(
        ["resvg", "--quiet", "--skip-system-fonts", *options, "-", "-c"], input=svg.encode()
    )
    return Image.open(io.BytesIO(png)).convert("RGB")


def render_clip(clip: SampleClip) -> None:
    with av.open(str(clip.path), "w") as container:
        options = {"crf": "25", "tune": "animation"}
        stream = container.add_stream(
            "h264", FRAME_RATE, options, width=WIDTH, height=HEIGHT, pix_fmt="yuv420p"
        )
        for index in range(clip.duration_s * FRAME_RATE):
            frame = av.VideoFrame.from_image(render_frame(clip, index / FRAME_RATE))
            container.mux(stream.encode(frame))
        container.mux(stream.encode())


if __name__ == "__main__":
    for sample_clip in SAMPLE_CLIPS:
        render_clip(sample_clip)
        typer.echo(f"Wrote {sample_clip.path}.")

from io import BytesIO

import av
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from hypothesis import given
from hypothesis import strategies as st

from onefold.files.tests.factories import build_image
from onefold.files.tests.locations import remove_location

POSITION = "+43.6547-070.2622/"
APPLE_KEY = "com.apple.quicktime.location.ISO6709"


def build_video(container_format="mov", key="location", movflags="0"):
    output = BytesIO()
    with av.open(output, "w", container_format, {"movflags": movflags}) as container:
        container.metadata.update({key: POSITION, "title": "Porch"})
        stream = container.add_stream("mpeg4", rate=10, width=32, height=32)
        frame = av.VideoFrame.from_bytes(bytes(range(256)) * 16, 32, 32).reformat(format="yuv420p")
        container.mux([*stream.encode(frame), *stream.encode()])
    return output.getvalue()


def read_video(content):
    """Return the metadata that has a value, and the packets."""
    with av.open(BytesIO(content)) as container:
        metadata = {key: value for key, value in container.metadata.items() if value}
        return metadata, [bytes(packet) for packet in container.demux()]


def list_location_keys(content):
    return [key for key in read_video(content)[0] if "location" in key]


@pytest.fixture(
    params=[("mov",), ("mp4",), ("mov", APPLE_KEY, "use_metadata_tags")],
    ids=["xyz", "loci", "apple_keys"],
)
def video(request):
    return build_video(*request.param)


def test_position_is_removed(video):
    assert list_location_keys(video) != []
    assert list_location_keys(remove_location(video)) == []


def test_coordinates_leave_no_bytes_behind(video):
    assert POSITION.encode() not in remove_location(video)


def test_packets_and_other_metadata_are_kept(video):
    metadata, packets = read_video(remove_location(video))
    assert (metadata["title"], packets) == ("Porch", read_video(video)[1])


def test_position_of_a_video_inside_a_photo_is_removed():
    assert POSITION.encode() not in remove_location(build_image() + build_video())


def test_position_of_a_truncated_video_is_removed():
    video = build_video()
    truncated_video = video[: video.rindex(POSITION.encode()) + 12]
    assert b"43.6547" not in remove_location(truncated_video)


@given(st.integers(1, 400), st.binary(min_size=1, max_size=4), st.integers(0, 200))
def test_damaged_metadata_leaves_the_media_data_intact(distance, damage, missing_count):
    content = bytearray(build_video("mov", APPLE_KEY, "use_metadata_tags"))
    media_end, offset = content.index(b"moov"), len(content) - distance
    content[offset : offset + len(damage)] = damage
    damaged_video = bytes(content[: len(content) - missing_count])
    result = remove_location(damaged_video)
    assert (len(result), result[:media_end]) == (len(damaged_video), damaged_video[:media_end])


def test_uploaded_video_has_no_location(api, visitor):
    upload = SimpleUploadedFile("porch.mov", build_video())
    url = api.post("/files", {"file": upload}, format="multipart").json()["url"]
    assert list_location_keys(visitor.get(url).getvalue()) == []

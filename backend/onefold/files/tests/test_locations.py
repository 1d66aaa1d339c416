import struct
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from onefold.files.tests.factories import build_image
from onefold.files.tests.locations import build_photo, read_gps_tags, remove_location

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF", "AVIF", "TIFF"]

register_heif_opener()


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_gps_directory_is_emptied(image_format):
    photo = build_photo(image_format)
    assert read_gps_tags(photo) != {}
    assert read_gps_tags(remove_location(photo)) == {}


@pytest.mark.parametrize("byte_order", ["<", ">"])
def test_coordinates_leave_no_bytes_behind(byte_order):
    photo, coordinates = build_photo("JPEG", byte_order), struct.pack(f"{byte_order}3I", 43, 1, 39)
    assert (coordinates in photo, coordinates in remove_location(photo)) == (True, False)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_pixels_and_other_metadata_are_kept(image_format):
    photo = build_photo(image_format)
    image = Image.open(BytesIO(remove_location(photo)))
    assert image.getexif()[ExifTags.Base.Model] == "Field camera"
    assert image.tobytes() == Image.open(BytesIO(photo)).tobytes()


def test_png_checksums_stay_valid():
    Image.open(BytesIO(remove_location(build_photo("PNG")))).verify()


@pytest.mark.parametrize(
    "xmp", [b'<a exif:GPSLatitude="43,39.2N"/>', b"<exif:GPSLatitude>43,39.2N</exif:GPSLatitude>"]
)
def test_xmp_position_is_blanked(xmp):
    image = Image.open(BytesIO(remove_location(build_image(xmp=xmp))))
    assert image.info["xmp"] == xmp.replace(b"43,39.2N", b" " * 8)


@pytest.mark.parametrize("content", [build_image(), b"%PDF" + build_photo()], ids=["plain", "pdf"])
def test_other_content_is_unchanged(content):
    assert remove_location(content) == content


@given(st.integers(4, 140), st.binary(min_size=1, max_size=4), st.integers(140, 800))
def test_malformed_metadata_raises_no_error(offset, corrupt_bytes, length):
    content = bytearray(build_photo()[:length])
    content[offset : offset + len(corrupt_bytes)] = corrupt_bytes
    assert len(remove_location(bytes(content))) == len(content)


def test_uploaded_photo_has_no_location(api, visitor):
    upload = SimpleUploadedFile("porch.jpg", build_photo())
    url = api.post("/files", {"file": upload}, format="multipart").json()["url"]
    assert read_gps_tags(visitor.get(url).getvalue()) == {}

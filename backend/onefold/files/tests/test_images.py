from io import BytesIO

import pytest
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener
from rest_framework.exceptions import ValidationError

from onefold.files.images import encode_image, prepare_image
from onefold.files.tests.factories import StoredFileFactory, build_image


def encode_and_open(content, max_side=100):
    return Image.open(BytesIO(encode_image(BytesIO(content), max_side).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_location_is_removed(image_format):
    register_heif_opener()
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (43.0, 39.0, 0.0)}
    image = encode_and_open(build_image(image_format=image_format, exif=exif, xmp=b"<gps/>"))
    assert not image.getexif()
    assert "xmp" not in image.info


def test_rotated_photo_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert encode_and_open(build_image((400, 200), exif=exif)).size == (50, 100)


def test_transparency_is_kept():
    assert encode_and_open(build_image(image_format="PNG", mode="RGBA")).mode == "RGBA"


def test_oversized_image_is_refused_before_it_is_decoded():
    header_only = build_image((6000, 6000), "PNG", "1")[:100]
    with pytest.raises(ValidationError, match="megapixels"):
        encode_and_open(header_only)


@pytest.mark.parametrize("content", [b"<svg/>", build_image((400, 400))[:700]])
def test_other_content_is_refused(content):
    with pytest.raises(ValidationError, match="Choose a JPEG"):
        encode_and_open(content)


def test_prepared_image_is_not_encoded_again(actor):
    image = prepare_image(actor, StoredFileFactory(content=build_image()))
    assert (image.content_type, prepare_image(actor, image)) == ("image/jpeg", image)


def test_oversized_progressive_jpeg_is_refused_before_it_is_decoded():
    content = bytearray(build_image((8, 8), "JPEG", progressive=True))
    size_offset = content.index(b"\xff\xc2") + 5
    content[size_offset : size_offset + 4] = (8000).to_bytes(2) * 2
    with pytest.raises(ValidationError, match="megapixels"):
        encode_and_open(bytes(content))

"""Re-encodes images: upright, scaled down, and without metadata such as the location."""

from dataclasses import dataclass
from io import BytesIO
from math import prod
from pathlib import PurePosixPath
from typing import IO

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.files.models import StoredFile
from onefold.files.services import clean_file_name, open_file, write_content

DEFAULT_MAX_SIDE = 2048
MAX_IMAGE_BYTES = 30 * 1024 * 1024
# A JPEG decodes at down to an eighth of its size. The other formats decode whole.
MAX_DECODED_PIXELS = 25_000_000
# The decoder of a progressive JPEG holds every coefficient, at whatever size it outputs.
MAX_PROGRESSIVE_PIXELS = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    # "jpeg", or "png" for an image with transparency.
    format: str
    width: int
    height: int


def check_image_size(size_bytes: int, field_name: str) -> None:
    if size_bytes > MAX_IMAGE_BYTES:
        raise ValidationError({field_name: _("Choose an image smaller than 30 MB.")})


def encode_image(source: IO[bytes], max_side: int, field_name: str = "file") -> EncodedImage:
    """Raise ValidationError for `field_name` if `source` is not an image or is too large."""
    from PIL import Image, ImageOps
    from pillow_heif import register_heif_opener

    register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as original:
            scale = min(1.0, max_side / max(original.size))
            width, height = (max(1, int(side * scale)) for side in original.size)
            progressive_pixels = prod(original.size) if original.info.get("progressive") else 0
            original.draft(None, (width, height))
            if (
                prod(original.size) > MAX_DECODED_PIXELS
                or progressive_pixels > MAX_PROGRESSIVE_PIXELS
            ):
                raise Image.DecompressionBombError(f"The image is {original.size} pixels.")
            image = original.convert("RGBA" if original.has_transparency_data else "RGB")
            image.thumbnail((max_side, max_side))
            ImageOps.exif_transpose(image, in_place=True)
            profile = original.info.get("icc_profile") if "RGB" in original.mode else None
    except Image.DecompressionBombError as error:
        raise ValidationError({field_name: _("Choose an image under 25 megapixels.")}) from error
    except (EOFError, OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise ValidationError({field_name: _("Choose a JPEG, PNG, WebP or GIF image.")}) from error
    if image.mode == "RGBA" and image.getchannel("A").getextrema()[0] == 255:
        image = image.convert("RGB")
    image.info.clear()
    image_format = "png" if image.mode == "RGBA" else "jpeg"
    output = BytesIO()
    image.save(output, image_format, quality=85, progressive=True, icc_profile=profile)
    return EncodedImage(output.getvalue(), image_format, *image.size)


def store_image(actor: Actor, name: str, image: EncodedImage) -> StoredFile:
    extension = {"jpeg": "jpg", "png": "png"}[image.format]
    stored_file = StoredFile(
        name=clean_file_name(f"{PurePosixPath(name).stem}.{extension}"),
        content_type=f"image/{image.format}",
        uploader_id=actor.user_id,
        width=image.width,
        height=image.height,
    )
    write_content(stored_file, image.content)
    stored_file.save()
    return stored_file


def prepare_image(
    actor: Actor,
    stored_file: StoredFile,
    max_side: int = DEFAULT_MAX_SIDE,
    field_name: str = "fileId",
) -> StoredFile:
    """Return the file to link: a re-encoded copy, or `stored_file` if it already is one."""
    if 0 < max(stored_file.width or 0, stored_file.height or 0) <= max_side:
        return stored_file
    check_image_size(stored_file.size_bytes, field_name)
    with open_file(stored_file) as source:
        return store_image(actor, stored_file.name, encode_image(source, max_side, field_name))

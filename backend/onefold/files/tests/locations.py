from io import BytesIO

from PIL import ExifTags, Image

from onefold.files.locations import open_without_location
from onefold.files.tests.factories import build_image

LATITUDE = (43.0, 39.0, 17.0)


def build_photo(image_format="JPEG", byte_order=">"):
    exif = Image.Exif()
    exif.endian = byte_order
    exif[ExifTags.Base.Model] = "Field camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: LATITUDE}
    return build_image(image_format=image_format, exif=exif.tobytes())


def remove_location(content):
    with open_without_location(BytesIO(content)) as result:
        return result.read()


def read_gps_tags(content):
    return Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

from io import BytesIO

import factory
from PIL import Image

from onefold.files.models import StoredFile
from onefold.files.services import write_content


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size, "teal" if mode == "RGB" else 0).save(output, image_format, **options)
    return output.getvalue()


class StoredFileFactory(factory.django.DjangoModelFactory):
    """Takes `content`, and writes it to the organization's storage."""

    name = factory.Sequence("file-{}.txt".format)
    content_type = "text/plain"

    class Meta:
        model = StoredFile

    @classmethod
    def _create(cls, model_class, content=b"File content", **values):
        stored_file = model_class(**values)
        write_content(stored_file, content)
        stored_file.save()
        return stored_file

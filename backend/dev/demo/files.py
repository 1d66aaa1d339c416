from io import BytesIO

from PIL import Image, ImageDraw

from dev.demo._organizations import Demo
from onefold.attachments.models import Attachment
from onefold.deals.models import Deal
from onefold.files.services import store_file

LOAD_ORDER = 25

ROOMS = {
    "Living room": (60, 60, 520, 440),
    "Kitchen": (520, 60, 840, 300),
    "Hall": (520, 300, 840, 440),
    "Bedroom": (60, 440, 440, 740),
    "Study": (440, 440, 660, 740),
    "Bath": (660, 440, 840, 740),
}
VIEWING_NOTES = "Likes the south-facing living room.\nAsked about parking and the service charge.\n"


def draw_floor_plan(image_format: str) -> bytes:
    image = Image.new("RGB", (900, 800), "#f4f7fb")
    canvas = ImageDraw.Draw(image)
    for name, (left, top, right, bottom) in ROOMS.items():
        canvas.rectangle((left, top, right, bottom), "white", "#1565c0", 6)
        center = ((left + right) / 2, (top + bottom) / 2)
        canvas.text(center, name, "#1a2433", anchor="mm", font_size=30)
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def load_data(demo: Demo) -> None:
    deal = Deal.objects.filter(contact__isnull=False).earliest("created_at")
    for name, content, is_on_deal in [
        ("Viewing notes.txt", VIEWING_NOTES.encode(), False),
        ("Floor plan.png", draw_floor_plan("png"), False),
        ("Floor plan.pdf", draw_floor_plan("pdf"), True),
    ]:
        Attachment.objects.create(
            name=name,
            file=store_file(demo.owner, name, content),
            contact=None if is_on_deal else deal.contact,
            deal=deal if is_on_deal else None,
        )

from io import BytesIO

from PIL import Image
from pypdf import PdfReader

from onefold.core.pdf import convert_html_to_pdf, encode_data_url


def read_pdf(html):
    return PdfReader(BytesIO(convert_html_to_pdf(html)))


def test_local_file_is_not_attached(tmp_path):
    path = tmp_path / "private.txt"
    path.write_text("private")
    assert not read_pdf(f'<link rel="attachment" href="{path.as_uri()}">').attachments


def test_data_url_image_is_embedded():
    image = BytesIO()
    Image.new("RGB", (4, 4)).save(image, "PNG")
    url = encode_data_url(image.getvalue(), "image/png")
    assert len(read_pdf(f'<img src="{url}">').pages[0].images) == 1

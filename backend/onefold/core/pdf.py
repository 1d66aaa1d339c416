"""PDF documents: templates that extend core/pdf.html, rendered by WeasyPrint."""

from base64 import b64encode
from typing import Any

from django.http import HttpResponse
from django.template.loader import render_to_string
from django.utils.http import content_disposition_header

from onefold.core.colors import darken_for_contrast
from onefold.core.models import Organization

PDF_CONTENT_TYPE = "application/pdf"


def encode_data_url(content: bytes, content_type: str) -> str:
    """Embed an image in a document, since render_pdf() loads no other kind of URL."""
    return f"data:{content_type};base64,{b64encode(content).decode()}"


def convert_html_to_pdf(html: str) -> bytes:
    # WeasyPrint costs about 50 MB, which only a process that renders a PDF should pay.
    from weasyprint import HTML, URLFetcher

    # The default fetcher also reads file:// and network URLs.
    document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols=["data"]))
    return bytes(document.write_pdf())


def render_pdf(template_name: str, context: dict[str, Any], organization: Organization) -> bytes:
    """Render a template in the active language, with `organization` and `brand_color` added."""
    brand_color = darken_for_contrast(organization.brand_color)
    context = {"organization": organization, "brand_color": brand_color, **context}
    return convert_html_to_pdf(render_to_string(template_name, context))


def build_pdf_response(content: bytes, file_name: str) -> HttpResponse:
    headers = {
        "Content-Disposition": content_disposition_header(False, file_name),
        "Cache-Control": "private, no-store",
        "X-Robots-Tag": "noindex",
    }
    return HttpResponse(content, content_type=PDF_CONTENT_TYPE, headers=headers)

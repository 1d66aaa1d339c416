"""The browsable API reference. Swagger UI comes from this server's static files."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from onefold.core.pages import render_page


@require_safe
def render_api_docs(request: HttpRequest) -> HttpResponse:
    return render_page(request, "administration/api_docs.html")


@require_safe
def send_openapi_file(request: HttpRequest) -> HttpResponse:
    content = (settings.BASE_DIR / "openapi.yaml").read_bytes()
    return HttpResponse(content, content_type="application/yaml")

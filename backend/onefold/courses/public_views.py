"""A certificate's verification page and its PDF. The random code is the only credential."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.http import Http404, HttpRequest, HttpResponse
from django.utils import timezone, translation
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from onefold.core.pages import render_message, render_page
from onefold.core.pdf import build_pdf_response, render_pdf
from onefold.core.public_records import open_public_record
from onefold.core.rate_limits import RateLimited, enforce_rate_limit
from onefold.courses.models import Certificate
from onefold.files.logos import embed_logo

PDF_RENDERS_PER_MINUTE = 10


@contextmanager
def open_certificate(code: str) -> Iterator[Certificate]:
    lookup = {"code": code.upper(), "contact__deleted_at": None}
    with open_public_record(Certificate, **lookup) as certificate:
        organization = certificate.organization
        with translation.override(organization.locale), timezone.override(organization.tzinfo):
            yield certificate


@require_safe
@never_cache
def show_certificate(request: HttpRequest, code: str) -> HttpResponse:
    with open_certificate(code) as certificate:
        context = {"certificate": certificate}
        return render_page(request, "courses/verification.html", context, certificate.organization)


@require_safe
def download_certificate(request: HttpRequest, code: str) -> HttpResponse:
    with open_certificate(code) as certificate:
        organization = certificate.organization
        if certificate.revoked_at:
            raise Http404
        try:
            key = f"certificate-pdf:{certificate.id}"
            enforce_rate_limit(key, PDF_RENDERS_PER_MINUTE, timedelta(minutes=1))
        except RateLimited:
            message = _("Please try again in a moment.")
            return render_message(request, _("Certificate"), message, organization, 429)
        context = {"certificate": certificate, "logo_url": embed_logo(organization)}
        content = render_pdf("courses/certificate.html", context, organization)
        return build_pdf_response(content, f"{_('Certificate')} {certificate.code}.pdf")

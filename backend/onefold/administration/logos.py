from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponseBase
from django.views.decorators.http import require_safe

from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.files.downloads import build_file_response
from onefold.providers.errors import ProviderError

CACHE_SECONDS = 24 * 3600


@require_safe
def send_logo(request: HttpRequest, organization_id: UUID) -> HttpResponseBase:
    """Serve the current logo, so that an email keeps showing one after the logo is replaced."""
    organizations = Organization.objects.select_related("logo__bucket")
    organization = organizations.filter(id=organization_id).first()
    if organization is None or organization.logo is None:
        raise Http404
    with organization_scope(organization_id):
        try:
            response = build_file_response(request, organization.logo)
        except ProviderError as error:
            raise Http404 from error
    response["Cache-Control"] = f"public, max-age={CACHE_SECONDS}"
    return response

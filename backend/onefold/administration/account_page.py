"""The web page with an organization's plan and status, which the app opens by a signed link."""

from datetime import timedelta

from django.conf import settings
from django.core import signing
from django.http import HttpRequest, HttpResponse
from django.utils import translation
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from onefold.administration.ownership import list_remaining_owners
from onefold.core.models import Organization
from onefold.core.pages import render_message, render_page
from onefold.core.tenancy import organization_scope

LINK_LIFETIME = timedelta(hours=1)
SIGNING_SALT = "account-page"


def build_account_url(organization: Organization) -> str:
    token = signing.dumps([str(organization.id), translation.get_language()], salt=SIGNING_SALT)
    return f"{settings.PUBLIC_URL}/account?token={token}"


@require_safe
@never_cache
def render_account_page(request: HttpRequest) -> HttpResponse:
    try:
        organization_id, language = signing.loads(
            request.GET.get("token", ""), salt=SIGNING_SALT, max_age=LINK_LIFETIME
        )
        organization = Organization.objects.get(id=organization_id)
    except (signing.BadSignature, Organization.DoesNotExist):
        message = _("This link has expired. Open it again from Settings in the app.")
        return render_message(request, _("Your account"), message, status=410)
    with organization_scope(organization.id), translation.override(language):
        context = {
            "owners": list_remaining_owners().select_related("user"),
            "operator_email": settings.OPERATOR_EMAIL,
            "operator_url": settings.OPERATOR_URL,
        }
        return render_page(request, "administration/account.html", context, organization)

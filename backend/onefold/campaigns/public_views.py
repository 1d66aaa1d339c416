"""The targets of the links in a marketing email."""

from base64 import b64decode
from typing import Literal

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_safe

from onefold.campaigns import tracking
from onefold.campaigns.links import read_token
from onefold.campaigns.models import CampaignRecipient
from onefold.core.models import Organization
from onefold.core.pages import render_message, render_page
from onefold.core.tenancy import find_organization_id, organization_scope

TRANSPARENT_GIF = b64decode("R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7")


def track_request(
    request: HttpRequest, recipient_id: str, column: Literal["opened_at", "clicked_at"]
) -> None:
    organization_id = find_organization_id(CampaignRecipient, id=recipient_id)
    if organization_id and request.method == "GET":
        with organization_scope(organization_id):
            tracking.record_engagement(CampaignRecipient.objects.get(id=recipient_id), column)


@require_safe
@never_cache
def track_open(request: HttpRequest, token: str) -> HttpResponse:
    (recipient_id,) = read_token("open", token)
    track_request(request, recipient_id, "opened_at")
    return HttpResponse(TRANSPARENT_GIF, content_type="image/gif")


@require_safe
@never_cache
def track_click(request: HttpRequest, token: str) -> HttpResponse:
    recipient_id, target_url = read_token("click", token)
    track_request(request, recipient_id, "clicked_at")
    return HttpResponseRedirect(target_url)


# RFC 8058 requires a POST without cookies, and the signed token is the authorization.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@never_cache
def handle_unsubscribe(request: HttpRequest, token: str) -> HttpResponse:
    ids = read_token("unsubscribe", token)
    if not ids:
        message = _("In the real campaign, this link lets the recipient unsubscribe.")
        return render_message(request, _("This was a test email"), message)
    # A link that version 0.1.0 sent has no digest, and a workflow's has a null recipient_id.
    organization_id, recipient_id, contact_id, *digests = ids
    organization = get_object_or_404(Organization, id=organization_id)
    with organization_scope(organization.id):
        recipient = CampaignRecipient.objects.filter(id=recipient_id).first()
        if request.method == "POST":
            tracking.unsubscribe_contact(organization, contact_id, recipient, digests)
            message = _("You will get no more marketing email from us.")
            title = _("You are unsubscribed")
            return render_message(request, title, message, organization, is_success=True)
        if recipient:
            tracking.record_unsubscribe_fetch(recipient)
        return render_page(request, "campaigns/unsubscribe.html", organization=organization)

"""The client's pages. The token in the path is the only credential, so forms need no CSRF token."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from django import forms
from django.conf import settings
from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.utils import translation
from django.utils.translation import gettext_lazy as _
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_POST, require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import Actor
from onefold.core.pages import render_message, render_page
from onefold.core.pdf import build_pdf_response
from onefold.core.public_records import open_public_record
from onefold.core.rate_limits import RateLimited, enforce_rate_limit
from onefold.core.views import PublicView
from onefold.finance.checkouts import find_checkout_provider, handle_checkout_event, start_checkout
from onefold.finance.documents import describe_invoice, describe_proposal, render_document_pdf
from onefold.finance.models import UNPAID_STATUSES, Invoice, Proposal, ProposalStatus
from onefold.finance.proposals import change_proposal_status, is_expired
from onefold.providers.errors import ProviderError
from onefold.providers.models import ProviderKind
from onefold.providers.payments import verify_webhook
from onefold.providers.services import enter_webhook_scope

DocumentT = TypeVar("DocumentT", Invoice, Proposal)

REQUEST_LIMIT = 30
REQUEST_WINDOW = timedelta(minutes=15)
CONFIRMATION_REFRESH_SECONDS = 3
MAX_CONFIRMATION_COUNT = 20


class AcceptForm(forms.Form):
    signed_name = forms.CharField(
        label=_("Your full name"),
        max_length=200,
        widget=forms.TextInput({"autocomplete": "name", "dir": "auto"}),
    )


class DeclineForm(forms.Form):
    decline_reason = forms.CharField(
        label=_("Reason (optional)"),
        max_length=1000,
        required=False,
        widget=forms.Textarea({"rows": 3, "dir": "auto"}),
    )


@contextmanager
def open_document(model: type[DocumentT], token: str) -> Iterator[DocumentT]:
    """Activate the scope and language of a sent document. A draft has no public page."""
    with (
        open_public_record(model, public_token=token, sent_at__isnull=False) as document,
        translation.override(document.organization.locale),
    ):
        yield document


def render_invoice(request: HttpRequest, invoice: Invoice, error: str = "") -> HttpResponse:
    is_unpaid = invoice.status in UNPAID_STATUSES
    # After a checkout the page reloads for a minute, since only the webhook proves a payment.
    counter = request.GET.get("confirming", "")
    refresh_count = int(counter) if counter.isdecimal() and len(counter) < 3 else 0
    is_confirming = is_unpaid and 0 < refresh_count <= MAX_CONFIRMATION_COUNT
    context = describe_invoice(invoice) | {
        "path": f"/invoice/{invoice.public_token}",
        "can_pay": is_unpaid and find_checkout_provider() is not None,
        "is_confirming": is_confirming,
        "error": error,
    }
    # Browsers apply form-action to the redirect to the provider's checkout page too.
    policy = {"form-action": "'self' https:" if settings.USES_HTTPS else "'self' https: http:"}
    response = render_page(
        request, "finance/invoice.html", context, invoice.organization, policy_overrides=policy
    )
    if is_confirming:
        response["Refresh"] = f"{CONFIRMATION_REFRESH_SECONDS}; url=?confirming={refresh_count + 1}"
    return response


@require_safe
@never_cache
def show_invoice(request: HttpRequest, token: str) -> HttpResponse:
    with open_document(Invoice, token) as invoice:
        return render_invoice(request, invoice)


@csrf_exempt
@require_POST
def pay_invoice(request: HttpRequest, token: str) -> HttpResponse:
    with open_document(Invoice, token) as invoice:
        if invoice.status not in UNPAID_STATUSES:
            return HttpResponseRedirect(f"/invoice/{token}", status=303)
        try:
            enforce_rate_limit(f"checkout:{token}", REQUEST_LIMIT, REQUEST_WINDOW)
            return HttpResponseRedirect(start_checkout(invoice), status=303)
        except (RateLimited, ProviderError) as error:
            message = _("Online payment is not available right now. Nothing was charged.")
            response = render_invoice(request, invoice, str(message))
            response.status_code = error.status_code
            return response


@require_safe
def download_pdf(request: HttpRequest, token: str, model: type[DocumentT]) -> HttpResponse:
    with open_document(model, token) as document:
        try:
            enforce_rate_limit(f"pdf:{token}", REQUEST_LIMIT, REQUEST_WINDOW)
        except RateLimited as error:
            return render_message(
                request, str(_("Download PDF")), str(error), document.organization, 429
            )
        return build_pdf_response(*render_document_pdf(document))


def get_version(proposal: Proposal) -> str:
    """Identify the text that the client reads: a revised proposal has a new `sent_at`."""
    return proposal.sent_at.isoformat() if proposal.sent_at else ""


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@never_cache
def show_proposal(request: HttpRequest, token: str) -> HttpResponse:
    with open_document(Proposal, token) as proposal, transaction.atomic():
        status = request.POST.get("response", "")
        if status:
            proposal = Proposal.objects.select_for_update(no_key=True).get(id=proposal.id)
        can_respond = proposal.status == ProposalStatus.SENT and not is_expired(proposal)
        is_declining = status == ProposalStatus.DECLINED
        accept_form = AcceptForm(request.POST if status == ProposalStatus.ACCEPTED else None)
        decline_form = DeclineForm(request.POST if is_declining else None)
        form = decline_form if is_declining else accept_form
        error = ""
        if can_respond and form.is_valid():
            if request.POST.get("version") == get_version(proposal):
                actor = Actor(proposal.organization, source="public")
                change_proposal_status(actor, proposal, status, **form.cleaned_data)
                return HttpResponseRedirect(request.path, status=303)
            error = str(_("This proposal has changed. Please read it again before you answer."))
        context = describe_proposal(proposal) | {
            "path": request.path,
            "can_respond": can_respond,
            "is_expired": is_expired(proposal),
            "version": get_version(proposal),
            "accept_form": accept_form,
            "decline_form": decline_form,
            "error": error,
        }
        # Rich text can show images from other sites.
        policy = {"img-src": "'self' data: https:"}
        return render_page(
            request, "finance/proposal.html", context, proposal.organization, 200, policy
        )


class PaymentWebhookView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request, provider_id: UUID) -> Response:
        with enter_webhook_scope(ProviderKind.PAYMENTS, provider_id) as provider:
            signature = request.headers.get("Stripe-Signature", "")
            if event := verify_webhook(provider, request.body, signature):
                handle_checkout_event(event)
        return Response({"received": True})

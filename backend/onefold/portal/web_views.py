"""The client's web pages, which call the same services as the API."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from django import forms
from django.core.exceptions import NON_FIELD_ERRORS
from django.core.paginator import Page, Paginator
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import APIException

from onefold.core.actors import Actor
from onefold.core.errors import SubscriptionInactive
from onefold.core.pages import render_page
from onefold.core.rate_limits import RateLimited, get_client_address
from onefold.files.links import get_file_path
from onefold.files.quotas import check_quota
from onefold.files.uploads import check_upload_size, limit_guest_uploads, store_upload
from onefold.portal import client_records, contracts, sharing
from onefold.portal.models import MAX_SIGNED_NAME_LENGTH, ContractStatus
from onefold.portal.notices import get_portal_path
from onefold.portal.web_sessions import redirect_to_page, require_client

PAGE_SIZE = 50


class UploadForm(forms.Form):
    file = forms.FileField(label=_("Send a file"))


class SignatureForm(forms.Form):
    signed_name = forms.CharField(
        label=_("Your full name"),
        max_length=MAX_SIGNED_NAME_LENGTH,
        widget=forms.TextInput({"autocomplete": "name", "dir": "auto"}),
    )


class MessageForm(forms.Form):
    body = forms.CharField(
        label=_("Your message"),
        max_length=client_records.MAX_MESSAGE_LENGTH,
        widget=forms.Textarea({"rows": 3, "dir": "auto"}),
    )


def bind_form(request: HttpRequest, form_class: type[forms.Form]) -> forms.Form:
    return form_class(request.POST, request.FILES) if request.method == "POST" else form_class()


def submit_form(actor: Actor, form: forms.Form, write: Callable[..., object]) -> bool:
    """Call write(**cleaned_data) for a valid form. A refusal becomes the form's error."""
    if not form.is_valid():
        return False
    try:
        if not actor.organization.is_active:
            raise SubscriptionInactive
        write(**form.cleaned_data)
    except APIException as error:
        form.add_error(None, forms.ValidationError(str(error.detail), error.default_code))
    return not form.errors


def get_form_status(form: forms.Form) -> int:
    if form.has_error(NON_FIELD_ERRORS, RateLimited.default_code):
        return RateLimited.status_code
    return 400 if form.errors else 200


def get_page(request: HttpRequest, rows: QuerySet[Any]) -> Page[Any]:
    return Paginator(rows, PAGE_SIZE).get_page(request.GET.get("page"))


def render_portal(
    request: HttpRequest, actor: Actor, template_name: str, section: str, **context: Any
) -> HttpResponse:
    unsigned_contracts = client_records.list_contracts(actor).filter(status=ContractStatus.SENT)
    context |= {
        "section": section,
        "portal_path": get_portal_path(actor.organization.id),
        "unsigned_count": unsigned_contracts.count(),
        "unread_count": client_records.count_unread_messages(actor),
    }
    status = get_form_status(context["form"]) if "form" in context else 200
    return render_page(request, f"portal/{template_name}", context, actor.organization, status)


@require_client
def open_portal(request: HttpRequest, actor: Actor) -> HttpResponse:
    """Redirect to the page with the client's pending items."""
    if client_records.list_contracts(actor).filter(status=ContractStatus.SENT).exists():
        page = "contracts"
    else:
        page = "messages" if client_records.count_unread_messages(actor) else "files"
    return redirect_to_page(actor.organization.id, page)


@require_client
def show_files(request: HttpRequest, actor: Actor) -> HttpResponse:
    def upload_file(file: Any) -> None:
        limit_guest_uploads(actor)
        check_upload_size(file.size)
        check_quota(actor.organization, file.size)
        stored_file = store_upload(actor, file.name, file)
        sharing.share_file(actor, client_records.get_contact(actor), stored_file)

    form = bind_form(request, UploadForm)
    if submit_form(actor, form, upload_file):
        return redirect_to_page(actor.organization.id, "files")
    files = client_records.list_files(actor).select_related("file").order_by("-created_at")
    page = get_page(request, files)
    rows = [(each, get_file_path(each.file_id, holder=actor)) for each in page]
    return render_portal(request, actor, "files.html", "files", form=form, page=page, rows=rows)


@require_client
def show_contracts(request: HttpRequest, actor: Actor) -> HttpResponse:
    page = get_page(request, client_records.list_contracts(actor).order_by("status", "-created_at"))
    return render_portal(request, actor, "contracts.html", "contracts", page=page)


@require_client
def show_contract(request: HttpRequest, actor: Actor, pk: UUID) -> HttpResponse:
    own_contracts = client_records.list_contracts(actor)

    @transaction.atomic
    def sign_contract(signed_name: str) -> None:
        locked = get_object_or_404(own_contracts.select_for_update(no_key=True), pk=pk)
        contracts.sign_contract(actor, locked, signed_name, get_client_address(request))

    form = bind_form(request, SignatureForm)
    if submit_form(actor, form, sign_contract):
        return redirect_to_page(actor.organization.id, f"contracts/{pk}")
    contract = get_object_or_404(own_contracts, pk=pk)
    return render_portal(
        request,
        actor,
        "contract.html",
        "contracts",
        form=form,
        contract=contract,
        file_path=get_file_path(contract.file_id, holder=actor),
        signed_file_path=contract.signed_file_id
        and get_file_path(contract.signed_file_id, holder=actor),
    )


@require_client
def show_messages(request: HttpRequest, actor: Actor) -> HttpResponse:
    form = bind_form(request, MessageForm)
    if submit_form(actor, form, lambda body: client_records.post_message(actor, body)):
        return redirect_to_page(actor.organization.id, "messages")
    client_records.mark_messages_read(actor)
    page = get_page(request, client_records.list_messages(actor).order_by("-sent_at"))
    rows = [
        (
            message,
            [
                (each.file, get_file_path(each.file_id, holder=actor))
                for each in message.attachments.all()
            ],
        )
        for message in page
    ]
    return render_portal(
        request, actor, "messages.html", "messages", form=form, page=page, rows=rows
    )

"""Receives visitors' requests: the form's own page, the embedded page and the JSON route."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.utils import translation
from django.utils.translation import gettext as _
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import Actor
from onefold.core.errors import RequestTooLarge
from onefold.core.pages import render_page
from onefold.core.public_records import open_public_record
from onefold.core.rate_limits import enforce_rate_limit, get_client_address
from onefold.core.views import PublicView
from onefold.forms.answers import AnswerForm
from onefold.forms.models import Form
from onefold.forms.serializers import AnswersSerializer, SubmissionReceiptSerializer
from onefold.forms.services import get_success_message, submit_form

MAX_REQUEST_BYTES = 256 * 1024
REQUEST_LIMIT = 30
REQUEST_WINDOW = timedelta(minutes=10)
# An input that people cannot see. Field keys start with a letter, so none has this name.
HONEYPOT_NAME = "_comment"


@dataclass(frozen=True)
class FormState:
    """What forms/inputs.html renders, and the outcome of a post."""

    form: Form
    answers: AnswerForm
    # 303 after an accepted post. After a refused one, `answers` holds the input and the errors.
    status: int = 200
    is_stored: bool = False

    @property
    def error_message(self) -> str:
        if not self.answers.errors:
            return ""
        return str(
            next(iter(self.answers.non_field_errors()), _("Some answers need another look."))
        )


@contextmanager
def open_public_form(form_id: UUID) -> Iterator[Form]:
    with (
        open_public_record(Form, id=form_id, deleted_at=None) as form,
        translation.override(form.organization.locale),
    ):
        yield form


def check_request_limits(request: HttpRequest | Request, form: Form) -> None:
    content_length = request.META.get("CONTENT_LENGTH") or "0"
    if content_length.isdecimal() and int(content_length) > MAX_REQUEST_BYTES:
        raise RequestTooLarge(_("The answers are larger than 256 KB. Shorten them and send again."))
    key = f"form:{form.id}:{get_client_address(request)}"
    enforce_rate_limit(key, REQUEST_LIMIT, REQUEST_WINDOW)


def receive_post(
    request: HttpRequest, actor: Actor, form: Form, id_prefix: str = "form", page_title: str = ""
) -> FormState:
    """Validate and store an HTML form post."""
    answers = AnswerForm(form, actor.organization.country, request.POST, id_prefix)
    try:
        check_request_limits(request, form)
    except APIException as error:
        answers.add_error(None, str(error.detail))
        return FormState(form, answers, error.status_code)
    if request.POST.get(HONEYPOT_NAME):
        return FormState(form, answers, 303)
    if not answers.is_valid():
        return FormState(form, answers, 400)
    address = get_client_address(request)
    _submission, is_new = submit_form(actor, form, answers.cleaned_data, address, page_title)
    return FormState(form, answers, 303, is_new)


def get_form_action_policy(forms: list[Form]) -> dict[str, str]:
    """Browsers apply form-action to every redirect that follows a post."""
    has_redirect = any(form.redirect_url for form in forms)
    return {"form-action": "'self' https: http:"} if has_redirect else {}


@csrf_exempt
@xframe_options_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def render_form_page(request: HttpRequest, id: UUID, is_embedded: bool = False) -> HttpResponse:
    with open_public_form(id) as form:
        organization = form.organization
        state = FormState(form, AnswerForm(form, organization.country))
        if request.method == "POST":
            state = receive_post(request, Actor(organization, source="form"), form)
        if state.status == 303:
            return HttpResponseRedirect(form.redirect_url or f"{request.path}?sent", status=303)
        is_sent = "sent" in request.GET and not state.answers.is_bound
        context = {
            "title": form.name,
            "state": state,
            "success_message": get_success_message(form) if is_sent else "",
            "is_embedded": is_embedded,
            "path": request.path,
        }
        policy = get_form_action_policy([form]) | ({"frame-ancestors": "*"} if is_embedded else {})
        return render_page(request, "forms/page.html", context, organization, state.status, policy)


class PublicSubmissionView(PublicView):
    @extend_schema(request=AnswersSerializer, responses={201: SubmissionReceiptSerializer})
    def post(self, request: Request, id: UUID) -> Response:
        """Submit a form. `values` maps each field's key to its answer. Other keys are ignored."""
        with open_public_form(id) as form:
            check_request_limits(request, form)
            values: dict[str, Any] = self.validate_body(AnswersSerializer)["values"]
            answers = AnswerForm(form, form.organization.country, values)
            if not answers.is_valid():
                errors: Any = {key: list(messages) for key, messages in answers.errors.items()}
                raise ValidationError({"values": errors})
            actor = Actor(form.organization, source="form")
            submission, _is_new = submit_form(
                actor, form, answers.cleaned_data, get_client_address(request)
            )
            receipt = {
                "id": submission.id,
                "success_message": get_success_message(form),
                "redirect_url": form.redirect_url,
            }
            return Response(SubmissionReceiptSerializer(receipt).data, 201)

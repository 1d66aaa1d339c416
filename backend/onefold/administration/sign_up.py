from typing import Any

from babel.core import get_global
from django import forms
from django.conf import settings
from django.db import transaction
from django.http import Http404, HttpRequest, HttpResponse
from django.utils import translation
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _
from django.views.decorators.http import require_http_methods
from rest_framework.exceptions import APIException

from onefold.accounts.magic_links import send_magic_link
from onefold.administration.organizations import create_organization
from onefold.core.pages import render_message, render_page
from onefold.core.rate_limits import get_client_address
from onefold.core.regions import list_countries, list_time_zones


class SignUpForm(forms.Form):
    name = forms.CharField(label=_("Business name"), max_length=120)
    owner_name = forms.CharField(label=_("Your name"), max_length=120)
    owner_email = forms.EmailField(label=_("Your email"), max_length=254)
    country = forms.ChoiceField(label=_("Country"), choices=list_countries, initial="US")
    time_zone = forms.ChoiceField(label=_("Time zone"), choices=list_time_zones, initial="UTC")


def build_blank_form(time_zone: str | None) -> SignUpForm:
    """Preselect `time_zone` and its country. With None, the page's script detects the zone."""
    form = SignUpForm()
    if time_zone is None:
        form.fields["time_zone"].widget.attrs["data-detect"] = True
    elif time_zone in dict(list_time_zones()):
        cldr_name = get_global("zone_aliases").get(time_zone, time_zone)
        country = get_global("zone_territories").get(cldr_name)
        form.initial["time_zone"] = time_zone
        if country in dict(list_countries()):
            form.initial["country"] = country
    return form


@transaction.atomic
def sign_up(request: HttpRequest, values: dict[str, Any]) -> None:
    create_organization(locale=translation.get_language(), **values)
    send_magic_link(values["owner_email"].lower(), get_client_address(request))


@require_http_methods(["GET", "HEAD", "POST"])
def render_sign_up_page(request: HttpRequest) -> HttpResponse:
    if not settings.ALLOW_SIGN_UP:
        raise Http404
    form = (
        SignUpForm(request.POST) if request.POST else build_blank_form(request.GET.get("timeZone"))
    )
    status = 400 if form.errors else 200
    if form.is_valid():
        try:
            sign_up(request, form.cleaned_data)
        except APIException as error:
            form.add_error(None, str(error.detail))
            status = error.status_code
        else:
            message = gettext("We sent a sign-in link to %s. Open it on your phone.")
            email = form.cleaned_data["owner_email"]
            title = gettext("Your organisation is ready")
            return render_message(request, title, message % email, is_success=True)
    return render_page(request, "administration/sign_up.html", {"form": form}, status=status)

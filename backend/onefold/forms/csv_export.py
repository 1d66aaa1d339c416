from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core import signing
from django.http import FileResponse, Http404, HttpRequest
from django.utils import timezone, translation
from django.utils.text import slugify
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from onefold.core.actors import Actor
from onefold.core.csv_files import build_csv_response
from onefold.core.events import record_download
from onefold.forms.models import Form, Submission
from onefold.forms.public import open_public_form

LINK_LIFETIME = timedelta(minutes=5)
LINK_SALT = "onefold.forms.csv-download"


def build_submissions_csv(actor: Actor, form: Form) -> FileResponse:
    """Write one column for each current field, then one for each field that was removed."""
    record_download(actor, form)
    submissions = Submission.objects.filter(form=form)
    labels: dict[str, str] = {}
    for fields in [form.fields, *submissions.values_list("fields", flat=True).distinct()]:
        for field in fields:
            labels.setdefault(field["key"], field["label"])
    columns = submissions.order_by("-created_at").values_list("created_at", "page_title", "values")
    rows = (
        [created_at, page_title, *map(values.get, labels)]
        for created_at, page_title, values in columns.iterator()
    )
    filename = f"{slugify(form.name, allow_unicode=True) or 'submissions'}.csv"
    return build_csv_response(filename, [_("Submitted"), _("Page"), *labels.values()], rows)


def build_csv_url(actor: Actor, form: Form) -> str:
    """Return a link that needs no session, and keeps the caller's time zone and language."""
    time_zone, language = timezone.get_current_timezone_name(), translation.get_language()
    grant = [str(form.id), str(actor.user_id), actor.source, time_zone, language]
    return f"{settings.PUBLIC_URL}/form-exports/{signing.dumps(grant, salt=LINK_SALT)}"


@require_safe
@never_cache
def download_csv(request: HttpRequest, token: str) -> FileResponse:
    try:
        grant = signing.loads(token, salt=LINK_SALT, max_age=LINK_LIFETIME)
    except signing.BadSignature as error:
        raise Http404 from error
    form_id, user_id, source, time_zone, language = grant
    with (
        open_public_form(form_id) as form,
        timezone.override(time_zone),
        translation.override(language),
    ):
        return build_submissions_csv(Actor(form.organization, UUID(user_id), source=source), form)

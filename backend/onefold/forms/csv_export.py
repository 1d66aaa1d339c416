from django.http import FileResponse
from django.utils.text import slugify
from django.utils.translation import gettext as _

from onefold.core.csv_files import build_csv_response
from onefold.forms.models import Form, Submission


def build_submissions_csv(form: Form) -> FileResponse:
    """Write one column for each current field, then one for each field that was removed."""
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

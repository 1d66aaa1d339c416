from django.db.models import Func
from django.http import FileResponse

from onefold.bulk_actions.models import BulkAction
from onefold.contacts.export_rules import CSV_FILES
from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.csv_files import build_csv_response
from onefold.core.events import record_download
from onefold.custom_fields.csv_rows import read_csv_rows


def build_contacts_csv(actor: Actor, action: BulkAction) -> FileResponse:
    """Write the columns of the organization export's contact list, for the contacts of `action`."""
    record_download(actor, action)
    contact_ids = BulkAction.objects.filter(id=action.id).values(
        contact_id=Func("contact_ids", function="unnest")
    )
    contacts = Contact.objects.filter(id__in=contact_ids).order_by("sort_name", "id")
    return build_csv_response("contacts.csv", *read_csv_rows(contacts, CSV_FILES[Contact]))

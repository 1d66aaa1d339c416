from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from onefold.contacts.models import SavedFilter
from onefold.core.realtime import publish_change


@transaction.atomic(savepoint=False)
def replace_filter_tag(old_name: str, new_name: str) -> None:
    """Make the saved filters that name the tag `old_name` name `new_name`."""
    has_tag = Q(filters__contains={"tags": [old_name]}) | Q(filters__contains={"tag": old_name})
    for saved_filter in SavedFilter.objects.filter(has_tag).select_for_update():
        values = saved_filter.filters
        if values.get("tag") == old_name:
            values["tag"] = new_name
        if "tags" in values:
            names = (new_name if name == old_name else name for name in values["tags"])
            values["tags"] = list(dict.fromkeys(names))
        saved_filter.updated_at = timezone.now()
        saved_filter.save()
        publish_change(SavedFilter.resource_name, saved_filter.id)

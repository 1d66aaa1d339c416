"""Where each tag is used."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field

from django.db.models import Count, Func, TextChoices, TextField

from onefold.campaigns.models import Campaign, CampaignStatus
from onefold.contacts.models import Contact, SavedFilter
from onefold.core.text import fold_text
from onefold.forms.models import Form
from onefold.tags.models import TagChange
from onefold.workflows.models import Workflow
from onefold.workflows.tag_references import list_workflow_tags


class ReferenceKind(TextChoices):
    CAMPAIGN = "campaign"
    FORM = "form"
    WORKFLOW = "workflow"
    SAVED_FILTER = "savedFilter"


@dataclass(frozen=True)
class Reference:
    kind: ReferenceKind
    name: str
    # Without the tag, the record would act on other contacts than its author chose.
    blocks_deletion: bool


@dataclass
class TagUsage:
    name: str
    contact_count: int = 0
    is_changing: bool = False
    references: list[Reference] = field(default_factory=list)


def count_contacts_by_tag() -> dict[str, int]:
    names = Contact.objects.values(name=Func("tags", function="unnest", output_field=TextField()))
    return dict(names.annotate(count=Count("*")).values_list("name", "count"))


def iterate_references() -> Iterator[tuple[str, Reference]]:
    """Yield (tag, reference). A campaign that has started no longer reads its tag."""
    campaigns = Campaign.objects.filter(status__in=[CampaignStatus.DRAFT, CampaignStatus.SCHEDULED])
    for campaign in campaigns.exclude(audience_tag="").defer("body"):
        is_scheduled = campaign.status == CampaignStatus.SCHEDULED
        name = campaign.name or campaign.subject
        yield campaign.audience_tag, Reference(ReferenceKind.CAMPAIGN, name, is_scheduled)
    for name, tags in Form.objects.values_list("name", "tags"):
        yield from ((tag, Reference(ReferenceKind.FORM, name, False)) for tag in tags)
    for name, values in SavedFilter.objects.values_list("name", "filters"):
        for tag in {values.get("tag"), *values.get("tags", [])} - {None}:
            yield tag, Reference(ReferenceKind.SAVED_FILTER, name, True)
    for workflow in Workflow.objects.all():
        for tag in list_workflow_tags(workflow):
            yield tag, Reference(ReferenceKind.WORKFLOW, workflow.name, True)


def load_usage() -> dict[str, TagUsage]:
    usage = {name: TagUsage(name, count) for name, count in count_contacts_by_tag().items()}
    spellings = defaultdict(list)
    for name in usage:
        spellings[fold_text(name)].append(name)
    for tag, reference in iterate_references():
        is_folded = reference.kind == ReferenceKind.WORKFLOW and tag not in usage
        for name in (is_folded and spellings[fold_text(tag)]) or [tag]:
            usage.setdefault(name, TagUsage(name)).references.append(reference)
    for name in usage.keys() & TagChange.objects.values_list("name", flat=True):
        usage[name].is_changing = True
    return usage

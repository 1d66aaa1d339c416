"""Creates, edits, copies and publishes pages."""

from itertools import count
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Max
from django.utils import timezone, translation
from django.utils.text import slugify
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.serializers import Row
from onefold.core.text import fold_text, to_camel_case
from onefold.files.images import prepare_image
from onefold.files.models import StoredFile
from onefold.files.services import list_accessible_files
from onefold.forms.models import Form
from onefold.scheduling.models import BookingPage
from onefold.sites.blocks import find_missing_parts, list_references
from onefold.sites.drafts import build_template_draft, create_template_form
from onefold.sites.models import CONTENT_FIELDS, HOME_PATH, Page, PublishedPage, Site

MAX_PAGE_COUNT = 100


def normalize_path(text: str) -> str:
    segments = (slugify(fold_text(segment), allow_unicode=True) for segment in text.split("/"))
    return "/" + "/".join(filter(None, segments))


def generate_path(site: Site, title: str) -> str:
    """Return the home path if it is free, or else an unused path made from `title`."""
    paths = set(Page.objects.filter(site=site).values_list("path", flat=True))
    stem = normalize_path(title.replace("/", " "))[:100].rstrip("/") or "/page"
    candidates = (f"{stem}-{number}" for number in count(2))
    return next((path for path in (HOME_PATH, stem) if path not in paths), "") or next(
        path for path in candidates if path not in paths
    )


def find_missing_references(blocks: list[Row]) -> dict[str, str]:
    errors = {}
    for name, model, message in [
        ("form_id", Form, _("This form no longer exists. Choose another.")),
        ("booking_page_id", BookingPage, _("This booking page no longer exists. Choose another.")),
    ]:
        rows = model.objects.filter(id__in=list_references(blocks, name))
        valid_ids = {None, *map(str, rows.values_list("id", flat=True))}
        for index, block in enumerate(blocks):
            if block[name] not in valid_ids:
                errors[f"blocks.{index}.{to_camel_case(name)}"] = message
    return errors


def prepare_images(actor: Actor, values: Row, linked_ids: list[UUID]) -> None:
    """Replace each image in `values` with its resized copy that has no metadata."""
    if values.get("social_image"):
        image = prepare_image(actor, values["social_image"], field_name="socialImageId")
        values["social_image"] = image
    blocks = values.get("blocks", [])
    readable_files = list_accessible_files(actor) | StoredFile.objects.filter(id__in=linked_ids)
    files = readable_files.in_bulk(list_references(blocks, "image_id"))
    for index, block in enumerate(blocks):
        if block["image_id"]:
            field_name = f"blocks.{index}.imageId"
            if (stored_file := files.get(UUID(block["image_id"]))) is None:
                raise ValidationError({field_name: _("Choose the image again.")})
            block["image_id"] = str(prepare_image(actor, stored_file, field_name=field_name).id)


def save_content(content: Page | PublishedPage) -> None:
    try:
        with transaction.atomic():
            content.save()
    except IntegrityError as error:
        raise ValidationError({"path": _("Another page of this site has this address.")}) from error
    content.images.set(
        StoredFile.objects.filter(id__in=list_references(content.blocks, "image_id"))
    )


def insert_page(actor: Actor, site: Site, values: Row) -> Page:
    pages = Page.objects.filter(site=site)
    if pages.count() >= MAX_PAGE_COUNT:
        raise ValidationError(_("A site can have up to %d pages.") % MAX_PAGE_COUNT)
    page = Page(**{"site": site, "title": site.name, **values})
    page.path = page.path or generate_path(site, page.title)
    if "position" not in values:
        page.position = pages.aggregate(last=Max("position", default=-1))["last"] + 1
    if "navigation_label" not in values:
        with translation.override(actor.organization.locale):
            page.navigation_label = _("Home") if page.path == HOME_PATH else page.title[:30]
    save_content(page)
    record_event(actor, "created", page)
    return page


@transaction.atomic(savepoint=False)
def create_page(actor: Actor, values: Row) -> Page:
    """Create a draft. With a `template` in `values`, it takes those blocks and a new form."""
    values = dict(values)
    site, is_published = values.pop("site"), values.pop("published", False)
    if template_id := values.pop("template", ""):
        draft = build_template_draft(actor, template_id, create_template_form(actor, template_id))
        values = {"description": draft["description"], "blocks": draft["blocks"], **values}
    prepare_images(actor, values, [])
    page = insert_page(actor, site, values)
    if is_published:
        publish_page(actor, page)
    return page


@transaction.atomic(savepoint=False)
def update_page(actor: Actor, page: Page, values: Row) -> None:
    """Apply `values` to the draft `page`, which the caller loaded with select_for_update()."""
    values = dict(values)
    is_published = values.pop("published", None)
    prepare_images(actor, values, list(page.images.values_list("id", flat=True)))
    if page.assign_values(values):
        save_content(page)
        record_event(actor, "updated", page)
    # Sending back `published: true` with an edit must not publish that edit.
    if is_published and not page.published:
        publish_page(actor, page)
    elif is_published is False:
        unpublish_page(actor, page)


def copy_page(actor: Actor, page: Page, site: Site, **values: object) -> Page:
    return insert_page(actor, site, {name: getattr(page, name) for name in CONTENT_FIELDS} | values)


@transaction.atomic(savepoint=False)
def duplicate_page(actor: Actor, page: Page) -> Page:
    title = _("%s (copy)") % page.title[:100]
    return copy_page(actor, page, page.site, title=title, path="", navigation_label="")


@transaction.atomic(savepoint=False)
def publish_page(actor: Actor, page: Page) -> None:
    """Copy the draft to the page that visitors see. An incomplete block refuses this."""
    errors = find_missing_references(page.blocks)
    block_types = {block["type"] for block in page.blocks}
    for index, block in enumerate(page.blocks):
        for name, message in find_missing_parts(block, block_types).items():
            errors[f"blocks.{index}.{name}"] = message
    if errors:
        raise ValidationError(errors)
    live = page.live if page.published else PublishedPage(page=page, site_id=page.site_id)
    for name in CONTENT_FIELDS:
        setattr(live, name, getattr(page, name))
    live.published_at = page.updated_at = timezone.now()
    save_content(live)
    page.save(update_fields=["updated_at"])
    record_event(actor, "published", page)


@transaction.atomic(savepoint=False)
def unpublish_page(actor: Actor, page: Page) -> None:
    deleted_count, _counts = PublishedPage.objects.filter(page=page).delete()
    if deleted_count:
        page.updated_at = timezone.now()
        page.save(update_fields=["updated_at"])
        record_event(actor, "unpublished", page)

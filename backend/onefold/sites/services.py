"""Creates, edits and copies sites."""

from secrets import token_hex

from django.db import IntegrityError, transaction
from django.utils.text import slugify
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.serializers import Row
from onefold.core.tenancy import find_organization_id
from onefold.core.text import fold_text
from onefold.files.images import prepare_image
from onefold.sites.models import Page, Site
from onefold.sites.page_templates import PAGE_TEMPLATES
from onefold.sites.pages import copy_page, create_page

LOGO_MAX_SIDE = 480


def generate_slug(name: str) -> str:
    slug = slugify(fold_text(name)).replace("_", "-")[:50].strip("-") or "site"
    return f"{slug}-{token_hex(3)}" if find_organization_id(Site, slug=slug) else slug


def prepare_logo(actor: Actor, values: Row) -> Row:
    if not values.get("logo"):
        return values
    return {**values, "logo": prepare_image(actor, values["logo"], LOGO_MAX_SIDE, "logoId")}


def save_site(site: Site) -> None:
    try:
        with transaction.atomic():
            site.save()
    except IntegrityError as error:
        raise ValidationError({"slug": _("This address is taken. Try another.")}) from error


@transaction.atomic(savepoint=False)
def create_site(actor: Actor, values: Row) -> Site:
    """Create a site. With a `template` in `values`, it takes that look and a draft home page."""
    values = prepare_logo(actor, dict(values))
    template_id = values.pop("template", "")
    defaults = {
        "slug": values.get("slug") or generate_slug(values["name"]),
        "color": actor.organization.brand_color,
        "footer_text": actor.organization.address,
        "logo": actor.organization.logo,
    }
    if template := PAGE_TEMPLATES.get(template_id):
        defaults |= {"theme": template.theme, "color": template.color}
    site = Site(**defaults | values)
    save_site(site)
    record_event(actor, "created", site)
    if template:
        create_page(actor, {"site": site, "template": template_id})
    return site


@transaction.atomic(savepoint=False)
def update_site(actor: Actor, site: Site, values: Row) -> None:
    """Apply `values` to `site`, which the caller loaded with select_for_update()."""
    changed_names = site.assign_values(prepare_logo(actor, values))
    if "custom_domain" in changed_names:
        site.domain_verified = False
    if changed_names:
        save_site(site)
        record_event(actor, "updated", site)


@transaction.atomic(savepoint=False)
def duplicate_site(actor: Actor, site: Site) -> Site:
    """Copy the site's look and its drafts. The copy has no domain and no published page."""
    names = ("theme", "font", "color", "logo", "footer_text")
    values = {name: getattr(site, name) for name in names}
    copy = create_site(actor, {"name": _("%s (copy)") % site.name[:100], **values})
    for page in Page.objects.filter(site=site):
        copy_page(actor, page, site=copy, position=page.position)
    return copy

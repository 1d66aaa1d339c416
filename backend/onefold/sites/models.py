from secrets import token_hex
from urllib.parse import urlsplit

from django.conf import settings
from django.db import models
from django.utils.encoding import iri_to_uri
from django.utils.translation import gettext_lazy as _

from onefold.core.models import Record, TenantModel
from onefold.files.models import StoredFile

HOME_PATH = "/"
# The attributes that publishing copies from a Page to its PublishedPage.
CONTENT_FIELDS = ("path", "title", "description", "navigation_label", "social_image_id", "blocks")


class Theme(models.TextChoices):
    MODERN = "modern"
    EDITORIAL = "editorial"
    BOLD = "bold"
    FRIENDLY = "friendly"


class Font(models.TextChoices):
    THEME = "theme"
    SANS = "sans"
    SERIF = "serif"
    ROUNDED = "rounded"


def generate_domain_token() -> str:
    return token_hex(16)


class Site(Record):
    resource_name = "sites"

    name = models.CharField(_("name"), max_length=120)
    slug = models.CharField(_("slug"), max_length=60, unique=True)
    # False takes every page offline, and keeps which pages are published.
    published = models.BooleanField(default=True)
    theme = models.CharField(_("theme"), choices=Theme, default=Theme.MODERN)
    font = models.CharField(_("font"), choices=Font, default=Font.THEME)
    color = models.CharField(_("color"), max_length=7)
    logo = models.ForeignKey(StoredFile, models.SET_NULL, null=True, related_name="+")
    footer_text = models.TextField(_("footer text"), max_length=500, blank=True)
    custom_domain = models.CharField(_("custom domain"), max_length=253, blank=True)
    domain_token = models.CharField(default=generate_domain_token, editable=False)
    domain_verified = models.BooleanField(default=False, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["custom_domain"],
                condition=models.Q(domain_verified=True),
                name="site_verified_domain_unique",
            )
        ]

    @property
    def public_url(self) -> str:
        if not self.domain_verified:
            return f"{settings.PUBLIC_URL}/s/{self.slug}"
        server_url = urlsplit(settings.PUBLIC_URL)
        port = f":{server_url.port}" if server_url.port else ""
        return f"{server_url.scheme}://{self.custom_domain}{port}"

    def build_page_url(self, path: str) -> str:
        return self.public_url + iri_to_uri(path).rstrip("/")


class PageContent(TenantModel):
    path = models.CharField(_("path"), max_length=120)
    title = models.CharField(_("title"), max_length=120)
    description = models.TextField(_("description"), max_length=300, blank=True)
    # Blank keeps the page out of the site's navigation.
    navigation_label = models.CharField(_("navigation label"), max_length=30, blank=True)
    social_image = models.ForeignKey(StoredFile, models.SET_NULL, null=True, related_name="+")
    # A list in the shape of BlockSerializer's validated data.
    blocks = models.JSONField(_("blocks"), default=list)
    # The files that `blocks` names, which this relation keeps from being deleted.
    images = models.ManyToManyField(StoredFile, related_name="+")

    class Meta:
        abstract = True


class Page(Record, PageContent):
    """The draft that staff edit."""

    resource_name = "pages"

    site = models.ForeignKey(Site, models.CASCADE, related_name="pages", db_index=False)
    position = models.IntegerField(default=0)
    view_count = models.PositiveBigIntegerField(default=0, editable=False)
    submission_count = models.PositiveBigIntegerField(default=0, editable=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["site", "path"], name="page_path_unique")]

    @property
    def published(self) -> bool:
        return hasattr(self, "live")

    @property
    def has_unpublished_changes(self) -> bool:
        return self.published and any(
            getattr(self, name) != getattr(self.live, name) for name in CONTENT_FIELDS
        )

    @property
    def public_url(self) -> str:
        return self.site.build_page_url(self.live.path if self.published else self.path)


class PublishedPage(PageContent):
    """The copy of a page that visitors see. Unpublishing deletes it."""

    resource_name = "pages"

    page = models.OneToOneField(Page, models.CASCADE, related_name="live")
    site = models.ForeignKey(Site, models.CASCADE, related_name="+", db_index=False)
    published_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["site", "path"], name="published_page_path_unique")
        ]

import factory

from onefold.core.actors import Actor
from onefold.sites.drafts import parse_blocks
from onefold.sites.models import Page, Site
from onefold.sites.pages import publish_page

HERO = {"type": "hero", "heading": "Find your home"}


class SiteFactory(factory.django.DjangoModelFactory):
    name = "Harbor Realty"
    slug = factory.Sequence("site-{}".format)
    color = "#1565C0"

    class Meta:
        model = Site


class PageFactory(factory.django.DjangoModelFactory):
    site = factory.SubFactory(SiteFactory)
    path = "/"
    title = "Welcome"
    blocks = factory.LazyFunction(lambda: parse_blocks([HERO]))

    class Meta:
        model = Page


def create_published_page(blocks=(HERO,), **values):
    page = PageFactory(blocks=parse_blocks(list(blocks)), **values)
    publish_page(Actor(page.organization), page)
    return page

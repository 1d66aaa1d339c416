from onefold.sites.models import Page, PublishedPage, Site

EXPORTED_MODELS = [Site, Page, PublishedPage]

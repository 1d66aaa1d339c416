from onefold.sites.models import Page, PublishedPage, Site

EXPORTED_MODELS = [Site, Page, PublishedPage]
# An archive is no proof of owning a domain, so the new server verifies it again.
EXCLUDED_FIELDS = {Site: ["domain_verified"]}

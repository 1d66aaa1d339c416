"""Custom domains, and the DNS record that proves who controls one."""

import re
from urllib.parse import urlsplit

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.tenancy import find_organization_id, organization_scope
from onefold.sites.models import Site

DNS_TIMEOUT_SECONDS = 5
# The length leaves room for the prefix of the TXT record's name.
DOMAIN_PATTERN = re.compile(r"(?=.{,240}\Z)((?!-)[a-z0-9-]{1,63}(?<!-)\.)+[a-z][a-z0-9-]{1,62}")


def is_custom_domain(host: str) -> bool:
    return host != settings.PUBLIC_HOST and bool(DOMAIN_PATTERN.fullmatch(host))


def normalize_domain(text: str) -> str:
    """Return the ASCII host name in `text`, which may be a whole address."""
    try:
        host = urlsplit(text if "//" in text else f"//{text}").hostname or ""
        domain = host.rstrip(".").encode("idna").decode()
    except ValueError:
        domain = ""
    if not is_custom_domain(domain):
        raise ValidationError(_("Enter a domain that you own, such as www.example.com."))
    return domain


def get_record_name(site: Site) -> str:
    return f"_onefold.{site.custom_domain}"


def get_record_value(site: Site) -> str:
    return f"onefold-verification={site.domain_token}"


def query_txt_records(name: str) -> set[str]:
    import dns.exception
    import dns.resolver

    try:
        resolver = dns.resolver.Resolver(configure=not settings.DNS_RESOLVER)
        if settings.DNS_RESOLVER:
            address = urlsplit(f"//{settings.DNS_RESOLVER}")
            resolver.port = address.port or 53
            resolver.nameservers = [str(address.hostname)]
        answer = resolver.resolve(f"{name}.", "TXT", lifetime=DNS_TIMEOUT_SECONDS)
    except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer):
        return set()
    except dns.exception.DNSException as error:
        message = _("The domain's name servers did not answer. Try again in a moment.")
        raise Conflict(message, "dns_unavailable") from error
    return {b"".join(record.strings).decode(errors="replace") for record in answer}


def release_domain(site: Site, record_values: set[str]) -> None:
    """Take the domain from the site that holds it, unless that site's record is still in DNS."""
    lookup = {"custom_domain": site.custom_domain, "domain_verified": True}
    if (organization_id := find_organization_id(Site, **lookup)) is None:
        return
    with organization_scope(organization_id):
        holder = Site.objects.select_for_update(no_key=True).get(**lookup)
        if holder.id != site.id and get_record_value(holder) in record_values:
            message = _("Another site uses this domain. Remove its TXT record first.")
            raise Conflict(message, "domain_in_use")
        Site.objects.filter(id=holder.id).update(domain_verified=False, updated_at=timezone.now())


def verify_domain(actor: Actor, site: Site) -> None:
    if not site.custom_domain:
        raise ValidationError({"customDomain": _("Enter a domain first.")})
    record_values = query_txt_records(get_record_name(site))
    if get_record_value(site) not in record_values:
        message = _("The TXT record was not found yet. DNS changes can take up to an hour.")
        raise Conflict(message, "domain_not_verified")
    with transaction.atomic():
        release_domain(site, record_values)
        # The filter skips a site whose domain changed during the DNS query.
        unchanged_site = Site.objects.filter(id=site.id, custom_domain=site.custom_domain)
        unchanged_site.update(domain_verified=True, updated_at=timezone.now())
        record_event(actor, "updated", site)

from onefold.core.models import Organization
from onefold.core.pdf import encode_data_url
from onefold.files.services import read_content
from onefold.providers.errors import ProviderError


def embed_logo(organization: Organization) -> str:
    """Return the logo as a data URL, or "" if there is none or its storage is unreachable."""
    if organization.logo is None:
        return ""
    try:
        return encode_data_url(read_content(organization.logo), organization.logo.content_type)
    except (FileNotFoundError, ProviderError):
        return ""

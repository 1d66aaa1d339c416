from typing import Any

from django.core.validators import URLValidator

from onefold.core.serializers import TextField


class WebAddressField(TextField):
    """An HTTP address. One typed without a scheme, or as webcal://, becomes HTTPS."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=2000, **options)

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data)
        scheme, separator, remainder = address.partition("://")
        if not separator:
            address = f"https://{address}"
        elif scheme.lower() in {"webcal", "webcals"}:
            address = f"https://{remainder}"
        URLValidator(["http", "https"])(address)
        return address

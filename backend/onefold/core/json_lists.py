from typing import Any

from rest_framework import serializers

from onefold.core.serializers import Serializer


class JsonListField(serializers.ListSerializer[Any]):
    """A list of objects in a JSON column, which a write always replaces whole.

    In a PATCH, DRF would skip the required fields and defaults of each item. This field does not.
    """

    def __init__(self, item_class: type[Serializer], **options: Any) -> None:
        self.item_class = item_class
        super().__init__(child=item_class(), **options)

    def run_child_validation(self, data: Any) -> Any:
        return self.item_class(context=self.context).run_validation(data)

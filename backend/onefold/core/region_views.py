from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.regions import list_countries, list_currencies, list_time_zones
from onefold.core.serializers import Serializer
from onefold.core.views import UserView


class NamedCodeSerializer(Serializer):
    code = serializers.CharField()
    name = serializers.CharField()


class RegionsSerializer(Serializer):
    countries = NamedCodeSerializer(many=True)
    currencies = NamedCodeSerializer(many=True)
    time_zones = NamedCodeSerializer(many=True)


class RegionsView(UserView):
    @extend_schema(responses=RegionsSerializer)
    def get(self, request: Request) -> Response:
        """Return the choices of the country, currency and time zone pickers, named for the user."""
        choices = {
            "countries": list_countries(),
            "currencies": list_currencies(),
            "timeZones": list_time_zones(),
        }
        return Response(
            {
                key: [{"code": code, "name": name} for code, name in pairs]
                for key, pairs in choices.items()
            }
        )

from django.conf import settings
from django.db import DatabaseError, connection
from django.utils.translation import gettext_lazy as _
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework import serializers
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.serializers import Serializer
from onefold.core.views import PublicView


class HealthSerializer(Serializer):
    status = serializers.CharField()


class NotReady(APIException):
    status_code = 503
    default_code = "not_ready"
    default_detail = _("The server cannot reach PostgreSQL or Redis.")


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        return Response({"status": "ok"})


class ReadyView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
            with Redis.from_url(settings.REDIS_URL, socket_timeout=2) as redis:
                redis.ping()
        except (DatabaseError, RedisError) as error:
            raise NotReady from error
        return Response({"status": "ok"})

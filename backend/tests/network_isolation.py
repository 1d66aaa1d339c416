"""Refuses every DNS lookup and outgoing connection except those to PostgreSQL and Redis."""

import socket
from urllib.parse import urlsplit

from django.conf import settings


def list_service_addresses():
    """Return each (host, port) of PostgreSQL and Redis, by name and by IP address."""
    database, redis_url = settings.DATABASES["default"], urlsplit(settings.REDIS_URL)
    services = [
        (database["HOST"], int(database["PORT"] or 5432)),
        (redis_url.hostname, redis_url.port or 6379),
    ]
    addresses = set(services)
    for host, port in services:
        if host and not host.startswith("/"):
            addresses.update(result[4][:2] for result in socket.getaddrinfo(host, port))
    return addresses


def isolate_network(monkeypatch):
    addresses = list_service_addresses()
    hosts = {host for host, _port in addresses}

    def guard_lookup(lookup):
        def look_up_service(host, *args, **kwargs):
            if host not in hosts:
                raise socket.gaierror(socket.EAI_NONAME, f"The test refuses to resolve {host!r}.")
            return lookup(host, *args, **kwargs)

        return look_up_service

    def guard_method(method):
        def call_with_service_address(connection, *args):
            if args[-1][:2] not in addresses:
                raise ConnectionRefusedError(f"The test refuses to contact {args[-1]!r}.")
            return method(connection, *args)

        return call_with_service_address

    for name in ("getaddrinfo", "gethostbyaddr", "gethostbyname", "gethostbyname_ex"):
        monkeypatch.setattr(socket, name, guard_lookup(getattr(socket, name)))
    for name in ("connect", "connect_ex", "sendto"):
        monkeypatch.setattr(socket.socket, name, guard_method(getattr(socket.socket, name)))

"""Connections to addresses that an organization supplies.

The guard resolves a host once and connects to the addresses that it checked, so a second DNS
answer cannot move the connection to a private network.
"""

import socket
from collections.abc import Mapping
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network
from time import monotonic
from typing import IO, Any
from urllib.parse import urljoin

import orjson
import urllib3
from django.conf import settings
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from urllib3.connection import HTTPConnection, HTTPSConnection
from urllib3.exceptions import HTTPError, LocationValueError, SSLError

CONNECT_TIMEOUT_SECONDS = 5
MAX_RESPONSE_BYTES = 5 * 1024 * 1024
READ_SIZE = 64 * 1024
NAT64_NETWORK = ip_network("64:ff9b::/96")


class OutgoingError(Exception):
    """A request got no usable response. The server may still have acted on it."""


class ConnectionFailed(OutgoingError):
    """No connection was made, so the server received nothing."""


class PrivateAddress(ConnectionFailed):
    """The host is not public and ALLOWED_PRIVATE_HOSTS does not list it."""


class ResponseTooLarge(OutgoingError):
    """The response body is longer than `max_bytes`."""


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address):
        if address.ipv4_mapped or address in NAT64_NETWORK:
            return is_public_address(IPv4Address(address.packed[-4:]))
        if address.sixtofour or address.is_site_local or address.is_reserved:
            return False
    return address.is_global and not address.is_multicast


def is_allowed_private_host(host: str) -> bool:
    return host.lower() in {name.strip().lower() for name in settings.ALLOWED_PRIVATE_HOSTS}


def resolve_host(host: str) -> list[str]:
    """Return the IP addresses of `host`, or raise PrivateAddress if one is not allowed."""
    try:
        results = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    except (OSError, UnicodeError) as error:
        raise ConnectionFailed(f"Host {host!r} does not resolve.") from error
    addresses = [str(result[4][0]) for result in results]
    if not is_allowed_private_host(host) and not all(
        is_public_address(ip_address(address)) or is_allowed_private_host(address)
        for address in addresses
    ):
        raise PrivateAddress(f"Host {host!r} resolves to a private address.")
    return addresses


def connect_socket(host: str, port: int, timeout_seconds: float) -> socket.socket:
    """Open a TCP connection through the guard, with `timeout_seconds` for each read or write."""
    last_error = None
    for address in resolve_host(host):
        try:
            connection = socket.create_connection(
                (address, port), min(timeout_seconds, CONNECT_TIMEOUT_SECONDS)
            )
        except OSError as error:
            last_error = error
        else:
            connection.settimeout(timeout_seconds)
            connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            return connection
    raise ConnectionFailed(f"Connecting to {host}:{port} failed.") from last_error


def validate_host(host: str) -> None:
    """A field validator that reports a private host when it is saved."""
    try:
        resolve_host(host)
    except PrivateAddress as error:
        message = _("This address is on a private network. The server's operator can allow it.")
        raise ValidationError(message) from error
    except ConnectionFailed:
        # The name may resolve later, and connect_socket() checks it again then.
        return


def validate_url(url: str) -> None:
    """A field validator for an HTTPS URL. A host in ALLOWED_PRIVATE_HOSTS may use HTTP."""
    try:
        parts = urllib3.util.parse_url(url)
    except LocationValueError:
        parts = None
    message = _("Enter an address that starts with https://.")
    if not (parts and parts.host and parts.scheme in {"http", "https"}) or parts.auth:
        raise ValidationError(message)
    host = parts.host.strip("[]")
    validate_host(host)
    if parts.scheme == "http" and not is_allowed_private_host(host):
        raise ValidationError(message)


class GuardedHttpConnection(HTTPConnection):
    def _new_conn(self) -> socket.socket:
        return connect_socket(self.host, self.port, self.timeout)  # type: ignore[arg-type]


class GuardedHttpsConnection(HTTPSConnection, GuardedHttpConnection):
    def connect(self) -> None:
        try:
            super().connect()
        except (OSError, ValueError, SSLError) as error:
            raise ConnectionFailed(f"The TLS handshake with {self.host} failed.") from error


class GuardedHttpPool(urllib3.HTTPConnectionPool):
    ConnectionCls = GuardedHttpConnection


class GuardedHttpsPool(urllib3.HTTPSConnectionPool):
    ConnectionCls = GuardedHttpsConnection


pool_manager = urllib3.PoolManager(num_pools=50, maxsize=10, blocksize=READ_SIZE)
pool_manager.pool_classes_by_scheme = {"http": GuardedHttpPool, "https": GuardedHttpsPool}


@dataclass(frozen=True)
class HttpResponse:
    status_code: int
    headers: Mapping[str, str]
    body: bytes

    @property
    def is_success(self) -> bool:
        return 200 <= self.status_code < 300

    def parse_json(self) -> Any:
        """Return the body's JSON value, or None if it is not JSON."""
        try:
            return orjson.loads(self.body)
        except orjson.JSONDecodeError:
            return None


def open_stream(
    method: str,
    url: str,
    *,
    timeout_seconds: float,
    headers: Mapping[str, str] | None = None,
    body: bytes | IO[bytes] | None = None,
) -> urllib3.BaseHTTPResponse:
    """Send one request, without retries or redirects, and return the unread response."""
    if not url.lower().startswith(("http://", "https://")):
        raise ConnectionFailed("The URL's scheme is neither HTTP nor HTTPS.")
    try:
        return pool_manager.urlopen(
            method,
            url,
            redirect=False,
            body=body,
            headers={"User-Agent": "Onefold", **(headers or {})},
            timeout=timeout_seconds,
            retries=False,
            preload_content=False,
        )
    except LocationValueError as error:
        raise ConnectionFailed("The URL is malformed.") from error
    except HTTPError as error:
        raise OutgoingError(f"The request failed with {type(error).__name__}.") from error


def read_body(response: urllib3.BaseHTTPResponse, max_bytes: int, deadline: float) -> bytes:
    body = bytearray()
    try:
        while chunk := response.read1(READ_SIZE, decode_content=True):
            body += chunk
            if len(body) > max_bytes:
                raise ResponseTooLarge(f"The response is longer than {max_bytes} bytes.")
            if monotonic() > deadline:
                raise OutgoingError("The response did not end before the timeout.")
    except HTTPError as error:
        raise OutgoingError(f"Reading the response failed with {type(error).__name__}.") from error
    finally:
        # A fully read response has already returned its connection to the pool.
        response.close()
        response.release_conn()
    return bytes(body)


def send_request(
    method: str,
    url: str,
    *,
    timeout_seconds: float,
    headers: Mapping[str, str] | None = None,
    body: bytes | None = None,
    max_bytes: int = MAX_RESPONSE_BYTES,
) -> HttpResponse:
    """Send one request and return its response, whatever the status. Raises OutgoingError."""
    deadline = monotonic() + timeout_seconds
    response = open_stream(method, url, timeout_seconds=timeout_seconds, headers=headers, body=body)
    return HttpResponse(response.status, response.headers, read_body(response, max_bytes, deadline))


def fetch_url(
    url: str, *, timeout_seconds: float, max_bytes: int = MAX_RESPONSE_BYTES, max_redirects: int = 5
) -> HttpResponse:
    """GET `url` without credentials, following redirects. Each connection passes the guard."""
    for _request_index in range(max_redirects + 1):
        response = send_request("GET", url, timeout_seconds=timeout_seconds, max_bytes=max_bytes)
        if not (300 <= response.status_code < 400 and "Location" in response.headers):
            return response
        try:
            url = urljoin(url, response.headers["Location"])
        except ValueError as error:
            raise OutgoingError("The Location header is not a valid URL.") from error
    raise OutgoingError(f"The URL redirects more than {max_redirects} times.")

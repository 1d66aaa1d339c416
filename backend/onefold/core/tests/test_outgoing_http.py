"""The guard as a pure function, and against this test's own loopback server."""

import socket
from ipaddress import ip_address

import pytest
from flask import Flask, redirect

from dev.standins._base import start_http_server
from onefold.core import outgoing_http
from onefold.core.outgoing_http import fetch_url, is_public_address, send_request


@pytest.fixture(scope="module")
def port():
    app = Flask(__name__)
    app.get("/text", endpoint="text")(lambda: "x" * 100)
    app.get("/loop", endpoint="loop")(lambda: redirect("/loop"))
    app.get("/moved", endpoint="moved")(lambda: redirect(f"http://127.0.0.1:{server_port}/text"))
    server_port = start_http_server(app, 0)
    return server_port


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.1.2.3",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.1.1",
        "172.16.0.1",
        "192.168.1.1",
        "224.0.0.1",
        "::",
        "::1",
        "::127.0.0.1",
        "::ffff:10.0.0.1",
        "64:ff9b::10.0.0.1",
        "2002:a00:1::",
        "fd00::1",
        "fe80::1",
    ],
)
def test_address_is_private(address):
    assert not is_public_address(ip_address(address))


@pytest.mark.parametrize("address", ["93.184.215.14", "2606:2800::1", "64:ff9b::93.184.215.14"])
def test_address_is_public(address):
    assert is_public_address(ip_address(address))


@pytest.mark.parametrize("host", ["127.0.0.1", "localhost", "2130706433", "127.1"])
def test_private_host_is_refused_in_any_spelling(settings, port, host):
    settings.ALLOWED_PRIVATE_HOSTS = []
    with pytest.raises(outgoing_http.PrivateAddress):
        fetch_url(f"http://{host}:{port}/text", timeout_seconds=10)


def test_connection_uses_the_address_that_was_checked(monkeypatch, port):
    hosts = []
    resolve = socket.getaddrinfo

    def resolve_to_loopback(host, *arguments, **options):
        hosts.append(host)
        return resolve("127.0.0.1", *arguments, **options)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_to_loopback)
    fetch_url(f"http://feed.example:{port}/text", timeout_seconds=10)
    assert hosts == ["feed.example", "127.0.0.1"]


def test_request_does_not_follow_a_redirect(port):
    url = f"http://127.0.0.1:{port}/moved"
    assert send_request("GET", url, timeout_seconds=10).status_code == 302


def test_fetch_follows_a_redirect(port):
    assert fetch_url(f"http://localhost:{port}/moved", timeout_seconds=10).body == b"x" * 100


def test_redirect_to_a_private_host_is_refused(settings, port):
    settings.ALLOWED_PRIVATE_HOSTS = ["localhost"]
    with pytest.raises(outgoing_http.PrivateAddress):
        fetch_url(f"http://localhost:{port}/moved", timeout_seconds=10)


def test_redirect_loop_ends(port):
    with pytest.raises(outgoing_http.OutgoingError, match="redirects"):
        fetch_url(f"http://127.0.0.1:{port}/loop", timeout_seconds=10)


def test_response_past_the_limit_is_refused(port):
    with pytest.raises(outgoing_http.ResponseTooLarge):
        fetch_url(f"http://127.0.0.1:{port}/text", timeout_seconds=10, max_bytes=99)


def test_failed_tls_handshake_sends_nothing(port):
    with pytest.raises(outgoing_http.ConnectionFailed):
        fetch_url(f"https://127.0.0.1:{port}/text", timeout_seconds=10)

import pytest

from onefold.core.rate_limits import get_client_address

PEER_ADDRESS, CLIENT_ADDRESS, FORGED_ADDRESS = "192.0.2.1", "198.51.100.2", "203.0.113.3"


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_addresses", "expected"),
    [
        (0, [FORGED_ADDRESS], PEER_ADDRESS),
        (1, [CLIENT_ADDRESS], CLIENT_ADDRESS),
        (1, [FORGED_ADDRESS, CLIENT_ADDRESS], CLIENT_ADDRESS),
        (2, [FORGED_ADDRESS, CLIENT_ADDRESS, "192.0.2.2"], CLIENT_ADDRESS),
    ],
)
def test_client_address_comes_from_trusted_proxies_only(
    rf, settings, proxy_count, forwarded_addresses, expected
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    headers = {
        "X-Forwarded-For": ", ".join(forwarded_addresses),
        "X-Real-Ip": FORGED_ADDRESS,
        "Forwarded": f"for={FORGED_ADDRESS}",
    }
    assert get_client_address(rf.get("/", REMOTE_ADDR=PEER_ADDRESS, headers=headers)) == expected

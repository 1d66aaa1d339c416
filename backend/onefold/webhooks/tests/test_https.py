def test_public_address_without_tls_is_refused(api, monkeypatch):
    monkeypatch.setattr("onefold.core.outgoing_http.validate_host", lambda host: None)
    response = api.post("/webhooks", {"name": "CRM", "url": "http://hooks.example/events"})
    assert response.json()["fields"] == {"url": ["Enter an address that starts with https://."]}

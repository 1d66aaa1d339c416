def test_choices_are_named_in_the_users_language(api):
    regions = api.get("/regions", headers={"Accept-Language": "es"}).json()
    assert {"code": "DE", "name": "Alemania"} in regions["countries"]
    assert {"code": "EUR", "name": "euro"} in regions["currencies"]

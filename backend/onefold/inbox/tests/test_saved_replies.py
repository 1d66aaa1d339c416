def test_text_is_filled_in_for_the_contact(api, ana):
    reply = api.post("/saved-replies", {"title": "Hi", "body": "Hi {{firstName|there}}"}).json()
    response = api.get(f"/saved-replies/{reply['id']}/text", {"contactId": ana.id})
    assert response.json() == {"text": "Hi Ana"}


def test_unknown_merge_field_is_refused(api):
    response = api.post("/saved-replies", {"title": "Hi", "body": "Hi {{nickname}}"})
    assert list(response.json()["fields"]) == ["body"]

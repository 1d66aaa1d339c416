import pytest


@pytest.mark.parametrize(
    "body",
    ["{", "[]", "[" * 100_000, '{"a":' + "[" * 40 + "]" * 40 + "}", '{"a":{"b":"\\u0000"}}'],
    ids=["truncated", "array", "unclosed nesting", "deep nesting", "null character"],
)
def test_bad_json_is_refused(api, body):
    response = api.post("/contacts", body, content_type="application/json")
    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_body_over_the_limit_is_refused(api):
    assert api.post("/contacts", {"firstName": "a" * 2_000_000}).status_code == 413


def test_validation_error_names_the_field_and_the_limit(api):
    error = api.post("/contacts", {"firstName": "a" * 101}).json()
    assert error["message"] == "First name: Ensure this field has no more than 100 characters."
    assert list(error["fields"]) == ["firstName"]


def test_nested_error_is_keyed_by_its_path(api):
    error = api.post("/contacts", {"additionalEmails": ["a@example.com", "invalid"]}).json()
    assert list(error["fields"]) == ["additionalEmails.1"]


def test_error_follows_accept_language(api):
    response = api.post("/contacts", {"firstName": "a" * 101}, headers={"Accept-Language": "es"})
    assert response.json()["message"].startswith("Nombre: ")


def test_error_follows_the_saved_language(api):
    api.patch("/me", {"language": "es"})
    assert api.post("/contacts", {}).json()["message"].startswith("Escribe un nombre")


@pytest.mark.parametrize(
    "query",
    ["limit=0", "limit=201", "limit=x", "ordering=secret", "cursor=x", "ownerId=1", "search=%00"],
)
def test_bad_list_parameter_is_named(api, query):
    assert list(api.get(f"/contacts?{query}").json()["fields"]) == [query.split("=")[0]]


def test_unknown_time_zone_is_refused(api):
    assert api.get("/home", headers={"X-Time-Zone": "../etc"}).status_code == 400


def test_unknown_path_answers_the_error_body(api):
    assert api.get("/contacts/not-an-id").json()["code"] == "not_found"


@pytest.mark.parametrize(
    "path", ["/contacts?createdAfter", "/meetings?endsAfter", "/tasks?dueFrom"]
)
def test_filter_accepts_an_offset_that_postgresql_rejects(api, path):
    assert api.get(f"{path}=2027-01-01T00:00:00-23:59").status_code == 200


def test_filter_refuses_an_instant_past_the_last_year(api):
    assert api.get("/tasks?dueFrom=9999-12-31T23:59:59-05:00").status_code == 400


@pytest.mark.parametrize("time_zone", ["America/New_York", "UTC"])
def test_instant_in_the_last_year_is_refused(api, time_zone):
    values = {"title": "Call", "dueAt": "9999-12-31T23:59:59"}
    assert (
        "dueAt" in api.post("/tasks", values, headers={"X-Time-Zone": time_zone}).json()["fields"]
    )


def test_null_character_in_a_query_is_refused(api):
    assert "resource" in api.get("/audit-log?resource=a%00").json()["fields"]


def test_null_character_in_a_path_is_refused(visitor):
    assert visitor.post("/public/workflow-hooks/%00").status_code == 400


def test_email_domain_without_an_ascii_form_is_refused(visitor):
    assert "email" in visitor.post("/auth/magic", {"email": f"a@{'é' * 63}.com"}).json()["fields"]

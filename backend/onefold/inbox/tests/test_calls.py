from tests.support import get_results


def list_call_entries(api, contact):
    entries = get_results(api, f"/contacts/{contact.id}/timeline")
    return [entry["data"] for entry in entries if entry["type"] == "call.logged"]


def test_dial_rings_the_member_and_connects_the_contact(api, sms_standin, ana):
    api.post("/calls/dial", {"contactId": str(ana.id), "memberPhone": "(207) 555-0142"})
    [call] = sms_standin.received
    assert (call["To"], ana.phone in call["Twiml"]) == ("+12075550142", True)


def test_dial_reports_a_refused_key(api, sms_standin, ana):
    sms_standin.fail_next("refused")
    response = api.post("/calls/dial", {"contactId": str(ana.id), "memberPhone": "+12075550142"})
    assert (response.status_code, response.json()["code"]) == (502, "provider_refused")


def test_logged_call_is_on_the_timeline(api, ana):
    api.post("/calls", {"contactId": str(ana.id), "outcome": "voicemail", "notes": "Try Friday"})
    assert list_call_entries(api, ana) == [
        {"outcome": "voicemail", "durationMinutes": None, "excerpt": "Try Friday"}
    ]


def test_deleted_call_leaves_the_timeline(api, ana):
    call = api.post("/calls", {"contactId": str(ana.id)}).json()
    api.delete(f"/calls/{call['id']}")
    assert list_call_entries(api, ana) == []

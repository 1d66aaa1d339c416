import pytest
from icalendar import Calendar

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.scheduling.erasure_rules import prepare_contact_erasure
from onefold.scheduling.models import VideoServer
from onefold.scheduling.tests.factories import MeetingFactory
from onefold.scheduling.tests.support import create_meeting_at, get_time
from tests.support import create_member, get_results, sign_in


@pytest.fixture
def ana(organization):
    return ContactFactory(first_name="Ana", last_name="", email="ana@example.com")


def post_meeting(api, *contacts, **values):
    body = {"title": "Viewing", "startAt": get_time("10:00")}
    return api.post("/meetings", body | {"attendeeContactIds": [c.id for c in contacts]} | values)


@pytest.fixture
def meeting_url(api, ana):
    return f"/meetings/{post_meeting(api, ana).json()['id']}"


def read_invitation(email):
    part = next(part for part in email.message().walk() if part.get_content_subtype() == "calendar")
    calendar = Calendar.from_ical(part.get_payload(decode=True))
    return calendar["METHOD"], calendar.events[0]


def test_new_meeting_lasts_30_minutes_and_is_hosted_by_the_caller(api, owner):
    meeting = post_meeting(api).json()
    assert (meeting["endAt"], meeting["hostId"]) == ("2031-08-04T10:30:00Z", str(owner.user_id))


def test_meeting_names_its_attendees(api, ana):
    meeting = post_meeting(api, ana, ana).json()
    assert (meeting["attendeeContactIds"], meeting["attendeeNames"]) == ([str(ana.id)], ["Ana"])


def test_meeting_cannot_end_before_it_starts(api, meeting_url):
    response = api.patch(meeting_url, {"startAt": get_time("11:00")})
    assert list(response.json()["fields"]) == ["endAt"]


def test_staff_may_overlap_meetings(api, meeting_url):
    assert post_meeting(api).status_code == 201


def test_list_selects_the_meetings_that_overlap_a_period(api):
    for start, end in [("08:00", "09:00"), ("08:30", "09:30"), ("10:00", "11:00")]:
        create_meeting_at(start, end, title=start)
    query = {"endsAfter": get_time("09:00"), "startsBefore": get_time("10:00")}
    assert get_results(api, "/meetings", query, "title") == ["08:30"]


def test_meeting_is_on_the_attendees_timeline(api, ana, meeting_url):
    assert "meeting.created" in get_results(api, f"/contacts/{ana.id}/timeline", field="type")


def test_home_lists_the_callers_upcoming_meetings(api):
    create_meeting_at("10:00", "11:00", title="Mine")
    create_meeting_at("10:00", "11:00", status="cancelled")
    create_meeting_at("10:00", "11:00", host_id=create_member(Role.MEMBER).user_id)
    MeetingFactory(start_at=get_time("10:00", "2031-07-01"))
    assert [each["title"] for each in api.get("/home").json()["upcomingMeetings"]] == ["Mine"]


def test_attendee_receives_an_invitation(api, owner, meeting_url, mailoutbox):
    method, event = read_invitation(mailoutbox[0])
    assert (method, event.start, event["SUMMARY"]) == ("REQUEST", get_time("10:00"), "Viewing")
    assert event["ORGANIZER"] == f"mailto:{owner.user.email}"
    assert event["ATTENDEE"] == "mailto:ana@example.com"


def test_moving_a_meeting_updates_the_same_calendar_event(api, meeting_url, mailoutbox):
    api.patch(meeting_url, {"startAt": get_time("14:00"), "endAt": get_time("15:00")})
    (_, first), (method, second) = map(read_invitation, mailoutbox)
    assert (method, second["UID"], second.start) == ("REQUEST", first["UID"], get_time("14:00"))
    assert second["SEQUENCE"] > first["SEQUENCE"]


def test_cancelling_a_meeting_cancels_the_invitation(api, meeting_url, mailoutbox):
    api.patch(meeting_url, {"status": "cancelled"})
    method, event = read_invitation(mailoutbox[1])
    assert (method, event["STATUS"], event["SEQUENCE"]) == ("CANCEL", "CANCELLED", 1)


def test_deleting_a_meeting_cancels_the_invitation(api, meeting_url, mailoutbox):
    api.delete(meeting_url)
    assert read_invitation(mailoutbox[1])[0] == "CANCEL"


def test_changing_attendees_emails_only_those_added_or_removed(api, ana, mailoutbox):
    tom, zoe = (ContactFactory(email=f"{name}@example.com") for name in ("tom", "zoe"))
    meeting_id = post_meeting(api, ana, tom).json()["id"]
    mailoutbox.clear()
    api.patch(f"/meetings/{meeting_id}", {"attendeeContactIds": [ana.id, zoe.id]})
    assert {email.to[0]: read_invitation(email)[0] for email in mailoutbox} == {
        "tom@example.com": "CANCEL",
        "zoe@example.com": "REQUEST",
    }


def test_team_notes_are_not_sent_to_attendees(api, ana, mailoutbox):
    post_meeting(api, ana, description="Budget is soft")
    assert "Budget" not in mailoutbox[0].body + str(read_invitation(mailoutbox[0])[1])


@pytest.mark.parametrize(
    "values", [{"sendsInvitations": False}, {"startAt": get_time("10:00", "2031-07-01")}]
)
def test_silent_or_past_meeting_sends_nothing(api, ana, mailoutbox, values):
    assert post_meeting(api, ana, **values).status_code == 201
    assert mailoutbox == []


def test_join_url_is_null_without_a_link_or_a_video_server(api):
    assert post_meeting(api).json()["joinUrl"] is None


def test_join_url_is_a_room_on_the_video_server(api):
    api.put("/video-server", {"url": "meet.example.com/"})
    meeting = post_meeting(api).json()
    assert meeting["joinUrl"] == f"https://meet.example.com/{meeting['roomName']}"


def test_join_url_prefers_the_meetings_own_link(api):
    VideoServer.objects.create(url="https://meet.example.com")
    assert post_meeting(api, videoUrl="example.com/a").json()["joinUrl"] == "https://example.com/a"


def test_video_link_must_be_a_web_address(api):
    assert list(post_meeting(api, videoUrl="javascript://x").json()["fields"]) == ["videoUrl"]


def test_erasure_deletes_only_the_meetings_that_the_contact_attended_alone(api, actor, ana):
    post_meeting(api, ana, title="Alone")
    post_meeting(api, ana, ContactFactory(), title="Shared")
    prepare_contact_erasure(actor, ana)
    assert get_results(api, "/meetings", field="title") == ["Shared"]


def test_educator_cannot_read_another_members_meeting(meeting_url):
    assert sign_in(create_member(Role.EDUCATOR)).get(meeting_url).status_code == 404


def test_educator_cannot_schedule_for_another_member(owner):
    educator = sign_in(create_member(Role.EDUCATOR))
    assert post_meeting(educator, hostId=owner.user_id).status_code == 400

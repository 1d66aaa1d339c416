import pytest

from onefold.core.actors import Role
from onefold.scheduling.tests.factories import BookingPageFactory
from tests.support import create_member, get_results, sign_in


def test_new_page_has_working_defaults(api, owner):
    page = api.post("/booking-pages", {}, HTTP_X_TIME_ZONE="Europe/Madrid").json()
    assert page["ownerId"] == str(owner.user_id)
    assert page["timezone"] == "Europe/Madrid"
    assert (page["durationMin"], page["minimumNoticeMin"], page["horizonDays"]) == (30, 0, 90)
    assert page["publicUrl"].endswith(f"/book/{page['id']}")


def test_update_replaces_the_weekly_hours(api):
    ranges = [{"start": "14:00", "end": "17:00"}, {"start": "09:00", "end": "12:00"}]
    response = api.patch(
        f"/booking-pages/{BookingPageFactory().id}", {"weeklyHours": {"sat": ranges}}
    )
    assert response.json()["weeklyHours"] == {"sat": ranges[::-1]}


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"weeklyHours": {"mon": [{"start": "12:00", "end": "09:00"}]}}, "weeklyHours.mon.0"),
        ({"weeklyHours": {"mon": [{"start": "9am", "end": "17:00"}]}}, "weeklyHours.mon.0.start"),
        ({"weeklyHours": {"mon": [{"start": "09:00"}]}}, "weeklyHours.mon.0.end"),
        ({"weeklyHours": {"mon": [{"start": "09:00", "end": "12:00"}] * 2}}, "weeklyHours.mon"),
        ({"weeklyHours": {"monday": []}}, "weeklyHours"),
        ({"questions": [{"key": "budget"}]}, "questions.0.label"),
        ({"questions": [{"key": "budget", "label": "Budget"}] * 2}, "questions"),
        ({"durationMin": 0}, "durationMin"),
        ({"horizonDays": 400}, "horizonDays"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
    ],
)
def test_update_names_the_invalid_field(api, values, field):
    response = api.patch(f"/booking-pages/{BookingPageFactory().id}", values)
    assert list(response.json()["fields"]) == [field]


def test_educator_lists_only_their_own_pages(owner):
    educator = create_member(Role.EDUCATOR)
    BookingPageFactory()
    BookingPageFactory(title="Office hours", owner_id=educator.user_id)
    assert get_results(sign_in(educator), "/booking-pages", field="title") == ["Office hours"]

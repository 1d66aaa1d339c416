from datetime import timedelta

from django.utils import timezone

from dev.demo._organizations import OWNER_EMAIL, Demo
from dev.standins.office_calendar import CALENDAR_URL, build_calendar
from onefold.accounts.models import User
from onefold.core.actors import Role
from onefold.files.services import store_file
from onefold.scheduling.audio_parts import BYTES_PER_SECOND, build_part
from onefold.scheduling.bookings import create_booking
from onefold.scheduling.busy_times import read_busy_periods
from onefold.scheduling.linked_calendars import save_busy_periods
from onefold.scheduling.meetings import create_meeting
from onefold.scheduling.models import (
    WEEKDAYS,
    BookingPage,
    LinkedCalendar,
    Meeting,
    Recording,
    TranscriptStatus,
)
from onefold.scheduling.recordings import update_meeting_transcript
from onefold.scheduling.slots import Period, list_slots

LOAD_ORDER = 40

# Title, contact, host, day offset, hour, minute, duration in minutes, location.
MEETINGS = [
    ("Viewing, 14 Alder Lane", "Ana", Role.OWNER, -2, 11, 0, 45, "14 Alder Lane, Portland, ME"),
    ("Listing presentation", "Kenji", Role.OWNER, 0, 14, 0, 45, ""),
    ("Viewing, 88 Cedar Court", "Dana", Role.OWNER, 0, 15, 30, 60, "88 Cedar Court, Portland, ME"),
    ("Valuation visit", "Noor", Role.MEMBER, 0, 14, 30, 60, "7 Mill Road, Portland, ME"),
    ("Offer review", "Omar", Role.OWNER, 1, 14, 0, 30, ""),
    ("Second viewing", "Ana", Role.OWNER, 2, 10, 30, 60, "14 Alder Lane, Portland, ME"),
    ("Closing paperwork", "Kenji", Role.ADMIN, 3, 9, 0, 90, "12 Quay Street, Portland, ME"),
    ("Mortgage call", "Grace", Role.OWNER, 4, 16, 0, 30, ""),
]
RECORDING_SECONDS = 45
TRANSCRIPT = (
    "Thanks for coming, Dana. The house has three bedrooms, and the kitchen was redone two years "
    "ago. I love the light in here. Does the garden get the afternoon sun? It does, it faces south "
    "west, and the shed stays with the house. My only worry is the roof, because the listing does "
    "not say how old it is. I will ask the sellers for the inspection report and send it to you by "
    "Friday. If that is fine, and the garden fence gets repaired, we are ready to make an offer. "
    "Then I will draft it at six hundred and twenty thousand, and we can talk on Monday."
)


def load_meetings(demo: Demo) -> None:
    for title, first_name, role, day_offset, hour, minute, duration, location in MEETINGS:
        start_at = demo.get_time(day_offset, hour, minute)
        values = {
            "title": title,
            "start_at": start_at,
            "end_at": start_at + timedelta(minutes=duration),
            "location": location,
            "video_url": "" if location else "https://meet.example.com/harbor-realty",
            "attendee_contacts": [demo.get_contact(first_name)],
            "sends_invitations": False,
        }
        create_meeting(demo.actors[role], values)
    Meeting.objects.update(sends_invitations=True)


def load_linked_calendar(demo: Demo) -> None:
    calendar = LinkedCalendar.objects.create(
        user=User.objects.get(email=OWNER_EMAIL),
        name="Personal",
        url=CALENDAR_URL,
        time_zone=demo.organization.time_zone,
    )
    window = Period(demo.get_time(-7), demo.get_time(90))
    save_busy_periods(
        calendar, read_busy_periods(build_calendar(), window, demo.organization.tzinfo)
    )


def load_booking_pages(demo: Demo) -> None:
    shared_values = {"owner_id": demo.owner.user_id, "timezone": demo.organization.time_zone}
    ranges = [{"start": "09:00", "end": "12:00"}, {"start": "13:00", "end": "17:00"}]
    page = BookingPage.objects.create(
        title="Buyer call",
        description="Tell us what you are looking for, and we will line up your first viewings.",
        buffer_min=15,
        weekly_hours=dict.fromkeys(WEEKDAYS[:5], ranges),
        questions=[{"key": "area", "label": "Which areas interest you?", "required": False}],
        **shared_values,
    )
    BookingPage.objects.create(
        title="Home valuation",
        location="At your home",
        duration_min=60,
        buffer_min=30,
        minimum_notice_min=24 * 60,
        questions=[{"key": "address", "label": "What is the address?", "required": True}],
        **shared_values,
    )
    window = Period(max(timezone.now(), demo.get_time(0, 10)), demo.get_time(14))
    booking_values = {
        "start_at": list_slots(page, window)[0].start_at,
        "name": "Priya Raman",
        "email": "priya@example.com",
        "phone": "",
        "answers": [{"question": "Which areas interest you?", "answer": "Old Port or East End"}],
    }
    create_booking(page, booking_values)


def load_recording(demo: Demo) -> None:
    """Add a transcribed recording. The audio is silence, since the demo ships no speech."""
    audio = build_part(0, bytearray(RECORDING_SECONDS * BYTES_PER_SECOND)).wav_content
    recording = Recording.objects.create(
        meeting=Meeting.objects.get(title="Viewing, 88 Cedar Court"),
        file=store_file(demo.owner, "recording.wav", audio),
        duration_seconds=RECORDING_SECONDS,
        transcript_status=TranscriptStatus.READY,
        segments=[{"startSeconds": 0, "text": TRANSCRIPT}],
    )
    update_meeting_transcript(demo.owner, recording.meeting_id)


def load_data(demo: Demo) -> None:
    load_meetings(demo)
    load_recording(demo)
    load_linked_calendar(demo)
    load_booking_pages(demo)

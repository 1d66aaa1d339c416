"""Serves an iCalendar address, as an office calendar does, for the demo's linked calendar."""

from datetime import UTC, datetime, timedelta

from flask import Flask

from dev.ports import CALENDAR_PORT
from dev.standins._base import start_http_server

CALENDAR_URL = f"http://127.0.0.1:{CALENDAR_PORT}/personal.ics"


def build_calendar() -> bytes:
    first_day = datetime.now(UTC) - timedelta(days=7)
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Onefold//Stand-in//EN",
        "BEGIN:VEVENT",
        "UID:lunch",
        "SUMMARY:Lunch",
        f"DTSTART:{first_day:%Y%m%d}T120000",
        "DURATION:PT1H",
        "RRULE:FREQ=DAILY",
        "END:VEVENT",
        "END:VCALENDAR",
    ]
    return "\r\n".join(lines).encode()


def start_standin() -> None:
    app = Flask(__name__)
    app.get("/personal.ics")(lambda: (build_calendar(), {"Content-Type": "text/calendar"}))
    start_http_server(app, CALENDAR_PORT)

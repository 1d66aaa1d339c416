from django.urls import path

from onefold.core.viewsets import create_router
from onefold.scheduling import feeds, public_api, public_pages, views

router = create_router()
router.register("meetings", views.MeetingViewSet)
router.register("recordings", views.RecordingViewSet)
router.register("booking-pages", views.BookingPageViewSet)
router.register("linked-calendars", views.LinkedCalendarViewSet)
router.register("busy-times", views.BusyTimeViewSet)

urlpatterns = [
    *router.urls,
    path("video-server", views.VideoServerView.as_view()),
    path("calendar-feed", feeds.CalendarFeedView.as_view()),
    path("calendar-feeds/<slug:token>.ics", feeds.render_feed),
    path("public/booking-pages/<uuid:id>/slots", public_api.SlotsView.as_view()),
    path("public/booking-pages/<uuid:id>/bookings", public_api.BookingsView.as_view()),
    path("book/<uuid:page_id>", public_pages.render_booking_page),
    path("bookings/<slug:token>", public_pages.render_booking),
    path("bookings/<slug:token>/reschedule", public_pages.render_reschedule_page),
    path("bookings/<slug:token>/cancel", public_pages.render_cancel_page),
]

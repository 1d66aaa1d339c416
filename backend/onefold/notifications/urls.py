from django.urls import path

from onefold.core.viewsets import create_router
from onefold.notifications import views
from onefold.notifications.preference_views import PreferencesView

router = create_router()
router.register("notifications", views.NotificationViewSet)

urlpatterns = [*router.urls, path("notification-preferences", PreferencesView.as_view())]

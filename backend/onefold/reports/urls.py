from django.urls import path

from onefold.reports import views

urlpatterns = [
    path("reports/funnel", views.FunnelView.as_view()),
    path("reports/funnel/deals", views.FunnelDealViewSet.as_view({"get": "list"})),
    path("reports/forecast", views.ForecastView.as_view()),
    path("reports/forecast/deals", views.ForecastDealViewSet.as_view({"get": "list"})),
    path("reports/outcomes", views.OutcomesView.as_view()),
    path("reports/outcomes/deals", views.OutcomeDealViewSet.as_view({"get": "list"})),
    path("reports/leads", views.LeadsView.as_view()),
    path("reports/activity", views.ActivityView.as_view()),
    path("reports/activity/records", views.ActivityRecordsView.as_view()),
]

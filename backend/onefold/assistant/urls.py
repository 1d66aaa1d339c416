from django.urls import path

from onefold.assistant import views

urlpatterns = [
    path("ai/settings", views.AiSettingsView.as_view()),
    path("ai/threads/<uuid:pk>/reply", views.ReplyDraftView.as_view()),
    path("ai/contacts/<uuid:pk>/summary", views.ContactSummaryView.as_view()),
    path("ai/meetings/<uuid:pk>/summary", views.MeetingSummaryView.as_view()),
    path("ai/campaign-text", views.CampaignDraftView.as_view()),
    path("ai/proposal-text", views.ProposalDraftView.as_view()),
    path("ai/course-outline", views.CourseOutlineView.as_view()),
]

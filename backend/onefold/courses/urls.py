from django.urls import path

from onefold.core.viewsets import create_router
from onefold.courses import learning_views, public_views, views

router = create_router()
router.register("courses", views.CourseViewSet)
router.register("lessons", views.LessonViewSet)
router.register("enrollments", views.EnrollmentViewSet)
router.register("certificates", views.CertificateViewSet)
router.register(
    "learning/enrollments", learning_views.LearningEnrollmentViewSet, "learning-enrollment"
)
router.register(
    "learning/certificates", learning_views.LearningCertificateViewSet, "learning-certificate"
)

urlpatterns = [
    *router.urls,
    path("learning/lessons/<uuid:pk>", learning_views.LearningLessonView.as_view()),
    path("learning/lessons/<uuid:pk>/attempts", learning_views.QuizAttemptView.as_view()),
    path("certificate/<slug:code>", public_views.show_certificate),
    path("certificate/<slug:code>/pdf", public_views.download_certificate),
]

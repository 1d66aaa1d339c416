from onefold.core.viewsets import create_router
from onefold.custom_fields import views

router = create_router()
router.register("custom-fields", views.CustomFieldViewSet)

urlpatterns = router.urls

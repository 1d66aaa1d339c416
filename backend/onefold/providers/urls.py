from onefold.core.viewsets import create_router
from onefold.providers import views

router = create_router()
router.register("providers", views.ProviderViewSet)

urlpatterns = router.urls

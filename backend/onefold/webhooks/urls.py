from onefold.core.viewsets import create_router
from onefold.webhooks import views

router = create_router()
router.register("webhooks", views.WebhookViewSet)
router.register("webhook-deliveries", views.WebhookDeliveryViewSet)

urlpatterns = router.urls

import gc

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

http_application = get_asgi_application()

# These modules import models, which requires the app registry that the line above loads.
from onefold.accounts.consumers import EventConsumer  # noqa: E402
from onefold.files.request_size import RequestSizeLimit  # noqa: E402
from onefold.sites.middleware import deny_custom_domain_sockets  # noqa: E402

socket_router = URLRouter([path("ws", EventConsumer.as_asgi())])  # type: ignore[arg-type,list-item]
application = ProtocolTypeRouter(
    {
        "http": RequestSizeLimit(http_application),
        "websocket": deny_custom_domain_sockets(socket_router),
    }
)

# A full collection of the imported modules' objects would pause every socket.
gc.freeze()

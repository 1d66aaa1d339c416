from tests.route_table import PUBLIC, SIGNED_IN, Route

ROUTES = [
    Route("GET", "/health", PUBLIC),
    Route("GET", "/ready", PUBLIC),
    Route("GET", "/regions", SIGNED_IN),
]

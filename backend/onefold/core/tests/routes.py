from tests.route_table import PUBLIC, Route

ROUTES = [Route("GET", "/health", PUBLIC), Route("GET", "/ready", PUBLIC)]

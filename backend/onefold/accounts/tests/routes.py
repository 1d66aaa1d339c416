from tests.route_table import PUBLIC, SIGNED_IN, Route

ROUTES = [
    Route("GET", "/auth/options", PUBLIC),
    Route("POST", "/auth/magic", PUBLIC),
    Route("POST", "/auth/magic/verify", PUBLIC),
    Route("POST", "/auth/google", PUBLIC),
    Route("POST", "/auth/reauthentication", SIGNED_IN),
    Route("POST", "/auth/reauthentication/verify", SIGNED_IN),
    Route("POST", "/auth/renew", SIGNED_IN),
    Route("POST", "/auth/logout", SIGNED_IN),
    Route("GET", "/me", SIGNED_IN),
    Route("PATCH", "/me", SIGNED_IN),
    Route("GET", "/me/memberships", SIGNED_IN),
    Route("GET", "/me/devices", SIGNED_IN),
    Route("DELETE", "/me/devices/{}", SIGNED_IN),
    Route("GET", "/me/two-step", SIGNED_IN),
    Route("POST", "/me/two-step", SIGNED_IN),
    Route("DELETE", "/me/two-step", SIGNED_IN),
    Route("POST", "/me/two-step/authenticator", SIGNED_IN),
    Route("POST", "/me/two-step/recovery-codes", SIGNED_IN),
]

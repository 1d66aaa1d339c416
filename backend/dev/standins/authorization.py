"""An OAuth 2 authorization server with PKCE and rotating refresh tokens, for mailboxes."""

from base64 import urlsafe_b64encode
from hashlib import sha256
from secrets import token_urlsafe
from typing import Any
from urllib.parse import urlencode

from flask import redirect, render_template_string, request

from dev.ports import AUTHORIZATION_PORT
from dev.standins._base import Standin

PAGE = """<!doctype html><meta charset="utf-8"><title>Development Mail</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="max-width:420px;margin:48px auto;padding:0 16px;font:16px system-ui">
<h1>Development Mail</h1><p>Let Onefold read and send mail as {{ address }}?</p>
<form method="post"><button name="decision" value="allow">Allow</button>
<button name="decision" value="deny">Deny</button></form>"""


class AuthorizationStandin(Standin):
    """`received` holds the form of each token request."""

    def __init__(self, port: int = 0) -> None:
        super().__init__(port)
        self.challenges_by_code: dict[str, str] = {}
        self.spent_refresh_tokens: set[str] = set()
        self.app.get("/authorize")(self.render_consent)
        self.app.post("/authorize")(self.redirect_to_client)
        self.app.post("/token")(self.issue_tokens)

    def render_consent(self) -> str:
        return render_template_string(PAGE, address=request.args["login_hint"])

    def redirect_to_client(self) -> Any:
        result = {"error": "access_denied"}
        if request.form["decision"] == "allow":
            result = {"code": token_urlsafe()}
            self.challenges_by_code[result["code"]] = request.args["code_challenge"]
        query = urlencode({**result, "state": request.args["state"]})
        return redirect(f"{request.args['redirect_uri']}?{query}")

    def consume_grant(self) -> bool:
        if refresh_token := request.form.get("refresh_token"):
            is_unspent = refresh_token not in self.spent_refresh_tokens
            self.spent_refresh_tokens.add(refresh_token)
            return is_unspent
        digest = sha256(request.form["code_verifier"].encode()).digest()
        challenge = urlsafe_b64encode(digest).decode().rstrip("=")
        return self.challenges_by_code.pop(request.form["code"], None) == challenge

    def issue_tokens(self) -> Any:
        self.received.append({"account": request.form["client_id"], **request.form.to_dict()})
        if self.take_failure("", "") or not self.consume_grant():
            return {"error": "invalid_grant"}, 400
        tokens = {"access_token": token_urlsafe(), "refresh_token": token_urlsafe()}
        return {"token_type": "Bearer", "expires_in": 3600, **tokens}


def start_standin() -> None:
    AuthorizationStandin(AUTHORIZATION_PORT).start()

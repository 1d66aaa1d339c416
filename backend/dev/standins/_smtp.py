"""An SMTP server with optional sign-in. It rejects a recipient that starts with "rejected"."""

import asyncio
import logging
from base64 import b64decode
from email import message_from_bytes, policy
from weakref import WeakSet

from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

from dev.standins._base import LOOPBACK_HOST, Failure, Row, Standin
from dev.standins._imap import parse_xoauth2


def parse_message(content: bytes) -> Row:
    message = message_from_bytes(content, policy=policy.default)
    parts = {subtype: message.get_body([subtype]) for subtype in ("plain", "html")}
    return {
        "subject": str(message["Subject"]),
        "text": parts["plain"].get_content() if parts["plain"] else "",
        "html": parts["html"].get_content() if parts["html"] else "",
        "attachments": [part.get_filename() for part in message.iter_attachments()],
        "headers": {name: str(value) for name, value in message.items()},
        "raw": content.decode(errors="replace"),
    }


class SmtpHandler:
    """A refusal happens at sign-in, and a rate limit or a timeout at the end of a message."""

    def __init__(self, standin: Standin) -> None:
        self.standin = standin
        # A client tries each mechanism in turn, and one queued refusal covers them all.
        self.refused_connections: WeakSet[SMTP] = WeakSet()

    def check_credentials(self, server: SMTP, account: str, key: str) -> AuthResult:
        failures = self.standin.get_failure_queue(account, key)
        if server not in self.refused_connections and failures and failures[0] == Failure.REFUSED:
            failures.popleft()
            self.refused_connections.add(server)
        is_accepted = server not in self.refused_connections
        return AuthResult(success=is_accepted, handled=False, auth_data=(account, key))

    def authenticate(
        self,
        server: SMTP,
        session: Session,
        envelope: Envelope,
        mechanism: str,
        data: LoginPassword,
    ) -> AuthResult:
        return self.check_credentials(server, data.login.decode(), data.password.decode())

    async def auth_XOAUTH2(self, server: SMTP, arguments: list[str]) -> AuthResult:  # noqa: N802
        return self.check_credentials(server, *parse_xoauth2(b64decode(arguments[1])))

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address.startswith("rejected"):
            return "550 5.1.1 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        account, key = session.auth_data or ("", "")
        failure = self.standin.take_failure(account, key) if account else None
        if failure == Failure.REFUSED:
            return "530 5.7.0 Authentication required"
        if failure == Failure.RATE_LIMITED:
            return "451 4.7.1 Rate limit exceeded"
        envelope_values = {"account": account, "from": envelope.mail_from, "to": envelope.rcpt_tos}
        self.standin.received.append(
            envelope_values | parse_message(envelope.original_content or b"")
        )
        if failure == Failure.TIMEOUT and server.transport:
            await asyncio.sleep(self.standin.stall_seconds)
            server.transport.close()
        return "250 OK"


async def start_smtp_server(standin: Standin, port: int) -> asyncio.Server:
    # aiosmtpd logs a deprecation warning of its own at each sign-in.
    logging.getLogger("mail.log").setLevel(logging.ERROR)
    handler = SmtpHandler(standin)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(
            handler,
            hostname="localhost",
            authenticator=handler.authenticate,
            auth_require_tls=False,
        ),
        LOOPBACK_HOST,
        port,
    )

"""pymap's in-memory IMAP server, with an account for any user name and XOAUTH2."""

import asyncio
import re
from argparse import Namespace
from collections.abc import Sequence
from typing import Any

from proxyprotocol.reader import ProxyProtocolReader
from pymap.backend.dict import Config, Identity, Login
from pymap.exceptions import InvalidAuth, TemporaryFailure
from pymap.imap import IMAPServer
from pymap.user import UserMetadata
from pysasl import SASLAuth
from pysasl.creds.plain import PlainCredentials
from pysasl.creds.server import ServerCredentials
from pysasl.identity import ClearIdentity
from pysasl.mechanism import ChallengeResponse, ServerChallenge, ServerMechanism
from pysasl.mechanism.plain import PlainMechanism

from dev.standins._base import LOOPBACK_HOST, Failure, Standin

# Signs in without taking a queued failure, to deliver mail.
DELIVERY_PASSWORD = "delivery"


def parse_xoauth2(response: bytes) -> tuple[str, str]:
    """Return the user name and the access token, or blanks if `response` is malformed."""
    match = re.fullmatch("user=(.+)\x01auth=Bearer (.+)\x01\x01", response.decode())
    return (match[1], match[2]) if match else ("", "")


class Xoauth2Mechanism(ServerMechanism):
    def server_attempt(self, responses: Sequence[ChallengeResponse]) -> tuple[Any, None]:
        if not responses:
            raise ServerChallenge(b"")
        return PlainCredentials(*parse_xoauth2(responses[0].response)), None


class ImapConfig(Config):
    @property
    def tls_auth(self) -> SASLAuth:
        return SASLAuth([PlainMechanism(), Xoauth2Mechanism(b"XOAUTH2")])


class OpenLogin(Login):
    def __init__(self, config: Config, standin: Standin) -> None:
        super().__init__(config)
        self.standin = standin

    async def authenticate(self, credentials: ServerCredentials) -> Identity:
        username = credentials.authcid
        known_keys = [DELIVERY_PASSWORD, *Failure]
        key = next(
            (key for key in known_keys if credentials.verify(ClearIdentity(username, key))), ""
        )
        failure = None if key == DELIVERY_PASSWORD else self.standin.take_failure(username, key)
        if failure == Failure.REFUSED or not username:
            raise InvalidAuth
        if failure == Failure.TIMEOUT:
            await asyncio.sleep(self.standin.stall_seconds)
        if failure:
            raise TemporaryFailure("Try again later.")
        identity = Identity(username, self, None, set())
        if username not in self.users_dict:
            self.users_dict[username] = UserMetadata(self.config, username)
            async with identity.new_session() as session:
                await session.create_mailbox("Sent")
        return identity


async def start_imap_server(standin: Standin, port: int) -> asyncio.Server:
    config = ImapConfig(
        Namespace(passlib_cfg=None, proxy_protocol=None),
        host=LOOPBACK_HOST,
        port=port,
        tls_enabled=False,
        demo_data=False,
        demo_user="",
        demo_password="",
    )
    server = IMAPServer(OpenLogin(config, standin), config)
    callback = ProxyProtocolReader(config.proxy_protocol).get_callback(server)
    return await asyncio.start_server(callback, LOOPBACK_HOST, port)

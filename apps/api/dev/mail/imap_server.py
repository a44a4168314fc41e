"""An in-memory IMAP server: pymap, with a mailbox for any user name."""

from argparse import Namespace
from asyncio import Server, start_server
from ssl import SSLContext

from proxyprotocol.reader import ProxyProtocolReader
from pymap.backend.dict import Config, Identity, Login
from pymap.imap import IMAPServer
from pymap.user import UserMetadata
from pysasl.creds.server import ServerCredentials
from pysasl.hashing import Cleartext


class AnyUserLogin(Login):
    async def authenticate(self, credentials: ServerCredentials) -> Identity:
        name, password = credentials.authcid, self.config.demo_password
        self.users_dict.setdefault(name, UserMetadata(self.config, name, password=password))
        return await super().authenticate(credentials)


async def start_imap_server(port: int, tls_context: SSLContext, password: str) -> Server:
    """Listen on loopback with implicit TLS."""
    config = Config(
        Namespace(proxy_protocol=None),
        host="127.0.0.1",
        port=port,
        ssl_context=tls_context,
        # This option is STARTTLS.
        tls_enabled=False,
        hash_context=Cleartext(),
        demo_data=False,
        demo_user="",
        demo_password=password,
    )
    server = IMAPServer(AnyUserLogin(config), config)
    handle_connection = ProxyProtocolReader(config.proxy_protocol).get_callback(server)
    return await start_server(handle_connection, config.host, port, ssl=tls_context)

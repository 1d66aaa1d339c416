"""A DNS server on loopback that answers TXT queries and forwards nothing."""

from collections.abc import Callable
from pathlib import Path
from socket import socket
from socketserver import BaseRequestHandler, UDPServer
from threading import Thread

import dns.message
import dns.rcode
import dns.rrset

from dev.ports import DNS_PORT

RECORDS_PATH = Path(__file__).with_name("dns_records.txt")
# Returns the TXT values of a name, or None to answer SERVFAIL.
RecordReader = Callable[[str], list[str] | None]


def read_record_file(name: str) -> list[str]:
    records = (line.split(maxsplit=1) for line in RECORDS_PATH.read_text().splitlines())
    return [record[1].strip() for record in records if len(record) == 2 and record[0] == name]


def start_dns_server(port: int, read_records: RecordReader) -> UDPServer:
    class QueryHandler(BaseRequestHandler):
        request: tuple[bytes, socket]

        def handle(self) -> None:
            packet, server_socket = self.request
            query = dns.message.from_wire(packet)
            response = dns.message.make_response(query)
            name = query.question[0].name
            values = read_records(name.to_text(omit_final_dot=True))
            if values:
                texts = [f'"{value}"' for value in values]
                response.answer.append(dns.rrset.from_text(name, 0, "IN", "TXT", *texts))
            else:
                response.set_rcode(dns.rcode.SERVFAIL if values is None else dns.rcode.NXDOMAIN)
            server_socket.sendto(response.to_wire(), self.client_address)

    server = UDPServer(("127.0.0.1", port), QueryHandler)
    Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
    return server


def start_standin() -> None:
    start_dns_server(DNS_PORT, read_record_file)

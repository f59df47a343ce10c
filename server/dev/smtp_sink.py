"""An SMTP server on loopback that keeps the sign-in codes it receives."""

import re
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


class SmtpSink:
    def __init__(self, on_code: Callable[[str, str], None] | None) -> None:
        self.port = find_free_port()
        self.codes_by_email: dict[str, str] = {}
        self.on_code = on_code
        # While set, every recipient gets this SMTP reply, such as "451 4.3.0 Try again later".
        self.refusal: str | None = None

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.refusal or "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        subject = message_from_bytes(envelope.original_content or b"")["Subject"]
        code = re.findall(r"\d{6}", subject)[0]
        for email in envelope.rcpt_tos:
            self.codes_by_email[email] = code
            if self.on_code:
                self.on_code(email, code)
        return "250 OK"


@contextmanager
def run_smtp_sink(on_code: Callable[[str, str], None] | None = None) -> Iterator[SmtpSink]:
    sink = SmtpSink(on_code)
    controller = Controller(sink, "127.0.0.1", sink.port, ready_timeout=30)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()

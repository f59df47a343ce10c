import logging
import re
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from creel.auth.errors import EmailRefusedError, MailUnavailableError
from creel.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 8
# RFC 3463. The codes below concern the recipient; 5.1.7 and 5.1.8 concern the sender.
ENHANCED_CODE_PATTERN = re.compile(r"[245]\.\d{1,3}\.\d{1,3}")
INVALID_RECIPIENT_ENHANCED_CODES = ("5.1.0", "5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1")
INVALID_RECIPIENT_REPLY_CODES = (501, 550, 551, 553)


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Raises EmailRefusedError or MailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.mail_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            [reply] = error.recipients
            logger.warning("The mail server refused a recipient: %s", describe_error(reply))
            if is_recipient_invalid(reply):
                raise EmailRefusedError("The mail server does not know this address.") from error
            raise MailUnavailableError("The mail server did not accept the message.") from error
        except aiosmtplib.SMTPNotSupported as error:
            raise EmailRefusedError("The mail server accepts only ASCII addresses.") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("Sending mail failed: %s", describe_error(error))
            raise MailUnavailableError("The mail server did not accept the message.") from error


def get_enhanced_code(reply: aiosmtplib.SMTPResponseException) -> str:
    match = ENHANCED_CODE_PATTERN.match(reply.message)
    return match[0] if match else ""


def is_recipient_invalid(reply: aiosmtplib.SMTPResponseException) -> bool:
    """False for a temporary failure, and for a refusal of the sender or by policy."""
    if enhanced_code := get_enhanced_code(reply):
        return enhanced_code in INVALID_RECIPIENT_ENHANCED_CODES
    # Exim answers "550 relay not permitted" without an enhanced code.
    return reply.code in INVALID_RECIPIENT_REPLY_CODES and "relay" not in reply.message.lower()


def describe_error(error: Exception) -> str:
    """Omits the text of an SMTP reply, which may quote the recipient."""
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return f"SMTP {error.code} {get_enhanced_code(error)}".strip()
    return type(error).__name__

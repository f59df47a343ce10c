import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from creel.auth.errors import EmailRefusedError, MailUnavailableError
from creel.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 8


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
        except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPNotSupported) as error:
            raise EmailRefusedError("The mail server does not accept this address.") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            # The text of an SMTP reply may quote the recipient.
            logger.warning("Sending mail failed with %s", type(error).__name__)
            raise MailUnavailableError("The mail server did not take the message.") from error

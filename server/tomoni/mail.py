import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote

from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 10
STARTTLS_PORT = 587


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class MailSender(Protocol):
    def send(self, mail: Mail) -> None:
        """Raise `MailDeliveryError` unless the mail server has accepted `mail`."""


class SmtpMailSender:
    """Sends over TLS only: implicit for an `smtps:` URL, STARTTLS for an `smtp:` URL."""

    def __init__(self, smtp_url: AnyUrl, sender_address: str) -> None:
        self._url = smtp_url
        self._sender_address = sender_address
        self._tls_context = ssl.create_default_context()

    def send(self, mail: Mail) -> None:
        try:
            with self._connect() as smtp:
                if self._url.scheme == "smtp":
                    smtp.starttls(context=self._tls_context)
                if self._url.username:
                    smtp.login(unquote(self._url.username), unquote(self._url.password or ""))
                smtp.send_message(self._build_message(mail))
        except OSError as error:  # Includes every SMTP and TLS error.
            raise MailDeliveryError from error

    def _connect(self) -> smtplib.SMTP:
        host = self._url.host or ""
        if self._url.scheme == "smtps":
            port = self._url.port or smtplib.SMTP_SSL_PORT
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, self._url.port or STARTTLS_PORT, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender_domain = parseaddr(self._sender_address)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._sender_address
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(mail.body, cte="quoted-printable")
        return message

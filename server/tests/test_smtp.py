import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import AnyUrl

from dev.settings import DevSettings
from tomoni.mail import Mail, MailDeliveryError, SmtpMailSender

SMTP_PORT = DevSettings().test_port_base + 4
MAIL = Mail("aoi@example.com", "サインインコード", "コード\n\n012345\n")
AUTHORITY = trustme.CA()


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def build_tls_context(host_name="127.0.0.1", authority=AUTHORITY):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host_name).configure_cert(context)
    return context


def authenticate(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=(login.login, login.password) == (b"tomoni", b"p@ss"), handled=False)


def send_mail(scheme="smtp", credentials=""):
    url = AnyUrl(f"{scheme}://{credentials}127.0.0.1:{SMTP_PORT}")
    SmtpMailSender(url, "Tomoni <no-reply@example.com>").send(MAIL)


@pytest.fixture
def start_smtp_server(monkeypatch):
    with ExitStack() as stack:
        monkeypatch.setenv("SSL_CERT_FILE", stack.enter_context(AUTHORITY.cert_pem.tempfile()))

        def start(**options):
            inbox = Inbox()
            controller = Controller(inbox, hostname="127.0.0.1", port=SMTP_PORT, **options)
            controller.start()
            stack.callback(controller.stop)
            return inbox

        yield start


def test_japanese_mail_arrives_intact_over_starttls(start_smtp_server):
    inbox = start_smtp_server(tls_context=build_tls_context(), require_starttls=True)

    send_mail()

    [message] = inbox.messages
    assert (message["To"], message["Subject"]) == ("aoi@example.com", "サインインコード")
    assert message.get_content().splitlines() == ["コード", "", "012345"]


def test_mail_arrives_over_implicit_tls(start_smtp_server):
    inbox = start_smtp_server(ssl_context=build_tls_context())

    send_mail("smtps")

    assert len(inbox.messages) == 1


@pytest.mark.filterwarnings("ignore:Session.login_data")
def test_percent_encoded_credentials_log_in(start_smtp_server):
    inbox = start_smtp_server(
        tls_context=build_tls_context(), authenticator=authenticate, auth_required=True
    )

    send_mail(credentials="tomoni:p%40ss@")

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(
    "tls_context",
    [None, build_tls_context(authority=trustme.CA()), build_tls_context("mail.example.com")],
    ids=["no TLS", "untrusted certificate", "certificate of another host"],
)
def test_mail_is_not_sent_without_verified_tls(start_smtp_server, tls_context):
    start_smtp_server(tls_context=tls_context)

    with pytest.raises(MailDeliveryError):
        send_mail()

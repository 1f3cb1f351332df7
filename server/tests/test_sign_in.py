import pytest
from sqlalchemy import select

from tests.support.concurrency import run_concurrently
from tests.support.phone import get_error, get_invalid_fields
from tomoni.auth.models import SignInCode
from tomoni.mail import MailDeliveryError

EMAIL = "aoi@example.com"
INVALID_CODE = (400, "invalid_code")


def request_code(client, email=EMAIL, language="en"):
    return client.post("/auth/request", json={"email": email, "language": language})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, mail_sender):
    request_code(client)
    return mail_sender.get_latest_code()


def test_first_sign_in_creates_an_unnamed_user_in_a_solo_couple(client, code):
    token = verify_code(client, code).json["token"]

    page = client.get("/sync", headers={"Authorization": f"Bearer {token}"}).json

    assert page["couple"]["members"] == [{"id": page["user"]["id"], "displayName": None}]


def test_later_sign_in_returns_the_same_user(client, patient, code):
    assert verify_code(client, code).json["user"]["id"] == patient.user_id


def test_email_and_code_ignore_width_case_and_spaces(client, patient, code):
    full_width_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    response = verify_code(client, f" {full_width_code} ", "　Ａｏｉ＠Example.COM ")

    assert response.json["user"]["id"] == patient.user_id


@pytest.mark.parametrize(
    ("language", "subject"),
    [("en", "Your Tomoni sign-in code"), ("ja", "Tomoni サインインコードのお知らせ")],
)
def test_mail_is_in_the_requested_language(client, mail_sender, language, subject):
    request_code(client, language=language)

    assert mail_sender.mails[0].subject == subject


def test_new_user_takes_the_language_of_the_mail(client, mail_sender):
    request_code(client, language="ja")

    assert verify_code(client, mail_sender.get_latest_code()).json["user"]["language"] == "ja"


def test_request_does_not_reveal_whether_the_account_exists(client, patient):
    known, unknown = request_code(client), request_code(client, "nobody@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


@pytest.mark.parametrize(
    "email",
    ["", "aoi", "aoi@", "a b@example.com", "a@example.com\r\nBcc: b@example.com", "あ@example.com"],
)
def test_malformed_email_is_refused(client, email):
    assert get_invalid_fields(request_code(client, email)) == ["email"]


def test_wrong_code_fails(client, code):
    assert get_error(verify_code(client, build_wrong_code(code))) == INVALID_CODE


def test_code_of_another_address_fails(client, code):
    assert get_error(verify_code(client, code, "ren@example.com")) == INVALID_CODE


def test_code_works_until_ten_minutes_have_passed(client, clock, code):
    clock.advance(minutes=9, seconds=59)

    assert verify_code(client, code).status_code == 200


def test_expired_code_fails(client, clock, code):
    clock.advance(minutes=10)

    assert get_error(verify_code(client, code)) == INVALID_CODE


def test_reused_code_fails(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == INVALID_CODE


def test_concurrent_uses_of_a_code_give_one_session(app, code):
    responses = run_concurrently(*[lambda: verify_code(app.test_client(), code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_new_code_replaces_the_previous_one(client, monkeypatch, code):
    monkeypatch.setattr("secrets.randbelow", lambda _: int(build_wrong_code(code)))
    request_code(client)

    assert get_error(verify_code(client, code)) == INVALID_CODE


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, failed_attempt_count, expected_status):
    for _ in range(failed_attempt_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_code_is_not_stored(services, code):
    with services.engine.connect() as connection:
        row = connection.execute(select(SignInCode)).one()

    assert code not in row


def test_mail_failure_is_reported(client, mail_sender):
    mail_sender.error = MailDeliveryError()

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_sixth_request_for_an_address_is_rate_limited(client, clock):
    for _ in range(5):
        request_code(client)
    clock.advance(minutes=5)

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_rate_limit_ends_with_its_window(client, clock):
    for _ in range(6):
        request_code(client)
    clock.advance(minutes=15)

    assert request_code(client).status_code == 204


def test_address_gets_twenty_codes_a_day(client, clock, mail_sender):
    for _ in range(21):
        request_code(client)
        clock.advance(minutes=15)

    assert len(mail_sender.mails) == 20


def test_ip_address_is_rate_limited_across_emails(client, mail_sender):
    for index in range(101):
        request_code(client, f"user{index}@example.com")

    assert len(mail_sender.mails) == 100

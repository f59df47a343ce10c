import pytest

from creel.auth.mailer import SmtpMailer
from dev.smtp_sink import find_free_port
from tests.api_calls import get_error

EMAIL = "angler@example.com"
TEMPORARY_FAILURE = "451 4.3.0 Try again later"


def request_code(client):
    return client.post("/auth/code", json={"email": EMAIL})


@pytest.mark.parametrize(
    "reply",
    [
        "450 4.2.0 Greylisted",
        "451 Local error in processing",
        "554 5.7.1 Relay access denied",
        "550 5.7.1 Blocked by policy",
        "553 5.1.8 Sender address rejected",
        "550 relay not permitted",
        "530 Authentication required",
    ],
)
def test_mail_server_fault_is_not_reported_as_a_wrong_address(client, smtp_sink, reply):
    smtp_sink.refusal = reply

    assert get_error(request_code(client)) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    "reply", ["550 5.1.1 User unknown", "550 No such user", "501 5.1.3 Bad address syntax"]
)
def test_unknown_recipient_is_reported_as_a_wrong_address(client, smtp_sink, reply):
    smtp_sink.refusal = reply

    assert get_error(request_code(client)) == (422, "email_refused")


def test_refusal_is_logged_with_its_codes_and_without_the_address(client, smtp_sink, caplog):
    smtp_sink.refusal = f"554 5.7.1 <{EMAIL}>: Relay access denied"

    request_code(client)

    assert caplog.messages == ["The mail server refused a recipient: SMTP 554 5.7.1"]


def test_unreachable_mail_server_is_reported(start_client, settings):
    mailer = SmtpMailer(settings.model_copy(update={"smtp_port": find_free_port()}))

    assert get_error(request_code(start_client(mailer=mailer))) == (503, "mail_unavailable")


def test_mail_is_not_sent_in_plaintext_when_starttls_is_required(start_client, settings):
    mailer = SmtpMailer(settings.model_copy(update={"smtp_security": "starttls"}))

    assert get_error(request_code(start_client(mailer=mailer))) == (503, "mail_unavailable")


def test_requests_during_an_outage_count_against_no_limit(start_client, smtp_sink):
    client = start_client(codes_per_email_per_day=2, codes_per_ip_per_hour=2)
    smtp_sink.refusal = TEMPORARY_FAILURE
    for _ in range(3):
        request_code(client)
    smtp_sink.refusal = None

    assert request_code(client).status_code == 200


def test_resend_interval_starts_at_the_delivered_code(client, smtp_sink, clock):
    smtp_sink.refusal = TEMPORARY_FAILURE
    request_code(client)
    smtp_sink.refusal = None
    clock.advance(seconds=50)
    request_code(client)

    assert request_code(client).headers["Retry-After"] == "60"


def test_failed_resend_keeps_the_earlier_code_valid(client, smtp_sink, clock):
    request_code(client)
    clock.advance(seconds=60)
    smtp_sink.refusal = TEMPORARY_FAILURE
    request_code(client)

    body = {"email": EMAIL, "code": smtp_sink.codes_by_email[EMAIL]}

    assert client.post("/auth/verify", json=body).status_code == 200

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from creel.auth.jobs import purge_expired_credentials
from creel.auth.models import LoginCode
from tests.api_calls import build_bearer_headers, get_error, sign_in_by_email

EMAIL = "angler@example.com"
ATTEMPT_ID = "0123456789abcdef"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL, attempt_id=None):
    return client.post("/auth/verify", json={"email": email, "code": code, "attemptId": attempt_id})


def change_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, smtp_sink):
    request_code(client)
    return smtp_sink.codes_by_email[EMAIL]


def test_mailed_code_gives_a_working_token(client, code):
    sign_in = verify_code(client, code).json()

    account = client.get("/account", headers=build_bearer_headers(sign_in["token"])).json()

    assert account["email"] == EMAIL


def test_only_the_first_sign_in_is_a_new_account(client, smtp_sink):
    first = sign_in_by_email(client, smtp_sink, EMAIL)
    second = sign_in_by_email(client, smtp_sink, EMAIL)

    assert [first["isNewAccount"], second["isNewAccount"]] == [True, False]


def test_second_sign_in_returns_the_same_account(client, smtp_sink):
    first = sign_in_by_email(client, smtp_sink, EMAIL)

    assert sign_in_by_email(client, smtp_sink, EMAIL)["userId"] == first["userId"]


def test_address_case_and_surrounding_spaces_are_ignored(client, code):
    assert verify_code(client, code, "  Angler@EXAMPLE.com ").json()["email"] == EMAIL


def test_spaces_in_a_pasted_code_are_ignored(client, code):
    assert verify_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_full_width_digits_are_accepted(client, code):
    full_width_code = "".join(chr(0xFF10 + int(digit)) for digit in code)

    assert verify_code(client, full_width_code).status_code == 200


@pytest.mark.parametrize(
    "email",
    ["", "angler", "a@example.com\r\nBcc: b@example.com", "=?utf-8?q?a=0D=0Ab?=@example.com"],
)
def test_malformed_address_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")


def test_wrong_code_is_refused(client, code):
    assert get_error(verify_code(client, change_code(code))) == (400, "code_wrong")


def test_code_of_another_address_is_refused(client, code):
    assert get_error(verify_code(client, code, "other@example.com")) == (400, "code_wrong")


def test_code_expires_after_ten_minutes(client, code, clock):
    clock.advance(minutes=10)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_works_once(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_used")


def test_repeated_attempt_gets_the_same_reply(client, code):
    lost_reply = verify_code(client, code, attempt_id=ATTEMPT_ID).json()

    assert verify_code(client, code, attempt_id=ATTEMPT_ID).json() == lost_reply


@pytest.mark.parametrize("attempt_id", [None, "fedcba9876543210"])
def test_used_code_is_refused_for_another_attempt(client, code, attempt_id):
    verify_code(client, code, attempt_id=ATTEMPT_ID)

    assert get_error(verify_code(client, code, attempt_id=attempt_id)) == (400, "code_used")


def test_repeated_attempt_does_not_restore_a_revoked_session(client, code):
    token = verify_code(client, code, attempt_id=ATTEMPT_ID).json()["token"]
    client.post("/auth/sign-out", headers=build_bearer_headers(token))

    assert get_error(verify_code(client, code, attempt_id=ATTEMPT_ID)) == (400, "code_used")


def test_repeated_attempt_expires_with_the_code(client, code, clock):
    verify_code(client, code, attempt_id=ATTEMPT_ID)
    clock.advance(minutes=10)

    assert get_error(verify_code(client, code, attempt_id=ATTEMPT_ID)) == (400, "code_expired")


def test_fifth_attempt_can_succeed(client, code):
    for _ in range(4):
        verify_code(client, change_code(code))

    assert verify_code(client, code).status_code == 200


def test_correct_code_is_refused_after_five_wrong_attempts(client, code):
    for _ in range(5):
        verify_code(client, change_code(code))

    assert get_error(verify_code(client, code)) == (429, "too_many_attempts")


def test_parallel_attempts_are_all_counted(client, code):
    with ThreadPoolExecutor(10) as pool:
        responses = list(pool.map(lambda _: verify_code(client, change_code(code)), range(10)))

    assert [response.json()["code"] for response in responses].count("code_wrong") == 5


def test_new_code_replaces_the_old_one(client, code, clock):
    clock.advance(seconds=60)
    request_code(client)

    assert get_error(verify_code(client, code)) == (400, "code_wrong")


def test_resend_within_a_minute_gets_retry_after(client, code, clock):
    clock.advance(seconds=15)

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "45"


def test_codes_per_address_are_limited(start_client, clock):
    client = start_client(codes_per_email_per_day=1)
    request_code(client)
    clock.advance(hours=23)

    assert get_error(request_code(client)) == (429, "rate_limited")


def test_codes_per_ip_address_are_limited(start_client):
    client = start_client(codes_per_ip_per_hour=1)
    request_code(client)

    assert get_error(request_code(client, "other@example.com")) == (429, "rate_limited")


def test_rate_limit_resets_after_its_window(start_client, clock):
    client = start_client(codes_per_ip_per_hour=1)
    request_code(client)
    clock.advance(hours=1)

    assert request_code(client).status_code == 200


def test_code_is_not_stored_in_plaintext(code, session_factory):
    with session_factory.begin() as session:
        assert session.scalar(select(LoginCode.code_hash)) not in (None, code)


def test_purge_removes_the_address_of_an_unused_code(code, services, clock):
    clock.advance(days=1)

    purge_expired_credentials(services)

    with services.session_factory.begin() as session:
        assert session.scalars(select(LoginCode)).all() == []

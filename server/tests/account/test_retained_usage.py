"""A new account of the same person does not refill the quota of a deleted one."""

import pytest
from sqlalchemy import select

from creel.account.jobs import purge_deleted_accounts
from creel.retained_usage.jobs import purge_retained_usage
from creel.retained_usage.models import RetainedUsage
from tests.api_calls import (
    build_bearer_headers,
    get_error,
    get_used_count,
    post_identify,
    sign_in_by_email,
    submit_receipt,
)

EMAIL = "angler@example.com"
OTHER_EMAIL = "other@example.com"


@pytest.fixture
def sign_in(client, smtp_sink):
    def set_token(email=EMAIL):
        token = sign_in_by_email(client, smtp_sink, email)["token"]
        client.headers.update(build_bearer_headers(token))

    return set_token


@pytest.fixture
def identify_and_delete(client, services):
    def delete_account(identification_count):
        for _ in range(identification_count):
            post_identify(client)
        client.delete("/account")
        purge_deleted_accounts(services)

    return delete_account


def list_retained_rows(services):
    with services.session_factory.begin() as session:
        return session.scalars(select(RetainedUsage)).all()


def test_exhausted_free_quota_stays_exhausted(client, sign_in, identify_and_delete):
    sign_in()
    identify_and_delete(3)

    sign_in()

    assert get_error(post_identify(client)) == (402, "quota_exhausted")


def test_counts_of_successive_accounts_add_up(client, sign_in, identify_and_delete):
    for _ in range(2):
        sign_in()
        identify_and_delete(1)

    sign_in()

    assert get_used_count(client) == 2


def test_another_address_inherits_nothing(client, sign_in, identify_and_delete):
    sign_in()
    identify_and_delete(1)

    sign_in(OTHER_EMAIL)

    assert get_used_count(client) == 0


def test_inherited_count_ends_with_the_month(client, sign_in, identify_and_delete, clock):
    sign_in()
    identify_and_delete(1)
    sign_in()

    clock.advance(days=16)

    assert get_used_count(client) == 0


def test_same_receipt_inherits_the_premium_count(client, sign_in, identify_and_delete, clock):
    sign_in()
    submit_receipt(client, clock.now())
    identify_and_delete(4)

    sign_in(OTHER_EMAIL)
    submit_receipt(client, clock.now())

    assert get_used_count(client) == 4


def test_inherited_annual_count_lasts_longer_than_30_days(
    client, sign_in, identify_and_delete, clock, services
):
    sign_in()
    submit_receipt(client, clock.now(), 365, plan="annual")
    identify_and_delete(1)
    sign_in()
    submit_receipt(client, clock.now(), 365, plan="annual")
    clock.advance(days=100)

    purge_retained_usage(services)

    assert get_used_count(client) == 1


def test_hash_is_purged_after_30_days(client, sign_in, identify_and_delete, clock, services):
    sign_in()
    submit_receipt(client, clock.now(), 365, plan="annual")
    identify_and_delete(1)
    clock.advance(days=30)

    purge_retained_usage(services)

    assert list_retained_rows(services) == []


def test_account_without_identifications_leaves_no_hash(sign_in, identify_and_delete, services):
    sign_in()

    identify_and_delete(0)

    assert list_retained_rows(services) == []

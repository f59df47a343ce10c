from datetime import UTC, datetime, timedelta

from creel.services import create_services
from tests.api_calls import get_error, get_used_count, post_identify, submit_receipt


def get_entitlement(client):
    return client.get("/account").json()["entitlement"]


def get_usage(client):
    quota = client.get("/quota").json()
    return f"{quota['used']} of {quota['limit']}"


def start_trial(client, start, **fields):
    return submit_receipt(client, start, plan="annual", isTrial=True, **fields)


def test_free_quota_is_three_in_the_utc_month(authenticated_client):
    assert authenticated_client.get("/quota").json() == {
        "used": 0,
        "limit": 3,
        "windowStart": "2026-06-01T00:00:00Z",
        "windowEnd": "2026-07-01T00:00:00Z",
    }


def test_free_identification_counts_until_the_end_of_the_month(authenticated_client, clock):
    post_identify(authenticated_client)

    clock.time = datetime(2026, 6, 30, 23, 59, 59, tzinfo=UTC)

    assert get_used_count(authenticated_client) == 1


def test_purchase_grants_premium(authenticated_client, clock):
    account = submit_receipt(authenticated_client, clock.now()).json()

    assert account["entitlement"]["status"] == "premium"


def test_free_quota_resets_at_the_month_boundary(authenticated_client, clock):
    clock.time = datetime(2026, 12, 31, 23, 59, 59, tzinfo=UTC)
    post_identify(authenticated_client)

    clock.advance(seconds=1)

    assert get_used_count(authenticated_client) == 0


def test_purchase_starts_an_unused_quota_of_25(authenticated_client, clock):
    post_identify(authenticated_client)

    submit_receipt(authenticated_client, clock.now())

    assert get_usage(authenticated_client) == "0 of 25"


def test_26th_identification_of_a_period_is_refused(authenticated_client, clock):
    submit_receipt(authenticated_client, clock.now())

    statuses = [post_identify(authenticated_client).status_code for _ in range(26)]

    assert statuses == [200] * 25 + [402]


def test_renewal_starts_a_new_quota(authenticated_client, clock):
    submit_receipt(authenticated_client, clock.now())
    post_identify(authenticated_client)
    clock.advance(days=7)

    submit_receipt(authenticated_client, clock.now())

    assert get_usage(authenticated_client) == "0 of 25"


def test_restore_does_not_refill_the_quota(authenticated_client, clock):
    start = clock.now()
    submit_receipt(authenticated_client, start)
    post_identify(authenticated_client)
    clock.advance(days=1)

    submit_receipt(authenticated_client, start)

    assert get_usage(authenticated_client) == "1 of 25"


def test_receipt_of_an_earlier_period_changes_nothing(authenticated_client, clock):
    submit_receipt(authenticated_client, clock.now())
    post_identify(authenticated_client)

    submit_receipt(authenticated_client, clock.now() - timedelta(days=7))

    assert get_usage(authenticated_client) == "1 of 25"


def test_expired_receipt_of_another_subscription_changes_nothing(authenticated_client, clock):
    submit_receipt(authenticated_client, clock.now() - timedelta(days=100), 365, plan="annual")

    submit_receipt(
        authenticated_client, clock.now() - timedelta(days=10), subscriptionId="subscription-2"
    )

    assert get_entitlement(authenticated_client)["status"] == "premium"


def test_cancelled_plan_lasts_to_the_end_of_its_period(authenticated_client, clock):
    submit_receipt(authenticated_client, clock.now())
    submit_receipt(authenticated_client, clock.now(), willRenew=False)

    clock.advance(days=7, seconds=-1)

    assert get_entitlement(authenticated_client)["status"] == "premium"


def test_cancelled_plan_does_not_renew(authenticated_client, clock):
    submit_receipt(authenticated_client, clock.now())

    submit_receipt(authenticated_client, clock.now(), willRenew=False)

    assert not get_entitlement(authenticated_client)["willRenew"]


def test_plan_expires_at_the_end_of_its_period(authenticated_client, clock):
    submit_receipt(authenticated_client, clock.now())

    clock.advance(days=7)

    assert get_entitlement(authenticated_client)["status"] == "expired"


def test_after_expiry_only_the_earlier_free_identifications_count(authenticated_client, clock):
    post_identify(authenticated_client)
    submit_receipt(authenticated_client, clock.now())
    post_identify(authenticated_client)

    clock.advance(days=7)

    assert get_usage(authenticated_client) == "1 of 3"


def test_trial_has_the_premium_quota(authenticated_client, clock):
    account = start_trial(authenticated_client, clock.now()).json()

    assert account["quota"]["limit"] == 25


def test_trial_receipt_sets_the_trial_status(authenticated_client, clock):
    account = start_trial(authenticated_client, clock.now()).json()

    assert account["entitlement"]["status"] == "trial"


def test_paid_year_after_the_trial_starts_a_new_quota(authenticated_client, clock):
    start_trial(authenticated_client, clock.now())
    post_identify(authenticated_client)
    clock.advance(days=7)

    submit_receipt(authenticated_client, clock.now(), 365, plan="annual")

    assert get_usage(authenticated_client) == "0 of 25"


def test_trial_stays_used_after_a_paid_period(authenticated_client, clock):
    start_trial(authenticated_client, clock.now())
    clock.advance(days=7)

    submit_receipt(authenticated_client, clock.now())

    assert not get_entitlement(authenticated_client)["isTrialAvailable"]


def test_running_trial_can_be_restored(authenticated_client, clock):
    start_trial(authenticated_client, clock.now())

    assert start_trial(authenticated_client, clock.now()).status_code == 200


def test_second_trial_is_refused(authenticated_client, clock):
    start_trial(authenticated_client, clock.now())
    clock.advance(days=30)

    response = start_trial(authenticated_client, clock.now(), subscriptionId="subscription-2")

    assert get_error(response) == (409, "trial_used")


def test_receipt_serves_one_account(authenticated_client, clock, create_auth_headers):
    submit_receipt(authenticated_client, clock.now())
    authenticated_client.headers.update(create_auth_headers())

    assert get_error(submit_receipt(authenticated_client, clock.now())) == (409, "receipt_in_use")


def test_plan_of_a_deleted_account_can_be_restored(
    authenticated_client, clock, create_auth_headers
):
    submit_receipt(authenticated_client, clock.now())
    authenticated_client.delete("/account")
    authenticated_client.headers.update(create_auth_headers())

    assert submit_receipt(authenticated_client, clock.now()).status_code == 200


def test_production_refuses_a_fake_receipt(start_client, settings, create_auth_headers, clock):
    client = start_client(receipt_verifier=create_services(settings).receipt_verifier)
    client.headers.update(create_auth_headers())

    assert get_error(submit_receipt(client, clock.now())) == (422, "receipt_invalid")

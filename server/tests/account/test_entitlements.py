from datetime import UTC, datetime, timedelta

from creel.services import create_services
from tests.api_calls import get_error, get_used_count, post_identify, submit_receipt


def get_entitlement(client):
    return client.get("/account").json()["entitlement"]


def get_allowance(client):
    quota = client.get("/quota").json()
    return quota["used"], quota["limit"]


def start_trial(client, start, **fields):
    return submit_receipt(client, start, plan="annual", isTrial=True, **fields)


def test_free_allowance_is_three_in_the_utc_month(angler):
    assert angler.get("/quota").json() == {
        "used": 0,
        "limit": 3,
        "windowStart": "2026-06-01T00:00:00Z",
        "windowEnd": "2026-07-01T00:00:00Z",
    }


def test_free_allowance_resets_at_the_month_boundary(angler, clock):
    clock.time = datetime(2026, 12, 31, 23, 59, 59, tzinfo=UTC)
    post_identify(angler)
    assert get_used_count(angler) == 1

    clock.advance(seconds=1)

    assert get_used_count(angler) == 0


def test_purchase_starts_an_unused_allowance_of_25(angler, clock):
    post_identify(angler)

    account = submit_receipt(angler, clock.now()).json()

    assert account["entitlement"]["status"] == "premium"
    assert (account["quota"]["used"], account["quota"]["limit"]) == (0, 25)


def test_26th_identification_of_a_period_is_refused(angler, clock):
    submit_receipt(angler, clock.now())

    statuses = [post_identify(angler).status_code for _ in range(26)]

    assert statuses == [200] * 25 + [402]


def test_renewal_starts_a_new_allowance(angler, clock):
    submit_receipt(angler, clock.now())
    post_identify(angler)
    clock.advance(days=7)

    submit_receipt(angler, clock.now())

    assert get_allowance(angler) == (0, 25)


def test_restore_does_not_refill_the_allowance(angler, clock):
    start = clock.now()
    submit_receipt(angler, start)
    post_identify(angler)
    clock.advance(days=1)

    submit_receipt(angler, start)

    assert get_allowance(angler) == (1, 25)


def test_receipt_of_an_earlier_period_changes_nothing(angler, clock):
    submit_receipt(angler, clock.now())
    post_identify(angler)

    submit_receipt(angler, clock.now() - timedelta(days=7))

    assert get_allowance(angler) == (1, 25)


def test_expired_receipt_of_another_subscription_changes_nothing(angler, clock):
    submit_receipt(angler, clock.now() - timedelta(days=100), 365, plan="annual")

    submit_receipt(angler, clock.now() - timedelta(days=10), subscriptionId="subscription-2")

    assert get_entitlement(angler)["status"] == "premium"


def test_cancelled_plan_lasts_to_the_end_of_its_period(angler, clock):
    submit_receipt(angler, clock.now())
    submit_receipt(angler, clock.now(), willRenew=False)

    clock.advance(days=7, seconds=-1)

    entitlement = get_entitlement(angler)
    assert (entitlement["status"], entitlement["willRenew"]) == ("premium", False)


def test_plan_expires_at_the_end_of_its_period(angler, clock):
    submit_receipt(angler, clock.now())

    clock.advance(days=7)

    assert get_entitlement(angler)["status"] == "expired"


def test_after_expiry_only_the_earlier_free_identifications_count(angler, clock):
    post_identify(angler)
    submit_receipt(angler, clock.now())
    post_identify(angler)

    clock.advance(days=7)

    assert get_allowance(angler) == (1, 3)


def test_trial_has_the_premium_allowance(angler, clock):
    account = start_trial(angler, clock.now()).json()

    assert (account["entitlement"]["status"], account["quota"]["limit"]) == ("trial", 25)


def test_paid_year_after_the_trial_starts_a_new_allowance(angler, clock):
    start_trial(angler, clock.now())
    post_identify(angler)
    clock.advance(days=7)

    submit_receipt(angler, clock.now(), 365, plan="annual")

    assert get_allowance(angler) == (0, 25)


def test_trial_stays_used_after_a_paid_period(angler, clock):
    start_trial(angler, clock.now())
    clock.advance(days=7)

    submit_receipt(angler, clock.now())

    assert not get_entitlement(angler)["isTrialAvailable"]


def test_running_trial_can_be_restored(angler, clock):
    start_trial(angler, clock.now())

    assert start_trial(angler, clock.now()).status_code == 200


def test_second_trial_is_refused(angler, clock):
    start_trial(angler, clock.now())
    clock.advance(days=30)

    response = start_trial(angler, clock.now(), subscriptionId="subscription-2")

    assert get_error(response) == (409, "trial_used")


def test_receipt_serves_one_account(angler, clock, create_auth_headers):
    submit_receipt(angler, clock.now())
    angler.headers.update(create_auth_headers())

    assert get_error(submit_receipt(angler, clock.now())) == (409, "receipt_in_use")


def test_plan_of_a_deleted_account_can_be_restored(angler, clock, create_auth_headers):
    submit_receipt(angler, clock.now())
    angler.delete("/account")
    angler.headers.update(create_auth_headers())

    assert submit_receipt(angler, clock.now()).status_code == 200


def test_production_refuses_a_fake_receipt(start_client, settings, create_auth_headers, clock):
    client = start_client(receipt_verifier=create_services(settings).receipt_verifier)
    client.headers.update(create_auth_headers())

    assert get_error(submit_receipt(client, clock.now())) == (422, "receipt_invalid")

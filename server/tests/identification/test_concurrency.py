from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from dev.server_process import wait_until
from tests.api_calls import get_error, get_used_count, list_files, post_identify


@contextmanager
def hold_identification(client, classifier, key=None):
    """Keeps one request inside the classifier until the block ends. Yields its future."""
    expected_call_count = classifier.call_count + 1
    classifier.may_finish.clear()
    with ThreadPoolExecutor() as pool:
        future = pool.submit(post_identify, client, key=key)
        try:
            wait_until(lambda: classifier.call_count == expected_call_count)
            yield future
        finally:
            classifier.may_finish.set()


def use_two_identifications(client):
    post_identify(client)
    post_identify(client)


def test_ten_parallel_requests_with_one_left_yield_one_result(authenticated_client):
    use_two_identifications(authenticated_client)

    with ThreadPoolExecutor(10) as pool:
        statuses = list(
            pool.map(lambda _: post_identify(authenticated_client).status_code, range(10))
        )

    assert sorted(statuses) == [200] + [402] * 9


def test_parallel_requests_with_one_key_share_one_result(authenticated_client):
    with ThreadPoolExecutor(5) as pool:
        ids = set(
            pool.map(
                lambda _: post_identify(authenticated_client, key="key-1").json()["id"], range(5)
            )
        )

    assert len(ids) == 1
    assert get_used_count(authenticated_client) == 1


def test_running_request_is_not_counted_yet(authenticated_client, classifier):
    with hold_identification(authenticated_client, classifier):
        assert get_used_count(authenticated_client) == 0


def test_lookup_of_a_running_request_is_a_409(authenticated_client, classifier):
    with hold_identification(authenticated_client, classifier, "key-1"):
        response = authenticated_client.get("/identifications/key-1")

    assert get_error(response) == (409, "identification_in_progress")


def test_abandoned_reservation_expires_and_cannot_count_later(
    authenticated_client, classifier, clock
):
    use_two_identifications(authenticated_client)

    with (
        ThreadPoolExecutor() as pool,
        hold_identification(authenticated_client, classifier) as abandoned,
    ):
        clock.advance(seconds=90)
        later = pool.submit(post_identify, authenticated_client)
        wait_until(lambda: classifier.call_count == 4)

    assert abandoned.result().status_code == 503
    assert later.result().status_code == 200


def test_request_past_the_queue_gets_a_503_and_counts_nothing(
    start_client, create_auth_headers, classifier
):
    client = start_client(inference_queue_size=1)
    client.headers.update(create_auth_headers())

    with hold_identification(client, classifier):
        response = post_identify(client)

    assert get_error(response) == (503, "server_busy")
    assert response.headers["Retry-After"] == "5"
    assert get_used_count(client) == 1


def test_account_deleted_during_inference_gets_no_photo_file(
    authenticated_client, classifier, settings
):
    with hold_identification(authenticated_client, classifier) as request:
        authenticated_client.delete("/account")

    assert get_error(request.result()) == (401, "unauthorized")
    assert list_files(settings.media_directory) == []

"""The commit that completes a request fails after the photo file was written."""

from contextlib import suppress

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from creel.identification.jobs import purge_old_identifications
from tests.api_calls import get_used_count, list_files, post_identify


@pytest.fixture
def identify_with_failing_commit(authenticated_client, session_factory, settings):
    """With `is_outage`, every later statement of the request fails too, its release included."""

    def fail_if_photo_is_stored(*_):
        if any(settings.media_directory.glob("*/identifications/*")):
            raise OperationalError("COMMIT", None, ConnectionError("connection lost"))

    def identify(is_outage=False):
        event_names = ["before_commit", "after_begin"] if is_outage else ["before_commit"]
        for name in event_names:
            event.listen(session_factory, name, fail_if_photo_is_stored)
        with suppress(OperationalError):
            post_identify(authenticated_client)
        for name in event_names:
            event.remove(session_factory, name, fail_if_photo_is_stored)

    return identify


def test_photo_is_deleted(identify_with_failing_commit, settings):
    identify_with_failing_commit()

    assert list_files(settings.media_directory) == []


def test_request_is_not_counted(identify_with_failing_commit, authenticated_client):
    identify_with_failing_commit()

    assert get_used_count(authenticated_client) == 0


def test_photo_of_an_unreleased_reservation_is_purged(
    identify_with_failing_commit, services, settings, clock
):
    identify_with_failing_commit(is_outage=True)
    clock.advance(days=30)

    purge_old_identifications(services)

    assert list_files(settings.media_directory) == []


def test_next_request_deletes_the_photo_of_an_unreleased_reservation(
    identify_with_failing_commit, authenticated_client, settings, clock
):
    identify_with_failing_commit(is_outage=True)
    [orphan_path] = list_files(settings.media_directory)
    clock.advance(seconds=90)

    post_identify(authenticated_client)

    assert not orphan_path.exists()

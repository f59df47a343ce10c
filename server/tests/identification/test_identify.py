from dataclasses import replace

import pytest
from PIL import ExifTags, Image

from creel.classifier.interface import Classification, FamilyMatch, Position
from creel.identification.jobs import purge_old_identifications
from dev.records import create_photo
from tests.api_calls import (
    PHOTO,
    get_error,
    get_used_count,
    list_files,
    post_identify,
    submit_receipt,
)
from tests.stub_classifier import NO_FISH, PIKE

OTHER_PHOTO = create_photo(format="PNG")


def test_identify_returns_ranked_matches(authenticated_client):
    assert post_identify(authenticated_client).json()["matches"] == [
        {"speciesId": "esox-lucius", "confidence": 0.82},
        {"speciesId": "esox-masquinongy", "confidence": 0.11},
    ]


def test_quota_of_a_done_result_includes_that_result(authenticated_client):
    assert post_identify(authenticated_client).json()["quota"]["used"] == 1


def test_likely_family_is_stored_with_the_result(authenticated_client, classifier):
    classifier.result = replace(PIKE, likely_family=FamilyMatch("Esocidae", 0.93))
    post_identify(authenticated_client, key="key-1")

    result = authenticated_client.get("/identifications/key-1").json()

    assert result["likelyFamily"] == {"family": "Esocidae", "confidence": 0.93}


@pytest.mark.parametrize("reason", ["no_fish", "no_match"])
def test_failed_result_has_its_reason(authenticated_client, classifier, reason):
    classifier.result = Classification([], reason)

    result = post_identify(authenticated_client).json()

    assert result.items() >= {"status": "failed", "failureReason": reason}.items()


@pytest.mark.parametrize("reason", ["no_fish", "no_match"])
def test_failed_result_is_not_counted(authenticated_client, classifier, reason):
    classifier.result = Classification([], reason)

    post_identify(authenticated_client)

    assert get_used_count(authenticated_client) == 0


def test_quality_hint_is_returned(authenticated_client, classifier):
    classifier.result = Classification([], "no_match", "dark")

    assert post_identify(authenticated_client).json()["qualityHint"] == "dark"


def test_sample_classifier_sets_is_sample(authenticated_client, classifier):
    classifier.is_sample = True

    assert post_identify(authenticated_client).json()["isSample"] is True


def test_position_reaches_the_classifier(authenticated_client, classifier):
    post_identify(authenticated_client, lat="52.4", lon="0")

    assert classifier.positions == [Position(52.4, 0)]


@pytest.mark.parametrize(
    "form", [{"lat": "1"}, {"lat": "91", "lon": "0"}, {"lat": "nan", "lon": "0"}]
)
def test_invalid_position_is_refused(authenticated_client, form):
    assert get_error(post_identify(authenticated_client, **form)) == (422, "invalid_request")


def test_exhausted_quota_is_refused_without_inference(
    authenticated_client, create_auth_headers, classifier
):
    authenticated_client.headers.update(create_auth_headers("free_exhausted"))

    assert get_error(post_identify(authenticated_client)) == (402, "quota_exhausted")
    assert classifier.call_count == 0


@pytest.mark.parametrize(
    ("photo", "expected_error"),
    [
        pytest.param(b"not an image", (422, "invalid_photo"), id="text"),
        pytest.param(b"", (422, "invalid_photo"), id="empty"),
        pytest.param(PHOTO[:-200], (422, "invalid_photo"), id="truncated"),
        pytest.param(PHOTO + bytes(2_200_000), (413, "body_too_large"), id="oversized"),
    ],
)
def test_bad_photo_gets_a_coded_error_and_holds_no_quota(
    authenticated_client, photo, expected_error
):
    errors = [get_error(post_identify(authenticated_client, photo)) for _ in range(3)]

    assert errors == [expected_error] * 3
    assert post_identify(authenticated_client).json()["quota"]["used"] == 1


def test_missing_model_is_a_503(start_client, create_auth_headers):
    client = start_client(classifier=None)
    client.headers.update(create_auth_headers())

    assert get_error(post_identify(client)) == (503, "model_unavailable")


def test_failed_requests_are_rate_limited(start_client, create_auth_headers, classifier):
    client = start_client(identifications_per_account_per_hour=2)
    client.headers.update(create_auth_headers())
    classifier.result = NO_FISH

    assert [post_identify(client).status_code for _ in range(3)] == [200, 200, 429]


def test_retry_with_the_same_key_returns_one_result_counted_once(authenticated_client, classifier):
    first, second = (post_identify(authenticated_client, key="key-1").json() for _ in range(2))

    assert second == first
    assert classifier.call_count == 1


def test_done_key_returns_its_result_for_another_photo(authenticated_client):
    expected = post_identify(authenticated_client, key="key-1").json()

    assert post_identify(authenticated_client, OTHER_PHOTO, key="key-1").json() == expected


def test_failed_key_returns_its_result_for_the_same_photo(authenticated_client, classifier):
    classifier.result = NO_FISH
    expected = post_identify(authenticated_client, key="key-1").json()

    assert post_identify(authenticated_client, key="key-1").json() == expected


def test_failed_key_can_be_used_again_with_another_photo(authenticated_client, classifier):
    classifier.result = NO_FISH
    post_identify(authenticated_client, key="key-1")
    classifier.result = PIKE

    assert post_identify(authenticated_client, OTHER_PHOTO, key="key-1").json()["status"] == "done"


def test_last_identification_is_replayed_at_zero_quota(authenticated_client):
    results = [post_identify(authenticated_client, key=f"key-{index}").json() for index in range(3)]

    assert post_identify(authenticated_client, key="key-2").json() == results[2]


def test_stored_result_is_recovered_without_the_photo(authenticated_client):
    result = post_identify(authenticated_client, key="key-1").json()

    assert authenticated_client.get("/identifications/key-1").json() == result


def test_keys_are_private_to_an_account(authenticated_client, create_auth_headers):
    post_identify(authenticated_client, key="key-1")

    response = authenticated_client.get("/identifications/key-1", headers=create_auth_headers())

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_stored_as_a_jpeg_without_metadata(authenticated_client, settings, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "An Angler"

    post_identify(authenticated_client, create_photo(format=image_format, exif=exif))

    [path] = list_files(settings.media_directory)
    assert Image.open(path).format == "JPEG"
    assert b"An Angler" not in path.read_bytes()


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(29, 1), (30, 0)])
def test_photo_is_purged_after_30_days(
    authenticated_client, services, settings, clock, day_count, expected_file_count
):
    post_identify(authenticated_client)
    clock.advance(days=day_count)

    purge_old_identifications(services)

    assert len(list_files(settings.media_directory)) == expected_file_count


def test_purge_does_not_refill_an_annual_quota(authenticated_client, services, clock):
    submit_receipt(authenticated_client, clock.now(), 365, plan="annual")
    post_identify(authenticated_client)
    clock.advance(days=31)

    purge_old_identifications(services)

    assert get_used_count(authenticated_client) == 1

import pytest

from creel.species.library import load_species

RELEASED_KEYS = {
    "id",
    "commonName",
    "scientificName",
    "otherNames",
    "family",
    "water",
    "minLengthCm",
    "maxLengthCm",
    "regions",
    "isPopular",
    "warning",
    "description",
    "illustration",
}


def fetch_row(client, species_id):
    return next(row for row in client.get("/species").json() if row["id"] == species_id)


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
def test_lists_the_whole_library_without_a_token(client, encoding):
    response = client.get("/species", headers={"Accept-Encoding": encoding})

    assert [row["id"] for row in response.json()] == [species.id for species in load_species()]


def test_is_not_compressed_for_a_client_without_gzip(client):
    response = client.get("/species", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers


def test_row_has_the_released_keys(client):
    assert fetch_row(client, "esox-lucius").keys() >= RELEASED_KEYS


def test_illustration_has_the_released_keys(client):
    assert fetch_row(client, "esox-lucius")["illustration"].keys() == {
        "shape",
        "colours",
        "markings",
    }


def test_warning_joins_the_danger_and_the_handling_tip(client):
    row = fetch_row(client, "scomberomorus-cavalla")

    assert row["warning"] == f"{row['danger']['text']} {row['handlingTip']}"


def test_warning_is_null_without_a_danger_or_handling_tip(client):
    assert fetch_row(client, "tinca-tinca")["warning"] is None


@pytest.mark.parametrize("template", ["{etag}", '"stale", {etag}', "*"])
def test_matching_etag_returns_304(client, template):
    etag = client.get("/species").headers["ETag"]

    response = client.get("/species", headers={"If-None-Match": template.format(etag=etag)})

    assert response.status_code == 304


def test_stale_etag_returns_the_library(client):
    response = client.get("/species", headers={"If-None-Match": 'W/"stale"'})

    assert len(response.json()) == len(load_species())

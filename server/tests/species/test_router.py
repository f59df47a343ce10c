from creel.species.library import load_species


def test_species_lists_the_whole_library_without_a_token(client):
    response = client.get("/species")

    assert [row["id"] for row in response.json()] == [species.id for species in load_species()]


def test_species_rows_have_camel_case_fields(client):
    rows_by_id = {row["id"]: row for row in client.get("/species").json()}

    pike = rows_by_id["esox-lucius"]

    assert (pike["commonName"], pike["scientificName"]) == ("Northern pike", "Esox lucius")
    assert pike["minLengthCm"] < pike["maxLengthCm"]

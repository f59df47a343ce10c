def test_unknown_route_gets_a_coded_error(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json()["code"] == "not_found"

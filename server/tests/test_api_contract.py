"""Checks that cover every route, including those that are added later."""

import re

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from dev.weather import add_sample_weather

PUBLIC_ROUTES = {
    "GET /health",
    "GET /auth/methods",
    "POST /auth/code",
    "POST /auth/verify",
    "GET /auth/apple/authorize",
    "POST /auth/apple/callback",
    "POST /auth/apple/token",
    "GET /media/videos/{name}",
    "GET /species",
    "GET /weather",
    "GET /tides",
    "GET /videos",
    "GET /map/coverage",
    "GET /map/tiles/{theme}/{z}/{x}/{y}.png",
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def services(services):
    return add_sample_weather(services)


def test_every_route_needs_a_token_unless_it_is_public(client):
    open_routes = {
        f"{method.upper()} {path}"
        for path, operations in client.get("/openapi.json").json()["paths"].items()
        for method in operations
        if client.request(method, re.sub(r"\{\w+\}", "x", path)).status_code != 401
    }

    assert open_routes <= PUBLIC_ROUTES


def test_production_has_no_dev_routes(client):
    assert client.post("/dev/test-login", json={"kind": "premium"}).status_code == 404


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, client, create_auth_headers):
    response = case.call(app=client.app, headers=create_auth_headers(), allow_redirects=False)

    case.validate_response(
        response,
        checks=[
            not_a_server_error,
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )

"""The requests that many test modules make."""

import json
from datetime import timedelta

from dev.records import create_photo, create_photo_key

PHOTO = create_photo()


def get_error(response):
    return response.status_code, response.json()["code"]


def post_identify(client, photo=PHOTO, key=None, **form):
    headers = {"Idempotency-Key": key} if key else {}
    return client.post("/identify", files={"photo": photo}, data=form, headers=headers)


def get_used_count(client):
    return client.get("/quota").json()["used"]


def submit_receipt(client, start, day_count=7, **fields):
    receipt = {
        "subscriptionId": "subscription-1",
        "plan": "weekly",
        "isTrial": False,
        "willRenew": True,
        "periodStart": start.isoformat(),
        "periodEnd": (start + timedelta(days=day_count)).isoformat(),
        **fields,
    }
    return client.post("/entitlement/receipt", json={"receipt": json.dumps(receipt)})


def post_sync(client, cursor=0, headers=None, **batches):
    response = client.post("/sync", json={"cursor": cursor, **batches}, headers=headers)
    assert response.status_code == 200, response.text
    return response.json()


def upload_photo(client, photo=PHOTO):
    key = create_photo_key()
    assert client.put(f"/media/{key}", content=photo).status_code == 204
    return key


def sign_in_by_email(client, smtp_sink, email):
    client.post("/auth/code", json={"email": email})
    code = smtp_sink.codes_by_email[email]
    return client.post("/auth/verify", json={"email": email, "code": code}).json()


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]

"""A local stand-in for appleid.apple.com, after its REST API reference and TN3194."""

import json
import secrets
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

CLIENT_ID = "com.example.creel"
CALLBACK_URL = "https://api.example.com/auth/apple/callback"
TEAM_ID = "TEAM123456"
CLIENT_KEY_ID = "KEY1234567"
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
IDENTITY_KEY_ID = "key-1"
IDENTITY_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class AppleServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), AppleHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.is_available = True
        self.authorization_codes = set()
        self.refresh_tokens = set()

    def issue_authorization_code(self):
        code = secrets.token_hex()
        self.authorization_codes.add(code)
        return code

    def is_valid_client(self, form):
        try:
            secret = jwt.decode_complete(
                form["client_secret"],
                jwt.Key.load(CLIENT_KEY.public_key(), "ES256"),
                issuer=TEAM_ID,
                audience=self.url,
                subject=CLIENT_ID,
                options={"require": ["iat", "exp"]},
            )
        except jwt.InvalidTokenError:
            return False
        return form["client_id"] == CLIENT_ID and secret["header"]["kid"] == CLIENT_KEY_ID

    def exchange_code(self, form):
        is_valid_grant = (
            form["grant_type"] == "authorization_code"
            and form["redirect_uri"] == CALLBACK_URL
            and form.get("code") in self.authorization_codes
        )
        if not is_valid_grant:
            return 400, {"error": "invalid_grant"}
        self.authorization_codes.remove(form["code"])
        refresh_token = secrets.token_hex()
        self.refresh_tokens.add(refresh_token)
        return 200, {"token_type": "Bearer", "refresh_token": refresh_token}

    def revoke_token(self, form):
        if form["token_type_hint"] == "refresh_token":
            self.refresh_tokens.discard(form["token"])
        return 200, None


class AppleHandler(BaseHTTPRequestHandler):
    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.end_headers()
        if body is not None:
            self.wfile.write(json.dumps(body).encode())

    def do_GET(self):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(IDENTITY_KEY.public_key(), as_dict=True)
        key_set = {"keys": [{**key, "kid": IDENTITY_KEY_ID, "use": "sig"}]}
        self.send_json(200 if self.path == "/auth/keys" else 404, key_set)

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        routes = {
            "/auth/token": self.server.exchange_code,
            "/auth/revoke": self.server.revoke_token,
        }
        if not self.server.is_available:
            self.send_json(503, None)
        elif not self.server.is_valid_client(form):
            self.send_json(400, {"error": "invalid_client"})
        else:
            self.send_json(*routes[self.path](form))

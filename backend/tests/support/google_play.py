"""The purchases API of Google Play, built from its documented fields and errors."""

import re
import secrets
from functools import cache
from urllib.parse import parse_qs

import httpx
import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from pinward.passes.google_play import OAUTH_SCOPE, GooglePlay, ServiceAccount

TOKEN_URI = "https://oauth.example/token"
PRODUCT_PATH = re.compile(
    r".*/com\.pinward\.app/purchases/products/(\w+)/tokens/([^:]+)(:consume)?"
)


@cache
def get_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeGooglePlay:
    def __init__(self, clock):
        self.clock = clock
        self.purchases = {}
        self.voided_tokens = []
        self.failure_status = None
        self.access_token_count = 0

    def create_client(self):
        private_key = get_private_key().private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        return GooglePlay(
            httpx.Client(transport=httpx.MockTransport(self.handle_request)),
            self.clock,
            ServiceAccount(
                client_email="api@example.com",
                private_key=private_key.decode(),
                token_uri=TOKEN_URI,
            ),
            "com.pinward.app",
            accepts_test_purchases=False,
        )

    def add_purchase(self, product_id, account_id, **fields):
        purchase_token = f"token.{secrets.token_urlsafe()}"
        self.purchases[product_id, purchase_token] = {
            "purchaseState": 0,
            "consumptionState": 0,
            "purchaseTimeMillis": self.get_now_millis(),
            "obfuscatedExternalAccountId": account_id,
        } | fields
        return purchase_token

    def get_now_millis(self):
        return str(round(self.clock().timestamp() * 1000))

    def handle_request(self, request):
        if request.url == TOKEN_URI:
            return self.issue_access_token(request)
        assert request.headers["Authorization"] == "Bearer access-token"
        if self.failure_status:
            return httpx.Response(self.failure_status)
        if request.url.path.endswith("/voidedpurchases"):
            return self.list_voided_purchases(int(request.url.params.get("token", 0)))
        product_id, purchase_token, action = PRODUCT_PATH.fullmatch(request.url.path).groups()
        purchase = self.purchases.get((product_id, purchase_token))
        if purchase is None or (action and purchase["consumptionState"]):
            return httpx.Response(400)
        if action:
            purchase["consumptionState"] = 1
            return httpx.Response(204)
        return httpx.Response(200, json=purchase)

    def issue_access_token(self, request):
        claims = jwt.decode(
            parse_qs(request.content.decode())["assertion"][0],
            get_private_key().public_key(),
            ["RS256"],
            audience=TOKEN_URI,
            options={"verify_exp": False, "verify_iat": False},
        )
        assert claims["scope"] == OAUTH_SCOPE
        self.access_token_count += 1
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3600})

    def list_voided_purchases(self, index):
        """One entry a page, and an empty body after the last."""
        if index == len(self.voided_tokens):
            return httpx.Response(200, json={})
        entry = {
            "purchaseToken": self.voided_tokens[index],
            "voidedTimeMillis": self.get_now_millis(),
        }
        pagination = {"nextPageToken": str(index + 1)}
        return httpx.Response(200, json={"voidedPurchases": [entry], "tokenPagination": pagination})

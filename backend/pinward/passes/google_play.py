"""One-time products of the Google Play Developer API."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import TypeVar

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, SecretStr, ValidationError

from pinward.clock import Clock
from pinward.passes.errors import InvalidReceiptError, PurchasePendingError, StoreUnavailableError
from pinward.passes.purchase import Purchase
from pinward.schemas import Schema

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)

STATE_PURCHASED = 0
STATE_PENDING = 2
CONSUMPTION_STATE_UNCONSUMED = 0
PURCHASE_TYPE_TEST = 0
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

BodyT = TypeVar("BodyT", bound=BaseModel)


class ServiceAccount(BaseModel):
    """The fields used from a service account's JSON key file."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class ProductPurchase(Schema):
    purchase_state: int
    consumption_state: int
    purchase_time_millis: AwareDatetime
    purchase_type: int | None = None
    product_id: str | None = None
    obfuscated_external_account_id: str | None = None


class VoidedPurchase(Schema):
    purchase_token: str
    voided_time_millis: AwareDatetime


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: list[VoidedPurchase] = []
    token_pagination: TokenPagination = TokenPagination()


class GooglePlay:
    def __init__(
        self,
        client: httpx.Client,
        clock: Clock,
        account: ServiceAccount,
        package_name: str,
        *,
        accepts_test_purchases: bool,
    ) -> None:
        self._client = client
        self._clock = clock
        self._account = account
        self._purchases_url = f"{API_URL}/{package_name}/purchases"
        self._accepts_test_purchases = accepts_test_purchases
        self._cached_token: tuple[str, datetime] | None = None

    def fetch_purchase(self, product_id: str, purchase_token: str) -> Purchase:
        response = self._call_api("GET", f"products/{product_id}/tokens/{purchase_token}")
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play returned {response.status_code} for receipt")
        body = _parse_body(ProductPurchase, response)
        if body.purchase_state == STATE_PENDING:
            raise PurchasePendingError("the purchase has not been paid yet")
        if body.purchase_type == PURCHASE_TYPE_TEST and not self._accepts_test_purchases:
            raise InvalidReceiptError("receipt is a test purchase")
        is_purchased = body.purchase_state == STATE_PURCHASED
        return Purchase(
            store="googlePlay",
            transaction_id=purchase_token,
            product_id=body.product_id or product_id,
            purchased_at=body.purchase_time_millis,
            account_id=body.obfuscated_external_account_id,
            is_refunded=not is_purchased,
            needs_consumption=is_purchased
            and body.consumption_state == CONSUMPTION_STATE_UNCONSUMED,
        )

    def consume_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"products/{product_id}/tokens/{purchase_token}:consume"
        _check_status(self._call_api("POST", path))

    def list_voided_purchases(self) -> Iterator[VoidedPurchase]:
        """Yield the refunds and chargebacks of the last 30 days."""
        parameters: dict[str, str] = {}
        while True:
            response = self._call_api("GET", "voidedpurchases", parameters)
            page = _parse_body(VoidedPurchasePage, response)
            yield from page.voided_purchases
            if not page.token_pagination.next_page_token:
                return
            parameters = {"token": page.token_pagination.next_page_token}

    def _call_api(
        self, method: str, path: str, parameters: dict[str, str] | None = None
    ) -> httpx.Response:
        try:
            headers = {"Authorization": f"Bearer {self._get_access_token()}"}
            url = f"{self._purchases_url}/{path}"
            return self._client.request(method, url, params=parameters, headers=headers)
        except httpx.HTTPError as error:
            raise StoreUnavailableError(f"Google Play: {type(error).__name__}") from error

    def _get_access_token(self) -> str:
        now = self._clock()
        if self._cached_token is None or self._cached_token[1] <= now:
            claims = {
                "iss": self._account.client_email,
                "aud": self._account.token_uri,
                "scope": OAUTH_SCOPE,
                "iat": now,
                "exp": now + ASSERTION_LIFETIME,
            }
            assertion = jwt.encode(claims, self._account.private_key.get_secret_value(), "RS256")
            form = {"grant_type": JWT_BEARER_GRANT, "assertion": assertion}
            token = _parse_body(AccessToken, self._client.post(self._account.token_uri, data=form))
            renew_at = now + timedelta(seconds=token.expires_in) - TOKEN_RENEWAL_MARGIN
            self._cached_token = (token.access_token, renew_at)
        return self._cached_token[0]


def _check_status(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"Google Play returned {response.status_code}")


def _parse_body(body_type: type[BodyT], response: httpx.Response) -> BodyT:
    _check_status(response)
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"Google Play's body is no {body_type.__name__}") from error

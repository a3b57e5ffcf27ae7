ANNUAL = "watch_pass_annual"
DAY = "watch_pass_day"
NO_PASSES = {"latestPass": None, "unusedDayPassCount": 0}
ONE_DAY_PASS = {"latestPass": None, "unusedDayPassCount": 1}


class Buyer:
    def __init__(self, client, user, app_store):
        self.client = client
        self.user = user
        self.app_store = app_store

    def sign_receipt(self, product_id=DAY, **fields):
        return self.app_store.sign_transaction(product_id, self.user.id, **fields)

    def submit_receipt(self, receipt, product_id=DAY, store="appStore"):
        body = {"store": store, "productId": product_id, "receipt": receipt}
        return self.client.post("/passes/verify", json=body, headers=self.user.headers)

    def buy_pass(self, product_id=DAY):
        receipt = self.sign_receipt(product_id)
        assert self.submit_receipt(receipt, product_id).status_code == 200
        return receipt

    def cover_round(self, round_id, started_at=None):
        body = started_at and {"startedAt": started_at.isoformat()}
        return self.client.put(f"/passes/rounds/{round_id}", json=body, headers=self.user.headers)

    def get_status(self):
        return self.client.get("/passes", headers=self.user.headers).json()

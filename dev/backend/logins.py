"""The test logins. Their sign-in codes arrive in the fake inbox like anyone else's."""

NEW_GOLFER_EMAIL = "new@example.com"
REGULAR_GOLFER_EMAIL = "regular@example.com"
STAFF_EMAIL = "staff@example.com"

"""Every development port is an offset from DEV_PORT, so several stacks can share a machine."""

import os

API_PORT = int(os.environ.get("DEV_PORT", "8000"))
SMTP_PORT = API_PORT + 1
MAILBOX_PORT = API_PORT + 2
IMAP_PORT = API_PORT + 3
EMAIL_CONTROL_PORT = API_PORT + 4
AI_PORT = API_PORT + 5
SMS_PORT = API_PORT + 6
PAYMENTS_PORT = API_PORT + 7
STORAGE_PORT = API_PORT + 8
CUSTOMER_PAGE_PORT = API_PORT + 10
AUTHORIZATION_PORT = API_PORT + 11
CALENDAR_PORT = API_PORT + 15
DNS_PORT = API_PORT + 17
WEBHOOK_RECEIVER_PORT = API_PORT + 18
# Offsets up to 19 are for stand-ins. The root dev/ports.ts gives 20 to Expo.
# The end-to-end stack has offsets 50 to 70.
PRODUCTION_TEST_PORT = API_PORT + 80
FAULT_TEST_PORT = API_PORT + 90

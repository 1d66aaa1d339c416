"""Every development port is an offset from DEV_PORT, so several stacks can share a machine."""

import os

API_PORT = int(os.environ.get("DEV_PORT", "8000"))
SMTP_PORT = API_PORT + 1
MAILBOX_PORT = API_PORT + 2
# Offsets 3 to 19 are for provider stand-ins. The root dev/ports.ts gives 20 to Expo.

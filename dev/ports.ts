/** Offsets from the API's port. backend/dev/ports.py has the server's side. */
export const MAILBOX_PORT_OFFSET = 2;
export const CUSTOMER_PAGE_PORT_OFFSET = 10;
export const APP_PORT_OFFSET = 20;
/** End-to-end tests run a second stack at this distance from the first. */
export const END_TO_END_PORT_OFFSET = 50;

from time import monotonic, sleep

# A loaded machine needs far less. A wait ends as soon as its condition holds.
TIMEOUT_SECONDS = 120


def wait_until(get_value, description, interval_seconds=0.1):
    """Return the first truthy result of `get_value`."""
    deadline = monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for this condition: {description}.")
        sleep(interval_seconds)
    return value

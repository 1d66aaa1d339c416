"""Development tooling. The optional .env file at the repository's root overrides its defaults."""

from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")

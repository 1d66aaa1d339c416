# One image runs every server process. docs/self-hosting.md describes them.
FROM python:3.11-slim-bookworm AS packages

RUN python -m venv /opt/poetry && /opt/poetry/bin/pip install --no-cache-dir 'poetry~=2.5'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN /opt/poetry/bin/poetry install --only main --compile --no-interaction --no-cache


FROM python:3.11-slim-bookworm

# PDFs need Pango and the fonts.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends \
        fonts-noto-cjk fonts-noto-core libharfbuzz-subset0 libpangoft2-1.0-0 \
    && rm -rf /var/lib/apt/lists/*
RUN useradd --create-home --uid 10001 onefold && install -d -o onefold -g onefold /data/media

ENV PATH=/app/.venv/bin:$PATH MEDIA_ROOT=/data/media
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY . .
RUN python -m compileall -q config onefold

USER 10001
EXPOSE 8000
CMD ["gunicorn", "config.wsgi", "--bind", "0.0.0.0:8000"]

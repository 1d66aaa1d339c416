# A production server on one machine. docs/self-hosting.md has the steps.
name: onefold

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build: backend
  init: true
  env_file: .env
  environment:
    DATABASE_URL: postgres://onefold:${POSTGRES_PASSWORD:?Set it in .env}@postgres:5432/onefold
    REDIS_URL: redis://redis:6379/0
    PUBLIC_URL: https://${PUBLIC_HOST:?Set it in .env}
    SECRET_KEY: ${SECRET_KEY:?Set it in .env}
    ENCRYPTION_KEY: ${ENCRYPTION_KEY:?Set it in .env}
    EMAIL_URL: ${EMAIL_URL:?Set it in .env}
    TRUSTED_PROXY_COUNT: 1
    LOG_LEVEL: ${LOG_LEVEL:-INFO}
  volumes:
    - media:/data/media
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  migrate:
    <<: *server
    command: python manage.py migrate
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  web:
    <<: *server
    stop_grace_period: 35s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - >-
          from urllib.request import Request, urlopen;
          urlopen(Request('http://127.0.0.1:8000/ready', headers={'Host': '${PUBLIC_HOST}'}))
      interval: 30s
      timeout: 15s
      start_period: 30s

  sockets:
    <<: *server
    command: uvicorn config.asgi:application --host 0.0.0.0 --port 8001 --ws-max-size 4096 --no-proxy-headers --no-access-log

  worker:
    <<: *server
    command: celery --quiet -A config worker --pool threads --concurrency 8
    # A send in progress gets time to record its outcome.
    stop_grace_period: 60s

  scheduler:
    <<: *server
    command: celery --quiet -A config beat --schedule /tmp/schedule

  postgres:
    <<: *service
    image: postgres:15-bookworm
    shm_size: 256mb
    environment:
      POSTGRES_USER: onefold
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username onefold
      interval: 5s
      start_period: 30s

  redis:
    <<: *service
    image: redis:7-alpine
    command: redis-server --save ''
    healthcheck:
      test: redis-cli ping
      interval: 5s

  # The only service with published ports: TRUSTED_PROXY_COUNT relies on that.
  proxy:
    <<: *service
    image: caddy:2.11-alpine
    environment:
      PUBLIC_HOST: ${PUBLIC_HOST}
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./caddy:/etc/caddy:ro
      - certificates:/data
    depends_on:
      - web
      - sockets

volumes:
  certificates:
  media:
  postgres:

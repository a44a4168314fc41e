# Docker has never built or started this file. apps/api/tests/release runs its commands from an
# installed wheel. See docs/deployment.md.
name: minuta

x-environment: &environment
  DATABASE_URL: postgresql://minuta:${POSTGRES_PASSWORD:?}@postgres/minuta
  REDIS_URL: redis://:${REDIS_PASSWORD:?}@redis
  AUDIO_DIRECTORY: /data/audio
  MODEL_DIRECTORY: /data/models

x-dependencies: &dependencies
  migrate: { condition: service_completed_successfully }
  redis: { condition: service_healthy }

x-server: &server
  build: { context: apps/api, target: server }
  env_file: .env
  environment: *environment
  volumes: [audio:/data/audio]
  depends_on: *dependencies
  init: true
  restart: unless-stopped
  security_opt: [no-new-privileges:true]

x-speech-server: &speech-server
  <<: *server
  build: { context: apps/api, target: server, args: { EXTRA: speech } }
  volumes: [audio:/data/audio, models:/data/models]
  depends_on:
    <<: *dependencies
    download-models: { condition: service_completed_successfully }

services:
  migrate:
    <<: *server
    command: flask --app minuta.wsgi:app db upgrade
    depends_on:
      postgres: { condition: service_healthy }
    restart: 'no'

  download-models:
    <<: *speech-server
    command: python -m minuta.download_models
    depends_on: {}
    restart: 'no'

  api:
    <<: *server
    # --keep-alive exceeds a proxy's idle timeout, so that the proxy reuses no closed connection.
    command: gunicorn --worker-class gevent --workers 2 --worker-connections 10000 --keep-alive 150 --no-control-socket minuta.wsgi:app
    environment:
      <<: *environment
      GUNICORN_CMD_ARGS: --bind 0.0.0.0:8000
      TRUSTED_PROXY_COUNT: ${TRUSTED_PROXY_COUNT:-1}
    # Only the TLS proxy on this host may connect, because the API trusts its X-Forwarded headers.
    ports: ['127.0.0.1:8000:8000']
    ulimits: { nofile: 65536 }
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"

  meetings-worker:
    <<: *speech-server
    command: celery --app minuta.worker:celery worker --loglevel INFO --pool threads --concurrency 1 --queues meetings --hostname meetings@%h

  voice-worker:
    <<: *speech-server
    command: celery --app minuta.worker:celery worker --loglevel INFO --pool threads --concurrency 1 --queues voice --hostname voice@%h

  mail-worker:
    <<: *server
    command: celery --app minuta.worker:celery worker --loglevel INFO --pool threads --concurrency 8 --queues mail --hostname mail@%h

  maintenance-worker:
    <<: *server
    command: celery --app minuta.worker:celery worker --loglevel INFO --pool threads --concurrency 4 --queues maintenance --hostname maintenance@%h

  bot-worker:
    <<: *server
    build: { context: apps/api, target: bot, args: { EXTRA: bot } }
    command: celery --app minuta.worker:celery worker --loglevel INFO --pool threads --concurrency 4 --queues bots --hostname bots@%h
    # Without this, Docker's seccomp profile denies the namespaces of Chromium's sandbox.
    cap_add: [SYS_ADMIN]
    shm_size: 1gb

  scheduler:
    <<: *server
    command: celery --app minuta.worker:celery beat --loglevel INFO
    # The scheduler writes its state file to the working directory.
    working_dir: /home/minuta

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: minuta
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # The default verbosity logs the values of a row that violates a constraint.
    command: postgres -c log_error_verbosity=terse
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username minuta
      interval: 5s
      start_period: 1m
    restart: unless-stopped

  redis:
    image: redis:7
    environment:
      REDISCLI_AUTH: ${REDIS_PASSWORD:?}
    # Nothing is saved to disk: PostgreSQL holds the pending work, and periodic jobs requeue it.
    command: redis-server --save '' --requirepass ${REDIS_PASSWORD:?}
    healthcheck:
      test: redis-cli ping
      interval: 5s
    restart: unless-stopped

volumes:
  audio:
  models:
  postgres:

name: panelwise

x-database-environment: &database-environment
  DATABASE_URL: postgresql://panelwise@database/panelwise
  # Outside the URL, so that the password needs no percent-encoding.
  PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}

x-logging: &logging
  driver: json-file
  options:
    max-size: 10m
    max-file: '5'

x-server: &server
  build: apps/server
  environment: *database-environment
  init: true
  logging: *logging
  mem_limit: 512m
  restart: unless-stopped
  depends_on:
    migration:
      condition: service_completed_successfully

services:
  api:
    <<: *server
    env_file: .env
    environment:
      <<: *database-environment
      # A proxy on the host connects from the network's gateway.
      FORWARDED_ALLOW_IPS: ${FORWARDED_ALLOW_IPS:-172.30.80.1}
    ports:
      - 127.0.0.1:8000:8000
    mem_limit: 1g
    ulimits:
      # Each request holds a socket to its client and one to the provider.
      nofile: 16384
    # Longer than the image's --timeout-graceful-shutdown, which lets most lessons finish.
    stop_grace_period: 90s
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"
      start_period: 30s

  worker:
    <<: *server
    command: celery --app panelwise.worker worker --beat --schedule /tmp/celerybeat-schedule

  migration:
    <<: *server
    command: alembic upgrade head
    restart: 'no'
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    logging: *logging
    mem_limit: 512m
    restart: unless-stopped
    environment:
      POSTGRES_USER: panelwise
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the image's temporary set-up server already answers on the socket.
      test: pg_isready --host 127.0.0.1 --username panelwise
      interval: 2s
      retries: 30

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.80.0/24
          gateway: 172.30.80.1

volumes:
  database:

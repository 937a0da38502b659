# Renovasi on PostgreSQL, with the photos in a volume. Settings come from .env: see docs/deployment.md.
name: renovasi

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgres://renovasi@database/renovasi
      # Kept out of the address, where some characters would need escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    # For a reverse proxy on the same machine, which adds HTTPS.
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: renovasi
      POSTGRES_DB: renovasi
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which the first start opens only once the database has been made.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, renovasi]
      interval: 5s
      retries: 12

volumes:
  data:
  database:

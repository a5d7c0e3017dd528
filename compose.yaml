# Reads the shop's settings, and POSTGRES_PASSWORD, from .env. Put a TLS proxy in front of port 3000.
x-shop: &shop
  build: .
  init: true
  restart: unless-stopped
  stop_grace_period: 45s
  env_file: .env
  environment:
    HOST: 0.0.0.0
    PORT: "3000"
    DATA_DIR: /data
    DATABASE_URL: postgres://shop:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/shop
  volumes:
    - files:/data
  depends_on:
    database:
      condition: service_healthy

services:
  shop:
    <<: *shop
    ports:
      - 127.0.0.1:3000:3000
    healthcheck:
      test:
        [
          CMD,
          node,
          -e,
          "fetch('http://127.0.0.1:3000/api/v1/health').then((reply) => process.exit(reply.ok ? 0 : 1))",
        ]

  worker:
    <<: *shop
    command: worker

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: shop
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, shop]
      interval: 5s

volumes:
  files:
  database:

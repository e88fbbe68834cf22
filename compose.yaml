# Unrun: `docker compose config` accepts this file, but no Docker engine has started it. See docs/running/deployment.md.
# Two servers behind Caddy, which gets the TLS certificate. Put DOMAIN and POSTGRES_PASSWORD in .env.
name: bike-car-ride

x-server: &server
  build: .
  restart: unless-stopped
  stop_grace_period: 40s
  # Any other setting, such as SMTP_URL, goes in .env too.
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env, such as rides.example.org}
    # Only the proxy has ports that can be reached from outside.
    TRUSTED_PROXIES: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    DATABASE_URL: postgres://ride@postgres/ride
    PGPASSWORD: &password ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    REDIS_URL: redis://redis
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_healthy }

services:
  server-1: *server
  server-2: *server

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    configs: [{ source: caddyfile, target: /etc/caddy/Caddyfile }]

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment: { POSTGRES_USER: ride, POSTGRES_PASSWORD: *password }
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck: { test: [CMD, pg_isready, -h, 127.0.0.1, -U, ride], interval: 5s }

  redis:
    image: redis:7
    restart: unless-stopped
    # Nothing in it needs to outlive it.
    command: [redis-server, --save, '']
    healthcheck: { test: [CMD, redis-cli, ping], interval: 5s }

configs:
  caddyfile:
    content: |
      ${DOMAIN} {
        reverse_proxy server-1:4000 server-2:4000 {
          lb_policy least_conn
          lb_try_duration 3s
          health_uri /health
          health_interval 2s
        }
      }

volumes:
  certificates:
  database:

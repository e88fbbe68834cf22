# Unrun: no Docker engine has built this file yet. See docs/running/deployment.md.
# Run `npm pack` first. The image holds that package and nothing else of the checkout.

# The full image has the compiler that a native module needs where it has no ready build.
FROM node:22-bookworm AS installed
WORKDIR /opt/ride
COPY bike-car-ride-*.tgz /tmp/package.tgz
RUN npm install --prefix /opt/ride --no-audit --no-fund /tmp/package.tgz

FROM node:22-bookworm-slim
COPY --from=installed /opt/ride /opt/ride
ENV PATH=/opt/ride/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 4000
HEALTHCHECK --interval=10s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["bike-car-ride"]
CMD ["serve"]

FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
# Live text in a customer's SVG needs some font to fall back on.
RUN apt-get update && apt-get install -y --no-install-recommends fontconfig fonts-liberation && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/printshop-*.tgz /tmp/
RUN npm install --global /tmp/printshop-*.tgz && rm /tmp/printshop-*.tgz && install -d -o node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["printshop"]
CMD ["serve"]

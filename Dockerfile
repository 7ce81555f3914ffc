FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm pack

FROM node:24-slim
COPY --from=build /source/heroku-management-*.tgz /tmp/
RUN npm install --global /tmp/heroku-management-*.tgz && rm /tmp/*.tgz && install -d -o node -g node /data
USER node
# PUBLIC_URL and ALLOWED_ACCOUNTS are yours to give.
ENV HOST=0.0.0.0 PORT=8787 DATA_DIR=/data
VOLUME /data
EXPOSE 8787
HEALTHCHECK --interval=30s --timeout=5s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["heroku-management"]

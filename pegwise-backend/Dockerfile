# Build from the repository root: docker build --file pegwise-backend/Dockerfile --tag pegwise-backend .
FROM node:20-bookworm-slim
ENV NODE_ENV=production
WORKDIR /app

COPY package.json package-lock.json ./
COPY pegwise-backend/package.json pegwise-backend/
RUN npm ci --workspace pegwise-backend --omit dev && npm cache clean --force

WORKDIR /app/pegwise-backend
COPY pegwise-backend/migrations migrations
COPY pegwise-backend/src src

USER node
EXPOSE 3000
# The same image runs `node src/migrate.js` and `node src/worker.js`.
CMD ["node", "src/server.js"]

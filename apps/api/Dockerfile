# This file has never been built. docs/deployment.md says what the tests run in its place.

FROM python:3.11-slim-bookworm AS base
ENV PYTHONUNBUFFERED=1

FROM base AS build
# "speech" or "bot", the extras of pyproject.toml. The API and the other workers need neither.
ARG EXTRA=""
RUN pip install --no-cache-dir "poetry>=2.2,<3" && python -m venv /opt/minuta
# Poetry installs into the active virtual environment.
ENV VIRTUAL_ENV=/opt/minuta PATH=/opt/minuta/bin:$PATH
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root ${EXTRA:+--extras "$EXTRA"}
COPY minuta minuta
RUN poetry build --format wheel && pip install --no-deps dist/*.whl

FROM base AS server
# A new named volume takes the owner of its mount point.
RUN useradd --create-home --uid 10001 minuta \
    && install --directory --owner minuta /data/audio /data/models
COPY --from=build /opt/minuta /opt/minuta
ENV PATH=/opt/minuta/bin:$PATH
WORKDIR /app
COPY migrations migrations
USER minuta

FROM server AS bot
USER root
RUN apt-get update \
    && apt-get install --yes --no-install-recommends chromium \
    && rm -rf /var/lib/apt/lists/*
# Chromium runs its sandbox only for a user other than root.
USER minuta

FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1
WORKDIR /app

COPY requirements.lock ./
RUN pip install --no-cache-dir -r requirements.lock

COPY pyproject.toml alembic.ini ./
COPY src src
RUN pip install --no-cache-dir -c requirements.lock .

RUN useradd --system --no-create-home panelwise
USER panelwise

EXPOSE 8000
# The app sends nothing on the progress socket, so uvicorn need not buffer 16 MB messages.
# Without a shutdown timeout, one slow upload keeps the process alive.
CMD ["uvicorn", "panelwise.main:app", "--host=0.0.0.0", "--ws-max-size=1024", "--timeout-graceful-shutdown=80"]

"""An Open-Meteo server that invents a pleasant week with one rainy spell."""

import json
import math
import threading
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit

# For each day of a repeating week: WMO weather code, rain chance, warmth in °C, wind in m/s.
WEEK = (
    (0, 0, 0, 3.2),
    (2, 10, -1, 2.4),
    (63, 80, -5, 6.1),
    (3, 30, -4, 4.8),
    (0, 0, 1, 2.0),
    (1, 5, 2, 2.7),
    (2, 20, 0, 3.9),
)


def build_forecast(query: dict[str, str], now: datetime) -> dict[str, Any]:
    """Like the real server, answer in GMT, and in km/h unless `wind_speed_unit` is "ms"."""
    lat, lng = float(query["latitude"]), float(query["longitude"])
    past_day_count = int(query.get("past_days", 0))
    day_count = past_day_count + int(query.get("forecast_days", 7))
    start = now.replace(hour=0, minute=0, second=0) - timedelta(days=past_day_count)
    times = [start + timedelta(hours=hour) for hour in range(day_count * 24)]
    wind_unit, wind_factor = ("m/s", 1) if query.get("wind_speed_unit") == "ms" else ("km/h", 3.6)
    solar_offset = timedelta(hours=round(lng / 15))
    hours = [_build_hour(time + solar_offset, lat, wind_factor) for time in times]
    return {
        "latitude": lat,
        "longitude": lng,
        "utc_offset_seconds": 0,
        "timezone": "GMT",
        "hourly_units": {"time": "iso8601", "temperature_2m": "°C", "wind_speed_10m": wind_unit},
        "hourly": {
            "time": [f"{time:%Y-%m-%dT%H:%M}" for time in times],
            **{name: [hour[name] for hour in hours] for name in query["hourly"].split(",")},
        },
    }


def _build_hour(solar_time: datetime, lat: float, wind_factor: float) -> dict[str, float]:
    weather_code, rain_pct, warmth_c, wind_ms = WEEK[(solar_time.weekday() + 1) % 7]
    afternoon = math.cos((solar_time.hour - 14) / 24 * math.tau)
    mean_temp_c = min(27, 36 - 0.58 * abs(lat))
    return {
        "temperature_2m": round(mean_temp_c + warmth_c + 4.5 * afternoon, 1),
        "wind_speed_10m": round(wind_ms * (1 + 0.3 * afternoon) * wind_factor, 1),
        "wind_direction_10m": round(40 + solar_time.weekday() * 50 + 20 * afternoon) % 360,
        "precipitation_probability": round(rain_pct * (0.7 + 0.3 * afternoon)),
        "weather_code": weather_code,
    }


class _ForecastHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        query = dict(parse_qsl(urlsplit(self.path).query))
        self.send_response(HTTPStatus.OK)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(build_forecast(query, datetime.now(UTC))).encode())

    def log_message(self, *_arguments: Any) -> None:
        """Keep request lines out of the development log."""


def start_weather_feed() -> str:
    """Serve on a free loopback port until the process exits, and return the URL."""
    server = ThreadingHTTPServer(("127.0.0.1", 0), _ForecastHandler)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    return f"http://127.0.0.1:{server.server_port}"

{% import "ui.html" as ui %}
<h2 class="label">{{ _("Name") }}</h2>
{{ ui.field("name", _("Course name"), details.name) }}
{{ ui.textarea("alternate_names", _("Other names"), details.alternate_names, 2, _("One a line, in any language. Golfers can search for each.")) }}
<h2 class="label">{{ _("Location") }}</h2>
<div class="pair">
  {{ ui.select("country", _("Country"), country_names, details.country) }}
  {{ ui.field("region", _("Region"), details.region) }}
  {{ ui.field("lat", _("Latitude"), details.lat, hint=_("In degrees, such as 37.2841."), nullable=true) }}
  {{ ui.field("lng", _("Longitude"), details.lng, hint=_("In degrees, such as 127.1932."), nullable=true) }}
  {{ ui.field("time_zone", _("Time zone"), details.time_zone, hint=_("Such as Asia/Seoul. Empty takes it from the position."), nullable=true) }}
  {% if "hole_count" in details %}
  {{ ui.field("hole_count", _("Number of holes"), details.hole_count, hint=_("Shown until the course has layouts."), nullable=true, attributes={"inputmode": "numeric"}) }}
  {% endif %}
</div>
<h2 class="label">{{ _("For visitors") }}</h2>
<div class="pair">
  {{ ui.field("booking_url", _("Booking link"), details.booking_url, "url", _("Starts with https://"), true) }}
  {{ ui.field("booking_phone", _("Booking phone"), details.booking_phone, "tel", _("Such as +82 31-000-0000."), true) }}
</div>
{{ ui.textarea("trip_notes", _("Trip notes"), details.trip_notes, 4, _("Getting there, caddies, dress code, the best season."), true) }}
{{ ui.field("attribution", _("Map credit"), details.attribution, hint=_("Shown on hole images. Keep the credit of imported data.")) }}

{% import "ui.html" as ui %}
<h2 class="label">Name</h2>
{{ ui.field("name", "Course name", details.name) }}
{{ ui.textarea("alternate_names", "Other names", details.alternate_names, 2, "One a line, in any language. Golfers can search for each.") }}
<h2 class="label">Location</h2>
<div class="pair">
  {{ ui.select("country", "Country", country_names, details.country) }}
  {{ ui.field("region", "Region", details.region) }}
  {{ ui.field("lat", "Latitude", details.lat, hint="In degrees, such as 37.2841.", nullable=true) }}
  {{ ui.field("lng", "Longitude", details.lng, hint="In degrees, such as 127.1932.", nullable=true) }}
  {{ ui.field("time_zone", "Time zone", details.time_zone, hint="Such as Asia/Seoul. Empty takes it from the position.", nullable=true) }}
  {% if "hole_count" in details %}
  {{ ui.field("hole_count", "Number of holes", details.hole_count, hint="Shown until the course has layouts.", nullable=true, attributes={"inputmode": "numeric"}) }}
  {% endif %}
</div>
<h2 class="label">For visitors</h2>
<div class="pair">
  {{ ui.field("booking_url", "Booking link", details.booking_url, "url", "Starts with https://", true) }}
  {{ ui.field("booking_phone", "Booking phone", details.booking_phone, "tel", "Such as +82 31-000-0000.", true) }}
</div>
{{ ui.textarea("trip_notes", "Trip notes", details.trip_notes, 4, "Getting there, caddies, dress code, the best season.", true) }}
{{ ui.field("attribution", "Map credit", details.attribution, hint="Shown on hole images. Keep the credit of imported data.") }}

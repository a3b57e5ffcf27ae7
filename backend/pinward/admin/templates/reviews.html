{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}Reported reviews{% endblock %}
{% block main %}
<div><h1>Reported reviews</h1><p class="muted">Oldest first, {{ queue_size }} at a time. Other golfers see a review until you remove it.</p></div>
<div class="{{ 'pair top' if reviews }}" id="reviews" data-live>
  {% for review in reviews %}
  <article class="card stack">
    <div>
      <strong>{{ review.course.name }}</strong>
      <small><span class="stars" role="img" aria-label="{{ review.rating }} of 5 stars">{{ "★" * review.rating }}{{ "☆" * (5 - review.rating) }}</span> {{ review.author.display_name or "A golfer" }} · {{ review.created_at|time }}</small>
    </div>
    <p class="verbatim">{{ review.text or "No text." }}</p>
    <div class="row">{% for reason, reports in review.reports|groupby("reason") %}<span class="badge danger">{{ reason }} × {{ reports|length }}</span>{% endfor %}</div>
    <div class="row">
      {{ ui.action("/admin/reviews/%s/keep" % review.id, "Keep review") }}
      {{ ui.action("/admin/reviews/%s/remove" % review.id, "Remove review", "danger", "Remove this review? The course’s rating is recalculated.") }}
    </div>
  </article>
  {% else %}
  {{ ui.empty("Nothing to review", "Reviews that golfers report appear here.") }}
  {% endfor %}
</div>
{% endblock %}

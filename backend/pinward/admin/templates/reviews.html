{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Reported reviews") }}{% endblock %}
{% block main %}
{% set reason_labels = {"spam": _("Spam"), "offensive": _("Offensive"), "inaccurate": _("Inaccurate"), "other": _("Other")} %}
<div><h1>{{ _("Reported reviews") }}</h1><p class="muted">{{ _("Oldest first, %(count)s at a time. Other golfers see a review until you remove it.", count=queue_size) }}</p></div>
<div class="{{ 'pair top' if reviews }}" id="reviews" data-live>
  {% for review in reviews %}
  <article class="card stack">
    <div>
      <strong>{{ review.course.name }}</strong>
      <small><span class="stars" role="img" aria-label="{{ _("%(rating)s of 5 stars", rating=review.rating) }}">{{ "★" * review.rating }}{{ "☆" * (5 - review.rating) }}</span> {{ review.author.display_name or _("A golfer") }} · {{ review.created_at|time }}</small>
    </div>
    <p class="verbatim">{{ review.text or _("No text.") }}</p>
    <div class="row">{% for reason, reports in review.reports|groupby("reason") %}<span class="badge danger">{{ reason_labels[reason] }} × {{ reports|length }}</span>{% endfor %}</div>
    <div class="row">
      {{ ui.action("/admin/reviews/%s/keep" % review.id, _("Keep review")) }}
      {{ ui.action("/admin/reviews/%s/remove" % review.id, _("Remove review"), "danger", _("Remove this review? The course’s rating is recalculated.")) }}
    </div>
  </article>
  {% else %}
  {{ ui.empty(_("Nothing to review"), _("Reviews that golfers report appear here.")) }}
  {% endfor %}
</div>
{% endblock %}

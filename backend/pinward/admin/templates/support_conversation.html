{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Support") }}{% endblock %}
{% block scripts %}<script type="module" blocking="render" src="/admin/static/support.js"></script>{% endblock %}
{% block main %}
{% set unread = page.items|selectattr("sender", "eq", "user")|rejectattr("read_at")|list %}
<div class="conversation stack">
  <div>
    <h1>{{ golfer.display_name or _("A golfer") }}</h1>
    <p class="muted">{{ [golfer.email, _("Uses the app in Korean") if golfer.locale == "ko" else _("Uses the app in English")]|select|join(" · ") }}</p>
  </div>
  <div class="stack" id="messages" data-live {{ {"data-read-until": unread[0].created_at.isoformat() if unread else none}|xmlattr }}>
    {{ ui.cursor_links(request, page) }}
    {% for message in page.items|reverse %}
    <div class="message {{ message.sender }}">
      <p class="verbatim">{{ message.text }}</p>
      <small>{{ message.created_at|time }}{{ " · " ~ _("Read") if message.sender == "staff" and message.read_at }}</small>
    </div>
    {% endfor %}
  </div>
  <form method="post" action="/admin/support/{{ golfer.id }}" class="card stack" id="reply" data-reset novalidate>
    <input type="hidden" name="revision" value="{{ message_id }}">
    {{ ui.textarea("text", _("Reply"), rows=3) }}
    <div class="row"><button class="button primary">{{ _("Send reply") }}</button><a class="button quiet" href="/admin/support">{{ _("Back to inbox") }}</a></div>
  </form>
</div>
{% endblock %}

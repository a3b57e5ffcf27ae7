{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}Support{% endblock %}
{% block scripts %}<script type="module" src="/admin/static/support.js"></script>{% endblock %}
{% block main %}
<h1>Support</h1>
<nav class="chips" aria-label="Conversations">
  {% for sender, name in {"user": "Awaiting reply", "staff": "Answered"}.items() %}
  <a href="?last_sender={{ sender }}" {% if sender == last_sender %}aria-current="true"{% endif %}>{{ name }}</a>
  {% endfor %}
</nav>
<div class="stack" id="conversations" data-live>
  {% if page.items %}
  <ul class="card list">
    {% for conversation in page.items %}
    <li><a href="/admin/support/{{ conversation.user.id }}">
      <span class="grow"><strong>{{ conversation.user.display_name or "A golfer" }}</strong><small>{{ conversation.last_text|truncate(140, true, "…") }}</small></span>
      <small class="number">{{ conversation.updated_at|time }}</small>
    </a></li>
    {% endfor %}
  </ul>
  {{ ui.cursor_links(request, page) }}
  {% elif last_sender == "user" %}
  {{ ui.empty("Nobody is waiting", "New messages from golfers appear here by themselves.") }}
  {% else %}
  {{ ui.empty("No answers yet", "A conversation moves here once you reply.") }}
  {% endif %}
</div>
{% endblock %}

{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Support") }}{% endblock %}
{% block scripts %}<script type="module" blocking="render" src="/admin/static/support.js"></script>{% endblock %}
{% block main %}
<h1>{{ _("Support") }}</h1>
<nav class="chips" aria-label="{{ _("Conversations") }}">
  {% for sender, name in {"user": _("Awaiting reply"), "staff": _("Answered")}.items() %}
  <a href="?last_sender={{ sender }}" {% if sender == last_sender %}aria-current="true"{% endif %}>{{ name }}</a>
  {% endfor %}
</nav>
<div class="stack" id="conversations" data-live>
  {% if page.items %}
  <ul class="card list">
    {% for conversation in page.items %}
    <li><a href="/admin/support/{{ conversation.user.id }}">
      <div class="grow"><strong>{{ conversation.user.display_name or _("A golfer") }}</strong>
        <p>{{ conversation.last_text|truncate(140, true, "…") }}</p>
        <small>{{ conversation.updated_at|time }}</small></div>
    </a></li>
    {% endfor %}
  </ul>
  {{ ui.cursor_links(request, page) }}
  {% elif last_sender == "user" %}
  {{ ui.empty(_("Nobody is waiting"), _("New messages from golfers appear here by themselves.")) }}
  {% else %}
  {{ ui.empty(_("No answers yet"), _("A conversation moves here once you reply.")) }}
  {% endif %}
</div>
{% endblock %}

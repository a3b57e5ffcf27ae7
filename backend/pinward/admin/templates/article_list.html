{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Articles") }}{% endblock %}
{% block main %}
<div class="row between"><h1>{{ _("Articles") }}</h1><a class="button primary" href="/admin/articles/new">{{ _("New article") }}</a></div>
{% if page.items %}
<ul class="card list">
  {% for article in page.items %}
  <li><a href="/admin/articles/{{ article.id }}">
    <img class="thumbnail {{ 'placeholder' if not article.image_path }}" src="{{ article.image_path|public_url if article.image_path else '/admin/static/mark.svg' }}" alt="" loading="lazy">
    <span class="grow"><strong lang="{{ article.language }}">{{ article.title }}</strong>
      <small>{{ ui.article_badge(article, now) }} {{ _("Korean") if article.language == "ko" else _("English") }}</small>
      <small>{{ article.published_at|time if article.published_at }}</small></span>
  </a></li>
  {% endfor %}
</ul>
{{ ui.cursor_links(request, page) }}
{% else %}
{{ ui.empty(_("No articles yet"), _("Articles appear on the app’s home screen."), "/admin/articles/new", _("Write the first one")) }}
{% endif %}
{% endblock %}

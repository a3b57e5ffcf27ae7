{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set article_path = "/admin/articles/" ~ (article.id or "new") %}
{% set publication = "draft" if not article.published_at else "scheduled" if article.published_at > now else "published" %}
{% block title %}{{ article.title or _("New article") }}{% endblock %}
{% block scripts %}<script type="module" blocking="render" src="/admin/static/article-editor.js"></script>{% endblock %}
{% block main %}
<div class="row" id="article-heading" data-live><h1>{{ article.title or _("New article") }}</h1>{{ ui.article_badge(article, now) }}</div>
<div class="pair top">
  <form method="post" action="{{ article_path }}" class="card stack" id="article" novalidate>
    <input type="hidden" name="revision" value="{{ revision }}">
    {{ ui.segments("language", _("Language"), {"en": _("English"), "ko": _("Korean")}, article.language) }}
    {{ ui.field("title", _("Title"), article.title) }}
    {{ ui.textarea("summary", _("Summary"), article.summary, 2, _("Shown under the title in lists.")) }}
    {{ ui.textarea("body_markdown", _("Text"), article.body_markdown, 16, _("Markdown: ## heading, **bold**, - list, [link](https://…).")) }}
    {{ ui.segments("publication", _("Publication"), {"draft": _("Draft"), "published": _("Published"), "scheduled": _("At a time")}, publication) }}
    <div id="publish-time">{{ ui.field("local_time", _("Publish time (%(time_zone)s)", time_zone=OFFICE_TIME_ZONE), article.published_at|input_time, "datetime-local", nullable=true) }}</div>
    <div class="row"><button class="button primary">{{ _("Save article") }}</button></div>
  </form>
  <div class="stack">
    <section class="card stack" aria-label="{{ _("Preview") }}">
      <h2 class="label">{{ _("Preview") }}</h2>
      <div class="prose" id="preview" data-placeholder="{{ _("The text appears here as you type.") }}"></div>
    </section>
    {% if article.id %}
    {{ ui.picture(article_path ~ "/image", article.image_path, max_photo_bytes) }}
    {{ ui.action(article_path ~ "/delete", _("Delete article"), "danger", _("Delete this article? This cannot be undone.")) }}
    {% else %}
    <p class="notice">{{ _("Save the article to add its photo.") }}</p>
    {% endif %}
  </div>
</div>
{% endblock %}

{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set article_path = "/admin/articles/" ~ (article.id or "new") %}
{% set publication = "draft" if not article.published_at else "scheduled" if article.published_at > now else "published" %}
{% block title %}{{ article.title or "New article" }}{% endblock %}
{% block scripts %}<script type="module" src="/admin/static/article-editor.js"></script>{% endblock %}
{% block main %}
<div class="row" id="article-heading" data-live><h1>{{ article.title or "New article" }}</h1>{{ ui.article_badge(article, now) }}</div>
<div class="pair top">
  <form method="post" action="{{ article_path }}" class="card stack" id="article" novalidate>
    <input type="hidden" name="revision" value="{{ revision }}">
    {{ ui.segments("language", "Language", {"en": "English", "ko": "Korean"}, article.language) }}
    {{ ui.field("title", "Title", article.title) }}
    {{ ui.textarea("summary", "Summary", article.summary, 2, "Shown under the title in lists.") }}
    {{ ui.textarea("body_markdown", "Text", article.body_markdown, 16, "Markdown: ## heading, **bold**, - list, [link](https://…).") }}
    {{ ui.segments("publication", "Publication", {"draft": "Draft", "published": "Published", "scheduled": "At a time"}, publication) }}
    <div id="publish-time">{{ ui.field("local_time", "Publish time (%s)" % OFFICE_TIME_ZONE, article.published_at|input_time, "datetime-local", nullable=true) }}</div>
    <div class="row"><button class="button primary">Save article</button></div>
  </form>
  <div class="stack">
    <section class="card stack" aria-label="Preview">
      <h2 class="label">Preview</h2>
      <div class="prose" id="preview"></div>
    </section>
    {% if article.id %}
    {{ ui.picture(article_path ~ "/image", "Image", article.image_path, max_photo_bytes) }}
    {{ ui.action(article_path ~ "/delete", "Delete article", "danger", "Delete this article? This cannot be undone.") }}
    {% else %}
    <p class="notice">Save the article to add its image.</p>
    {% endif %}
  </div>
</div>
{% endblock %}

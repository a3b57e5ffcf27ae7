{# An input that is `nullable` is sent as null when it is empty. #}
{% macro field(name, label, value=none, type="text", hint=none, nullable=false, attributes={}) %}
<div class="field">
  <label><span>{{ label }}</span>
    <input name="{{ name }}" type="{{ type }}" value="{{ value }}" {{ "data-nullable" if nullable }} {{ attributes|xmlattr }}>
  </label>
  {% if hint %}<small>{{ hint }}</small>{% endif %}
</div>
{% endmacro %}

{% macro textarea(name, label, value=none, rows=4, hint=none, nullable=false) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <textarea id="{{ name }}" name="{{ name }}" rows="{{ rows }}" {{ "data-nullable" if nullable }}>{{ value }}</textarea>
  {% if hint %}<small>{{ hint }}</small>{% endif %}
</div>
{% endmacro %}

{% macro select(name, label, options, value=none, empty_label=none) %}
<div class="field">
  <label><span>{{ label }}</span>
    <select name="{{ name }}" aria-label="{{ label }}" {{ "data-nullable" if empty_label }}>
      {% if empty_label %}<option value="">{{ empty_label }}</option>{% endif %}
      {% for key, text in options.items() %}<option value="{{ key }}" {{ "selected" if key == value }}>{{ text }}</option>{% endfor %}
    </select>
  </label>
</div>
{% endmacro %}

{% macro par_select(name, label, pars, value) %}
<select name="{{ name }}" aria-label="{{ label }}">{% for par in pars %}<option {{ "selected" if par == value }}>{{ par }}</option>{% endfor %}</select>
{% endmacro %}

{% macro segments(name, label, options, value) %}
<div class="segments" role="radiogroup" aria-label="{{ label }}">
  {% for key, text in options.items() %}
  <label><input type="radio" name="{{ name }}" value="{{ key }}" {{ "checked" if key == value }}>{{ text }}</label>
  {% endfor %}
</div>
{% endmacro %}

{% macro upload(action, label, max_bytes, hint, accept, button) %}
<form method="post" action="{{ action }}" class="stack" novalidate>
  <div class="field">
    <label><span>{{ label }}</span><input type="file" name="file" accept="{{ accept }}" data-max-bytes="{{ max_bytes }}"></label>
    <small>{{ hint }} {{ _("Up to %(limit)s&nbsp;MB.", limit=max_bytes // MEGABYTE) }}</small>
  </div>
  {{ caller() if caller is defined }}
  <div class="upload-progress" hidden><progress max="1" aria-label="{{ _("Upload progress") }}"></progress><small role="status"></small></div>
  <div class="row"><button class="button secondary">{{ button }}</button></div>
</form>
{% endmacro %}

{% macro action(url, label, style="", confirmation=none, name=none) %}
<form method="post" action="{{ url }}" {{ {"data-confirmation": confirmation}|xmlattr }}>
  <button class="button {{ style }}" {{ {"aria-label": name}|xmlattr }}>{{ label }}</button>
</form>
{% endmacro %}

{% macro picture(url, path, max_bytes) %}
<section class="card stack">
  <h2 class="label">{{ _("Photo") }}</h2>
  <div id="picture" class="stack" data-live>
    {% if path %}
    <img class="picture" src="{{ path|public_url }}" alt="{{ _("Current photo") }}">
    {{ action(url ~ "/delete", _("Remove photo"), "danger", _("Remove the photo?")) }}
    {% endif %}
  </div>
  {{ upload(url, _("Photo file"), max_bytes, _("JPEG, PNG or WebP."), "image/jpeg,image/png,image/webp", _("Upload photo")) }}
</section>
{% endmacro %}

{% macro empty(title, text, url=none, link=none) %}
<div class="card empty">
  <img src="/admin/static/mark.svg" alt="" width="56" height="56">
  <h2>{{ title }}</h2>
  <p class="muted">{{ text }}</p>
  {% if url %}<a class="button primary" href="{{ url }}">{{ link }}</a>{% endif %}
</div>
{% endmacro %}

{% macro query_link(request, name, value, label) %}
<a class="button" href="?{{ request.url.include_query_params(**{name: value}).query }}">{{ label }}</a>
{% endmacro %}

{% macro cursor_links(request, page) %}
{% if page.next_cursor or request.query_params.get("cursor") %}
<nav class="row between" aria-label="{{ _("Pages") }}">
  <span>{{ query_link(request, "cursor", "", _("Newest")) if request.query_params.get("cursor") }}</span>
  {{ query_link(request, "cursor", page.next_cursor, _("Older")) if page.next_cursor }}
</nav>
{% endif %}
{% endmacro %}

{% macro layout_chips(course, layout) %}
<nav class="chips" id="layout-chips" aria-label="{{ _("Layouts") }}" data-live>
  {% for item in course.layouts %}<a href="?layout_id={{ item.id }}" {% if item == layout %}aria-current="true"{% endif %}>{{ item.name }}</a>{% endfor %}
</nav>
{% endmacro %}

{% macro course_badge(course) %}
<span class="badge {{ 'success' if course.is_published else 'warning' }}">{{ _("Published") if course.is_published else _("Draft") }}</span>
{% endmacro %}

{% macro article_badge(article, now) %}
{% if not article.published_at %}<span class="badge warning">{{ _("Draft") }}</span>
{% elif article.published_at > now %}<span class="badge info">{{ _("Scheduled") }}</span>
{% else %}<span class="badge success">{{ _("Published") }}</span>{% endif %}
{% endmacro %}

{% macro person(user) %}{{ (user and (user.email or user.display_name)) or _("Deleted account") }}{% endmacro %}

{% macro hole_count(count) %}{{ ngettext("%(num)s hole", "%(num)s holes", count) }}{% endmacro %}

{% macro course_count(count) %}{{ ngettext("%(count)s course", "%(count)s courses", count, count=count|grouped) }}{% endmacro %}

{% macro points(outline) %}{% for x, y in outline %}{{ x }},{{ y }} {% endfor %}{% endmacro %}

{% macro zoom_buttons() %}
<div class="zoom">
  <button type="button" data-zoom="0.5" aria-label="{{ _("Zoom in") }}">+</button>
  <button type="button" data-zoom="2" aria-label="{{ _("Zoom out") }}">−</button>
</div>
{% endmacro %}

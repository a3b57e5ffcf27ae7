{%- set texts = texts_by_language[language] -%}
{%- if not code -%}
  {%- set title = texts.invalid_title -%}
{%- elif invitation and invitation.owner_name -%}
  {%- set title = texts.named_title.format(name=invitation.owner_name) -%}
{%- else -%}
  {%- set title = texts.title -%}
{%- endif -%}
{%- set description = texts.description if code else texts.invalid_message -%}
{%- set notice = invitation and {"finished": texts.finished_notice, "full": texts.full_notice}.get(invitation.status) -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#000000">
    <title>{{ title }} · Pinward</title>
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Pinward">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:description" content="{% if invitation %}{{ invitation.course_name }} · {% endif %}{{ description }}">
    <meta property="og:image" content="{{ build_public_url(preview_image_url) }}">
    <meta property="og:image:width" content="1200">
    <meta property="og:image:height" content="630">
    {%- if code %}
    <meta property="og:url" content="{{ build_public_url('/invite/' ~ code) }}?lang={{ language }}">
    {%- endif %}
    <meta name="twitter:card" content="summary_large_image">
    <style>{% include "invitation.css" %}</style>
  </head>
  <body>
    <main>
      <header>
        <span class="label brand">Pinward</span>
        {%- for other, other_texts in texts_by_language.items() if other != language %}
        <a href="?lang={{ other }}" lang="{{ other }}">{{ other_texts.language_name }}</a>
        {%- endfor %}
      </header>
      <section class="card">
        <img src="{{ (invitation and invitation.cover_url) or preview_image_url }}" alt="">
        {%- if invitation %}
        <p class="course">{{ invitation.course_name }}</p>
        {%- endif %}
      </section>
      <h1>{{ title }}</h1>
      {%- if notice %}
      <p class="notice" role="status">{{ notice }}</p>
      {%- else %}
      <p>{{ description }}</p>
      {%- endif %}
      {%- if code %}
      <a class="button" href="pinward://invite/{{ code }}">{{ texts.open_app }}</a>
      {%- endif %}
      {%- if code and not notice %}
      <section class="card code">
        <h2 class="label">{{ texts.code_label }}</h2>
        <strong>{{ code[:5] }}-{{ code[5:] }}</strong>
        <p>{{ texts.code_help }}</p>
      </section>
      {%- endif %}
      {%- if store_links %}
      <footer>
        {{ texts.install_prompt }}
        {%- for name, url in store_links %}
        <a href="{{ url }}">{{ name }}</a>
        {%- endfor %}
      </footer>
      {%- endif %}
      {%- if invitation and invitation.attribution %}
      <small>{{ invitation.attribution }}</small>
      {%- endif %}
    </main>
  </body>
</html>

<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="robots" content="noindex">
  <meta name="csrf-token" content="{{ csrf_token }}">
  <meta name="translations" content='{{ script_translations|tojson }}'>
  <title>{% block title %}{% endblock %} · Pinward {{ _("Staff") }}</title>
  <link rel="icon" href="/admin/static/mark.svg">
  {% for name in ["theme", "layout", "controls", "content", "maps", "pins"] %}
  <link rel="stylesheet" href="/admin/static/{{ name }}.css">
  {% endfor %}
  <script src="/admin/static/startup.js"></script>
  <script type="module" blocking="render" src="/admin/static/forms.js"></script>
  {% block scripts %}{% endblock %}
</head>
<body>
  <header class="top-bar">
    <a class="brand" href="/admin/"><img src="/admin/static/mark.svg" alt="" width="32" height="32">Pinward <span class="label brand-suffix">{{ _("Staff") }}</span></a>
    {% if staff and staff.is_administrator %}
    <nav class="sections" aria-label="{{ _("Sections") }}">
      {% for path, name in {"courses": _("Courses"), "imports": _("Import"), "articles": _("Articles"), "reviews": _("Reviews"), "support": _("Support"), "staff": _("Staff"), "activity": _("Activity")}.items() %}
      <a href="/admin/{{ path }}" {% if request.url.path.startswith("/admin/" ~ path) %}aria-current="page"{% endif %}>{{ name }}</a>
      {% endfor %}
    </nav>
    {% endif %}
    <div class="account">
      <button type="button" class="button quiet" id="theme-toggle" aria-pressed="false">
        <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="4"/><path d="M12 2v2m0 16v2M2 12h2m16 0h2M5 5l1.5 1.5m11 11L19 19M5 19l1.5-1.5m11-11L19 5"/></svg>
        <span class="wide-only">{{ _("Sunlight") }}</span>
      </button>
      {% if staff %}
      <form method="post" action="/admin/sign-out"><button class="button quiet" title="{{ staff.user.email }}">{{ _("Sign out") }}</button></form>
      {% endif %}
    </div>
  </header>
  <p class="connection-notice warning" id="connection-notice" role="status" hidden></p>
  <main>
    <noscript><p class="notice danger">{{ _("The staff tool needs JavaScript. Turn it on and reload.") }}</p></noscript>
    {% block main %}{% endblock %}
  </main>
  <div class="toast" id="toast" role="status" hidden></div>
  <dialog id="confirmation" class="card" aria-labelledby="confirmation-text">
    <form method="dialog" class="stack">
      <p id="confirmation-text"></p>
      <div class="row end"><button class="button" value="">{{ _("Go back") }}</button><button class="button danger" id="confirmation-button" value="confirmed"></button></div>
    </form>
  </dialog>
</body>
</html>

{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Staff") }}{% endblock %}
{% block main %}
<div><h1>{{ _("Staff") }}</h1><p class="muted">{{ _("Administrators can change everything. Operators can change their own courses.") }}</p></div>
<div class="columns">
  <ul class="card list" id="grants" data-live>
    {% for grant in grants %}
    <li>
      <span class="grow"><strong>{{ grant.user.email }}</strong><small>{{ _("Operator of %(course)s", course=grant.course.name) if grant.course else _("Administrator") }}</small></span>
      {% if grant.user_id == staff.user.id and not grant.course %}<span class="badge">{{ _("You") }}</span>
      {% else %}{{ ui.action("/admin/staff/%s/revoke" % grant.id, _("Revoke"), "danger", _("Revoke this access of %(email)s?", email=grant.user.email), _("Revoke %(email)s", email=grant.user.email)) }}{% endif %}
    </li>
    {% endfor %}
  </ul>
  <form method="post" action="/admin/staff" class="card stack" data-reset novalidate>
    <h2 class="label">{{ _("Add an administrator") }}</h2>
    <input type="hidden" name="course_id" value="" data-nullable>
    {{ ui.field("email", _("E-mail"), type="email", hint=_("To add an operator, open the course’s Details tab.")) }}
    <div class="row"><button class="button secondary">{{ _("Add administrator") }}</button></div>
  </form>
</div>
{% endblock %}

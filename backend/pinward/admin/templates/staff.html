{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}Staff{% endblock %}
{% block main %}
<div><h1>Staff</h1><p class="muted">Administrators can change everything. Operators can change their own courses.</p></div>
<div class="columns">
  <ul class="card list" id="grants" data-live>
    {% for grant in grants %}
    <li>
      <span class="grow"><strong>{{ grant.user.email }}</strong><small>{{ "Operator of " ~ grant.course.name if grant.course else "Administrator" }}</small></span>
      {% if grant.user_id == staff.user.id and not grant.course %}<span class="badge">You</span>
      {% else %}{{ ui.action("/admin/staff/%s/revoke" % grant.id, "Revoke", "danger", "Revoke this access of %s?" % grant.user.email, "Revoke " ~ grant.user.email) }}{% endif %}
    </li>
    {% endfor %}
  </ul>
  <form method="post" action="/admin/staff" class="card stack" data-reset novalidate>
    <h2 class="label">Add an administrator</h2>
    <input type="hidden" name="course_id" value="" data-nullable>
    {{ ui.field("email", "E-mail", type="email", hint="To add an operator, open the course’s Details tab.") }}
    <div class="row"><button class="button secondary">Add administrator</button></div>
  </form>
</div>
{% endblock %}

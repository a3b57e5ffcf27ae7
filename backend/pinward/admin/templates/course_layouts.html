{% extends "course_base.html" %}
{% block content %}
{{ ui.layout_chips(course, layout) if layout }}
<div class="columns">
  {% if layout %}
  <form method="post" action="{{ course_path }}/layouts/{{ layout.id }}" class="card stack" novalidate>
    <input type="hidden" name="revision" value="{{ revision }}">
    {{ ui.field("name", _("Layout name"), layout.name) }}
    <h2 class="label">{{ _("Scorecard") }}</h2>
    <table class="even">
      <thead><tr><th class="short">{{ _("Hole") }}</th><th>{{ _("Par") }}</th><th>{{ _("Index") }}</th><th class="number">{{ _("Back tee") }}</th></tr></thead>
      <tbody>
        {% for hole in layout.holes %}
        <tr>
          <th class="numeral" scope="row">{{ hole.number }}</th>
          <td>{{ ui.par_select("holes.%d.par" % loop.index0, _("Par of hole %(hole)s", hole=hole.number), pars, hole.par) }}</td>
          <td class="field"><input name="holes.{{ loop.index0 }}.stroke_index" value="{{ hole.stroke_index }}" inputmode="numeric" aria-label="{{ _("Stroke index of hole %(hole)s", hole=hole.number) }}" data-nullable></td>
          <td class="number"><a href="{{ course_path }}/map#holes/{{ layout.id }}/{{ hole.number }}">{{ hole.tee_lengths[0].length_m ~ " m" if hole.tee_lengths else _("Map it") }}</a></td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    <h2 class="label">{{ _("Tee ratings for these nine holes") }}</h2>
    {% if tees %}
    <table class="even">
      <thead><tr><th>{{ _("Tee") }}</th><th>{{ _("Rating") }}</th><th>{{ _("Slope") }}</th></tr></thead>
      <tbody>
        {% for tee, rating in tees.items() %}
        <tr>
          <th scope="row">{{ tee }}<input type="hidden" name="ratings.{{ loop.index0 }}.tee" value="{{ tee }}"></th>
          <td class="field"><input name="ratings.{{ loop.index0 }}.course_rating" value="{{ rating and rating.course_rating }}" inputmode="decimal" aria-label="{{ _("Course rating from %(tee)s", tee=tee) }}" data-nullable></td>
          <td class="field"><input name="ratings.{{ loop.index0 }}.slope_rating" value="{{ rating and rating.slope_rating }}" inputmode="numeric" aria-label="{{ _("Slope rating from %(tee)s", tee=tee) }}" data-nullable></td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    {% else %}
    <p class="muted">{{ _("Place and name the tees on the map, then rate them here.") }}</p>
    {% endif %}
    <div class="row"><button class="button primary">{{ _("Save scorecard") }}</button></div>
  </form>
  {% else %}
  {{ ui.empty(_("No layouts yet"), _("A layout is nine holes. Add one for each nine, or import the holes on the Files tab.")) }}
  {% endif %}
  <div class="stack">
    <form method="post" action="{{ course_path }}/layouts" class="card stack" novalidate>
      <h2 class="label">{{ _("Add a layout") }}</h2>
      {{ ui.field("name", _("Name of the new layout"), hint=_("Such as Out, In or Lake.")) }}
      <div class="row"><button class="button secondary">{{ _("Add layout") }}</button></div>
    </form>
    {{ ui.action(course_path ~ "/layouts/" ~ layout.id ~ "/delete", _("Delete this layout"), "danger", _("Delete %(layout)s with its maps and pins? Scores stay, but rounds played on it lose their maps.", layout=layout.name)) if layout }}
  </div>
</div>
{% endblock %}

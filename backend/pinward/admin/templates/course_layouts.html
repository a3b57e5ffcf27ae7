{% extends "course_base.html" %}
{% block content %}
{{ ui.layout_chips(course, layout) if layout }}
<div class="columns">
  {% if layout %}
  <form method="post" action="{{ course_path }}/layouts/{{ layout.id }}" class="card stack" novalidate>
    <input type="hidden" name="revision" value="{{ revision }}">
    {{ ui.field("name", "Layout name", layout.name) }}
    <h2 class="label">Scorecard</h2>
    <table class="even">
      <thead><tr><th class="short">Hole</th><th>Par</th><th>Index</th><th class="number">Back tee</th></tr></thead>
      <tbody>
        {% for hole in layout.holes %}
        <tr>
          <th class="numeral" scope="row">{{ hole.number }}</th>
          <td>{{ ui.par_select("holes.%d.par" % loop.index0, "Par of hole %d" % hole.number, pars, hole.par) }}</td>
          <td class="field"><input name="holes.{{ loop.index0 }}.stroke_index" value="{{ hole.stroke_index }}" inputmode="numeric" aria-label="Stroke index of hole {{ hole.number }}" data-nullable></td>
          <td class="number"><a href="{{ course_path }}/map#holes/{{ layout.id }}/{{ hole.number }}">{{ hole.tee_lengths[0].length_m ~ " m" if hole.tee_lengths else "Map it" }}</a></td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    <h2 class="label">Tee ratings for these nine holes</h2>
    {% if tees %}
    <table class="even">
      <thead><tr><th>Tee</th><th>Rating</th><th>Slope</th></tr></thead>
      <tbody>
        {% for tee, rating in tees.items() %}
        <tr>
          <th scope="row">{{ tee }}<input type="hidden" name="ratings.{{ loop.index0 }}.tee" value="{{ tee }}"></th>
          <td class="field"><input name="ratings.{{ loop.index0 }}.course_rating" value="{{ rating and rating.course_rating }}" inputmode="decimal" aria-label="Course rating from {{ tee }}" data-nullable></td>
          <td class="field"><input name="ratings.{{ loop.index0 }}.slope_rating" value="{{ rating and rating.slope_rating }}" inputmode="numeric" aria-label="Slope rating from {{ tee }}" data-nullable></td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    {% else %}
    <p class="muted">Place and name the tees on the <a href="{{ course_path }}/map">map</a>, then rate them here.</p>
    {% endif %}
    <div class="row"><button class="button primary">Save scorecard</button></div>
  </form>
  {% else %}
  {{ ui.empty("No layouts yet", "A layout is nine holes. Add one for each nine, or import the holes on the Files tab.") }}
  {% endif %}
  <div class="stack">
    <form method="post" action="{{ course_path }}/layouts" class="card stack" novalidate>
      <h2 class="label">Add a layout</h2>
      {{ ui.field("name", "Name of the new layout", hint="Such as Out, In or Lake.") }}
      <div class="row"><button class="button secondary">Add layout</button></div>
    </form>
    {{ ui.action(course_path ~ "/layouts/" ~ layout.id ~ "/delete", "Delete this layout", "danger", "Delete " ~ layout.name ~ " with its maps and pins? Scores stay, but rounds played on it lose their maps.") if layout }}
  </div>
</div>
{% endblock %}

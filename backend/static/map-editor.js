import { gettext } from './i18n.js';
import { createDetailLoader } from './map-detail.js';
import { drawEditedLayer, drawOtherLayer } from './map-drawing.js';
import { MapLayer } from './map-layer.js';
import { createPlane } from './map-plane.js';
import { guardUnsavedChanges, setMessage, showToast } from './page.js';
import { postJson } from './requests.js';
import { Viewport } from './viewport.js';

const BOUNDARY_TOOLS = ['boundary', 'exclusion'];
const DEFAULT_TEE_NAMES = ['Blue', 'White', 'Yellow', 'Red', 'Black', 'Gold'];
const OUTLINE_HINT = gettext('Click around its edge, then click the first point to finish.');
const TOOL_HINTS = {
  select: gettext(
    'Click a shape to select it, then drag it or its points. Drag the map to move around.',
  ),
  tee: gettext('Click the middle of each tee, starting at the back.'),
  bend: gettext('Click where the line of play turns. It runs from the back tee to the green.'),
  exclusion: gettext(
    'Click around land inside the boundary that is not the course, then click the first point.',
  ),
};

const getElement = (id) => document.getElementById(id);
const editor = getElement('editor');
const { url } = editor.dataset;
const plane = createPlane(JSON.parse(editor.dataset.centre));
let layers = JSON.parse(editor.dataset.layers).map((stored) => new MapLayer(stored));
let layer;
let tool;

function renderLayer() {
  const shape = layer.selectedShape;
  getElement('shapes').replaceChildren(
    ...drawEditedLayer(layer.shapes, layer.selection, plane.project),
  );
  getElement('finish').hidden = !layer.selection?.isDrawing;
  getElement('delete-shape').hidden = !shape;
  getElement('delete-point').hidden = !layer.canDeletePoint;
  getElement('undo').disabled = getElement('save').disabled = !layer.isEdited;
  getElement('tee-field').hidden = shape?.kind !== 'tee';
  getElement('tee-name').value = shape?.name ?? '';
  const options = layers.map(({ label, path, shapes, isEdited }) => {
    const state = isEdited ? gettext('Unsaved') : shapes.length === 0 && gettext('Not mapped');
    return new Option(state ? `${label} · ${state}` : label, path, false, path === layer.path);
  });
  getElement('layer').replaceChildren(...options);
}

function selectTool(name) {
  tool = name;
  layer.finishShape();
  editor.querySelector(`[name="tool"][value="${name}"]`).checked = true;
  getElement('map').classList.toggle('is-drawing', name !== 'select');
  getElement('tool-hint').textContent = TOOL_HINTS[name] ?? OUTLINE_HINT;
  renderLayer();
}

function selectLayer(path) {
  layer = layers.find((item) => item.path === path) ?? layers[0];
  const isBoundary = layer.holeNumber === null;
  history.replaceState(null, '', `#${layer.path}`);
  for (const label of editor.querySelectorAll('[data-tool]')) {
    label.hidden = BOUNDARY_TOOLS.includes(label.dataset.tool) !== isBoundary;
  }
  const otherLayers = layers.filter((item) => item !== layer);
  getElement('other-layers').replaceChildren(
    ...otherLayers.flatMap((item) => drawOtherLayer(item, plane.project)),
  );
  getElement('save').textContent = isBoundary ? gettext('Save boundary') : gettext('Save hole');
  setMessage(getElement('editor-error'), '');
  selectTool(layer.shapes.length > 0 ? 'select' : isBoundary ? 'boundary' : 'tee');
}

function openLayer(path) {
  selectLayer(path);
  const points = layer.shapes.flatMap((shape) => shape.points.map(plane.project));
  if (points.length > 0) viewport.fitPoints(points);
}

/** Prefers the names of other holes' tees, since golfers choose one tee for a whole round. */
function suggestTeeName() {
  const listNames = ({ shapes }) =>
    shapes.filter(({ kind }) => kind === 'tee').map(({ name }) => name);
  const candidates = [...layers.flatMap(listNames), ...DEFAULT_TEE_NAMES];
  return candidates.find((name) => !listNames(layer).includes(name)) ?? '';
}

function readTarget(element) {
  const readIndex = (name) => {
    const value = element.closest(`[data-${name}]`)?.dataset[name];
    return value === undefined ? undefined : Number(value);
  };
  return {
    shapeIndex: readIndex('shape'),
    pointIndex: readIndex('point'),
    edgeIndex: readIndex('edge'),
  };
}

function handleTap(point, element) {
  const { shapeIndex, pointIndex } = readTarget(element);
  const { selection } = layer;
  if (tool === 'select') {
    layer.selection = shapeIndex === undefined ? null : { shapeIndex, pointIndex };
  } else if (selection?.isDrawing && shapeIndex === selection.shapeIndex && pointIndex === 0) {
    layer.finishShape();
  } else {
    layer.addPoint(tool, plane.unproject(point), tool === 'tee' ? suggestTeeName() : '');
  }
  renderLayer();
}

function handleDragStart(start, element) {
  const { shapeIndex, pointIndex, edgeIndex } = readTarget(element);
  const isSelected = shapeIndex !== undefined && shapeIndex === layer.selection?.shapeIndex;
  const isOnHandle = (pointIndex ?? edgeIndex) !== undefined;
  // A boundary fills the view, so dragging inside it must pan.
  const canMoveOutline = isSelected && tool === 'select' && layer.holeNumber !== null;
  if (!isOnHandle && !canMoveOutline) return undefined;

  layer.recordUndoStep();
  if (edgeIndex !== undefined) layer.insertPoint(shapeIndex, edgeIndex, plane.unproject(start));
  else
    layer.selection = {
      shapeIndex,
      pointIndex,
      isDrawing: isSelected && layer.selection.isDrawing,
    };
  const { points } = layer.selectedShape;
  const origins = points.map(plane.project);
  const indexes = isOnHandle ? [layer.selection.pointIndex] : [...points.keys()];
  return ({ x, y }) => {
    for (const index of indexes) {
      const origin = origins[index];
      points[index] = plane.unproject({ x: origin.x + x - start.x, y: origin.y + y - start.y });
    }
    renderLayer();
  };
}

/** Takes the stored shapes, since saving gives new greens their keys and reshapes shared ones. */
async function reloadUneditedLayers() {
  const storedLayers = await fetch(`${url}/layers`)
    .then((response) => response.json())
    .catch(() => null);
  if (!storedLayers) return;
  layers = storedLayers.map(
    (stored) =>
      layers.find(({ path, isEdited }) => isEdited && path === stored.path) ?? new MapLayer(stored),
  );
}

async function saveLayer() {
  const { path, revision, shapes } = layer;
  setMessage(getElement('editor-error'), '');
  editor.inert = true;
  getElement('save').ariaBusy = 'true';
  try {
    const result = await postJson(`${url}/${path}`, { revision, shapes });
    Object.assign(layer, { revision: result.revision, undoStack: [] });
    await reloadUneditedLayers();
    selectLayer(path);
    showToast(result.message);
  } catch (error) {
    layer.revision = error.revision ?? revision;
    setMessage(getElement('editor-error'), error.message);
  } finally {
    editor.inert = false;
    getElement('save').ariaBusy = 'false';
  }
}

const viewport = new Viewport(getElement('map'), {
  onTap: handleTap,
  onDragStart: handleDragStart,
  onViewChange:
    'hasPhoto' in editor.dataset
      ? createDetailLoader(getElement('detail-image'), `${url}/detail`, plane)
      : undefined,
});

const actionsByButtonId = {
  finish: () => layer.finishShape(),
  undo: () => layer.undoStep(),
  'delete-point': () => layer.deletePoint(),
  'delete-shape': () => layer.deleteShape(),
};
for (const [id, runAction] of Object.entries(actionsByButtonId)) {
  getElement(id).onclick = () => {
    runAction();
    renderLayer();
  };
}
getElement('tee-name').oninput = ({ target }) => {
  layer.recordUndoStep();
  layer.selectedShape.name = target.value;
  renderLayer();
};
getElement('save').onclick = saveLayer;
getElement('layer').onchange = ({ target }) => openLayer(target.value);
editor.querySelector('.tools').onchange = ({ target }) => selectTool(target.value);
guardUnsavedChanges(() => layers.some(({ isEdited }) => isEdited));
openLayer(location.hash.slice(1));

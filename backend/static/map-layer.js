/** The shapes of one hole or of the boundary while they are edited, with undo. */

const POSITION_KINDS = ['tee', 'bend'];
const MIN_OUTLINE_POINT_COUNT = 3;

export class MapLayer {
  /** `{shapeIndex, pointIndex, isDrawing}`, or null. */
  selection = null;
  undoStack = [];

  constructor(stored) {
    Object.assign(this, stored);
  }

  get isEdited() {
    return this.undoStack.length > 0;
  }

  get selectedShape() {
    return this.shapes[this.selection?.shapeIndex];
  }

  get canDeletePoint() {
    const exceedsMinimum = this.selectedShape?.points.length > MIN_OUTLINE_POINT_COUNT;
    return exceedsMinimum && this.selection.pointIndex !== undefined;
  }

  recordUndoStep() {
    this.undoStack.push(structuredClone({ shapes: this.shapes, selection: this.selection }));
  }

  undoStep() {
    Object.assign(this, this.undoStack.pop());
  }

  /** Extends the outline that is being drawn, or starts a shape. */
  addPoint(kind, position, name) {
    this.recordUndoStep();
    if (this.selection?.isDrawing) {
      this.selectedShape.points.push(position);
    } else {
      const shapeIndex = this.shapes.push({ kind, points: [position], name }) - 1;
      this.selection = { shapeIndex, isDrawing: !POSITION_KINDS.includes(kind) };
    }
  }

  finishShape() {
    if (this.selection) this.selection = { shapeIndex: this.selection.shapeIndex };
  }

  insertPoint(shapeIndex, edgeIndex, position) {
    this.shapes[shapeIndex].points.splice(edgeIndex + 1, 0, position);
    this.selection = { shapeIndex, pointIndex: edgeIndex + 1 };
  }

  deletePoint() {
    this.recordUndoStep();
    this.selectedShape.points.splice(this.selection.pointIndex, 1);
    this.finishShape();
  }

  deleteShape() {
    this.recordUndoStep();
    this.shapes.splice(this.selection.shapeIndex, 1);
    this.selection = null;
  }
}

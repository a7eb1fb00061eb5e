import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { requirePoints } from '../curves/curveAttributes';
import { divideInterval } from '../curves/math/numeric';
import { interpolatePoints, removeRepeatedPoints } from '../curves/math/vector';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import type { ParametricSurface } from '../surfaces/math/parametricSurface';
import { listPathVertices } from '../surfaces/math/surfaceLoops';
import { facetEdgeCurve } from './edgeCurve';
import { readVertexPoint } from './vertexPoint';

/** The edges of one shell. Each is faceted once, so that the faces that share it meet exactly. */
export class ShellEdges {
  private readonly pointsByEdgeId = new Map<number | null, Vector3[]>();
  private readonly pointsByVertexId = new Map<number | null, Vector3>();

  constructor(private readonly context: GeometryContext) {}

  /** The points of an IfcFaceBound in its own direction; none for a vertex loop. */
  facetBound(bound: IfcRecord): Vector3[] {
    const { context } = this;
    const loop = requireRecord(bound, 'Bound');
    const points =
      loop.className === 'IfcPolyLoop'
        ? requirePoints(loop, 'Polygon', context)
        : this.facetEdgeLoop(loop);
    const distinctPoints = removeRepeatedPoints(points, context.pointTolerance);
    return bound.getBoolean('Orientation') === false ? distinctPoints.reverse() : distinctPoints;
  }

  /** Divides each straight edge of `bound` as finely as `surface` is faceted beside it. */
  divideStraightEdges(bound: IfcRecord, surface: ParametricSurface): void {
    for (const orientedEdge of requireRecord(bound, 'Bound').getRecords('EdgeList')) {
      const points = this.getEdgePoints(orientedEdge);
      if (points.length > 2) continue;
      const [start, end] = points;
      // Starting from the middle keeps both ends on one side of a seam or a pole.
      const middle = surface.findParameters(interpolatePoints(start, end, 0.5));
      const from = surface.findParameters(start, middle);
      const count = listPathVertices(surface, from, surface.findParameters(end, middle)).length + 1;
      const fractions = divideInterval(0, 1, count).slice(1, -1);
      points.splice(1, 0, ...fractions.map((fraction) => interpolatePoints(start, end, fraction)));
    }
  }

  private facetEdgeLoop(loop: IfcRecord): Vector3[] {
    const loopPoints: Vector3[] = [];
    const orientedEdges = loop.getRecords('EdgeList');
    for (let edgeIndex = 0; edgeIndex < orientedEdges.length; edgeIndex++) {
      const orientedEdge = orientedEdges[edgeIndex];
      const points = this.getEdgePoints(orientedEdge);
      const isReversed = orientedEdge.getBoolean('Orientation') === false;
      const lastIndex = points.length - 1;
      for (let index = 0; index < lastIndex; index++)
        loopPoints.push(points[isReversed ? lastIndex - index : index]);
    }
    return loopPoints;
  }

  private getEdgePoints(orientedEdge: IfcRecord): Vector3[] {
    const edgeId = orientedEdge.getReferenceId('EdgeElement');
    let points = this.pointsByEdgeId.get(edgeId);
    if (!points) {
      const edge = requireRecord(orientedEdge, 'EdgeElement');
      const ends = [this.getVertexPoint(edge, 'EdgeStart'), this.getVertexPoint(edge, 'EdgeEnd')];
      // An IfcSubedge follows the curve of its parent.
      const curveEdge = edge.getRecord('ParentEdge') ?? edge;
      const geometry = curveEdge.getRecord('EdgeGeometry');
      points = geometry
        ? facetEdgeCurve(geometry, ends, curveEdge.getBoolean('SameSense') ?? true, this.context)
        : ends;
      this.pointsByEdgeId.set(edgeId, points);
    }
    return points;
  }

  private getVertexPoint(edge: IfcRecord, attributeName: string): Vector3 {
    const vertexId = edge.getReferenceId(attributeName);
    let point = this.pointsByVertexId.get(vertexId);
    if (!point) {
      point = readVertexPoint(requireRecord(edge, attributeName), this.context);
      this.pointsByVertexId.set(vertexId, point);
    }
    return point;
  }
}

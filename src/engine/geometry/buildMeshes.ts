import type { MeshFileSummary } from '../mesh/meshChunk';
import { readUnitFactors } from '../model/units/projectUnits';
import type { IfcModel } from '../step/ifcModel';
import { loadModel } from '../step/loadModel';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { KernelNotLoadedError, loadBooleanKernel } from './booleans/booleanKernel';
import { createDrawnShape, type DrawnShape } from './chunks/drawnShape';
import { MeshFileWriter } from './chunks/meshFileWriter';
import { createGeometryContext, type GeometryContext } from './geometryContext';
import { buildProduct } from './products/buildProduct';
import { listProductPlans, type ProductPlan } from './products/productPlans';
import { getShapeProblem, SHAPE_PROBLEMS } from './shapeError';

interface BuildMeshesInput {
  /** A STEP file. */
  file: StoredFile;
  meshPath: string;
}

/** The share of the progress bar that reading the file takes. */
const LOAD_FRACTION = 0.3;
const PROGRESS_STEP_COUNT = 50;

/** Writes a model's mesh file, and sends a row of the shapes table for each element with a body. */
export async function buildMeshes(
  { file, meshPath }: BuildMeshesInput,
  job: JobContext,
): Promise<MeshFileSummary> {
  const model = await loadModel(file, job, {
    skipChecks: true,
    onProgress: (fraction) => job.reportProgress(fraction * LOAD_FRACTION),
  });
  return writeMeshFile(model, meshPath, job);
}

export async function writeMeshFile(
  model: IfcModel,
  meshPath: string,
  job: JobContext,
): Promise<MeshFileSummary> {
  const { lengthFactor, angleFactor } = readUnitFactors(model);
  const context = createGeometryContext(model, lengthFactor, angleFactor);
  const writer = new MeshFileWriter(meshPath, job);

  // Each plan leaves the list before it is built, which frees a shape after its last use.
  const plans = listProductPlans(model).reverse();
  const planCount = plans.length;
  const progressInterval = Math.ceil(planCount / PROGRESS_STEP_COUNT);
  for (let plan = plans.pop(); plan; plan = plans.pop()) {
    try {
      writeProduct(plan, writer, context);
    } catch (error) {
      if (error instanceof KernelNotLoadedError) {
        await loadBooleanKernel();
        plans.push(plan);
      } else {
        writer.addMissingElement(plan.product.id, getShapeProblem(error));
      }
    }
    if (writer.needsFlush) await writer.flush();
    if (plans.length % progressInterval === 0) {
      job.reportProgress(1 - ((1 - LOAD_FRACTION) * plans.length) / planCount);
    }
  }
  return writer.finish();
}

function writeProduct(plan: ProductPlan, writer: MeshFileWriter, context: GeometryContext): void {
  const { shapes, problem } = buildProduct(plan, context);
  const drawnShapes: DrawnShape[] = [];
  for (let index = 0; index < shapes.length; index++) {
    const drawn = createDrawnShape(shapes[index], context);
    if (drawn) drawnShapes.push(drawn);
  }
  if (drawnShapes.length > 0) writer.addElement(plan.product.id, drawnShapes, problem);
  else if (problem || shapes.some(({ shape }) => shape.parts.length > 0)) {
    writer.addMissingElement(plan.product.id, problem ?? SHAPE_PROBLEMS.empty);
  }
}

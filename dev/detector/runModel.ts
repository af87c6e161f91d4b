import { type CompiledModel, Tensor } from '@litertjs/core';

export interface ModelOutputs {
  boxes: Float32Array;
  scores: Float32Array;
}

/** Runs one inference and frees its tensors, which live in WebAssembly memory. */
export async function runModel(model: CompiledModel, modelInput: Float32Array): Promise<ModelOutputs> {
  const input = new Tensor(modelInput, model.getInputDetails()[0]?.shape);
  const outputs = await model.run([input]).finally(() => input.delete());
  const [boxes, scores] = outputs.map((tensor) => Float32Array.from(tensor.toTypedArray()));
  outputs.forEach((tensor) => tensor.delete());
  if (!boxes || !scores) throw new Error(`Expected the outputs boxes and scores, got ${outputs.length}.`);
  return { boxes, scores };
}
